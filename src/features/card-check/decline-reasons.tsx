import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '@/shared/ui/button';
import { Icon } from '@/shared/ui/icon';
import { Surface } from '@/shared/ui/surface';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';
import { type RuleViolation, useViolationText } from '@/shared/violations/use-violation-text';

import { useRemedy } from './use-remedy';

interface DeclineReasonsProps {
  cardId: string;
  violations: RuleViolation[];
  /** Only a further charge was declined; the transaction itself stands. */
  isIncrement: boolean;
  /** Drawn before the remedies. */
  primaryAction: ReactElement | null;
}

/** Each rule that stopped a purchase, and one button for each screen that can change them. */
export function DeclineReasons({
  cardId,
  violations,
  isIncrement,
  primaryAction,
}: DeclineReasonsProps): ReactElement {
  const { t } = useTranslation('cardCheck');
  const isStacked = useStackedLayout();
  const texts = violations.map(useViolationText());
  const remedies = new Map(violations.map(useRemedy(cardId)).map((item) => [item.key, item]));
  const headingKey = isIncrement ? 'decline.incrementHeading' : 'decline.heading';

  return (
    <Surface tone="danger" className="gap-3 p-4">
      {texts.map(({ reason, title, detail }, index) => (
        <View key={index} accessible className="flex-row gap-2.5">
          {isStacked ? null : <Icon name="close-circle" size={19} tone="danger" />}
          <View className="flex-1 gap-0.5">
            <Text variant="headline">{index === 0 ? t(headingKey, { reason }) : title}</Text>
            {detail ? <Text variant="footnote">{detail}</Text> : null}
            {index === texts.length - 1 && !isIncrement ? (
              <Text variant="footnote">{t('decline.noMoneyMoved')}</Text>
            ) : null}
          </View>
        </View>
      ))}
      <ButtonRow>
        {primaryAction}
        {[...remedies.values()].map(({ key, label, onPress }) => (
          <Button key={key} variant="secondary" className="grow" label={label} onPress={onPress} />
        ))}
      </ButtonRow>
    </Surface>
  );
}
