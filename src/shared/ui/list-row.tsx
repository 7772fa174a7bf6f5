import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '@/shared/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { useStackedLayout } from './use-stacked-layout';

export const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 px-4 py-3';
export const PRESSABLE_ROW_CLASS = `${ROW_CLASS} active:bg-foreground/5`;

export interface RowContentProps {
  title: string;
  titleTone?: Tone;
  /** A string is drawn as a footnote in `subtitleTone`. */
  subtitle?: ReactNode;
  subtitleTone?: Tone;
  /** An icon or avatar. At large font scales it yields its width to the text. */
  leading?: ReactNode;
  /** An amount or a current setting. At large font scales it moves below the title. */
  value?: ReactNode;
}

/** The icon and text of a row, shared by `ListRow`, `SwitchRow` and `OptionRow`. */
export function RowContent({
  title,
  titleTone,
  subtitle,
  subtitleTone,
  leading,
  value,
}: RowContentProps): ReactElement {
  const isStacked = useStackedLayout();
  const valueElement =
    typeof value === 'string' ? (
      <Text tone="muted" className={isStacked ? '' : 'text-right'}>
        {value}
      </Text>
    ) : (
      value
    );

  return (
    <>
      {isStacked ? null : leading}
      <View className="flex-1">
        <Text variant="headline" tone={titleTone}>
          {title}
        </Text>
        {typeof subtitle === 'string' && subtitle !== '' ? (
          <Text variant="footnote" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : (
          subtitle || null
        )}
        {value && isStacked ? <View className="items-start pt-1">{valueElement}</View> : null}
      </View>
      {value && !isStacked ? <View className="max-w-[50%] items-end">{valueElement}</View> : null}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row; null removes it. Controls need a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to the row's text. */
  accessibilityLabel?: string;
}

export function ListRow({
  trailing,
  onPress,
  disabled = false,
  accessibilityLabel,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible={!trailing} accessibilityLabel={accessibilityLabel} className={ROW_CLASS}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${PRESSABLE_ROW_CLASS} ${disabled ? 'opacity-50' : ''}`}
    >
      <RowContent {...content} />
      {trailing === undefined ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </Pressable>
  );
}
