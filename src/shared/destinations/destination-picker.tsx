import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSearchText } from '@/shared/format/text';
import { LANGUAGES } from '@/shared/i18n/locale';
import { type PickerOption, PickerSheet } from '@/shared/ui/picker-sheet';

import {
  getDestinationName,
  isStateDestination,
  listDestinations,
  useDestinationName,
} from './destinations';

/** Names that people search for, besides the name in each language. */
const SEARCH_ALIASES: Record<string, string | undefined> = {
  AE: 'UAE Dubai',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Angleterre Écosse',
  NL: 'Holland Hollande',
  TR: 'Turkey',
  US: 'USA America',
  'US-DC': 'Washington DC',
};

interface DestinationPickerProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  selectedValues: readonly string[];
  onSelect: (destination: string) => void;
  multiple?: boolean;
}

function getKeywords(destination: string): string {
  const names = LANGUAGES.map((language) => getDestinationName(destination, language));
  return [destination, ...names, SEARCH_ALIASES[destination]].join(' ');
}

/** US states, then countries, each in alphabetical order. The search matches both languages. */
export function DestinationPicker(props: DestinationPickerProps): ReactElement {
  const { t } = useTranslation('travel');
  const getName = useDestinationName();

  const options = useMemo(() => {
    const getSortKey = (destination: string): string =>
      `${isStateDestination(destination) ? 0 : 1}${normalizeSearchText(getName(destination))}`;
    return listDestinations()
      .map((destination) => ({ destination, sortKey: getSortKey(destination) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
      .map(({ destination }): PickerOption<string> => ({
        value: destination,
        label: getName(destination),
        subtitle: t(isStateDestination(destination) ? 'picker.state' : 'picker.country'),
        keywords: getKeywords(destination),
      }));
  }, [getName, t]);

  return <PickerSheet options={options} searchLabel={t('picker.search')} {...props} />;
}
