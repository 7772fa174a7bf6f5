import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/shared/api/api-client';
import { Icon } from '@/shared/ui/icon';
import { Text } from '@/shared/ui/text';
import { useAnnouncement } from '@/shared/ui/use-announcement';

import { useDeclinedChargesText } from './use-declined-charges-text';

interface SubscriptionWarningProps {
  /** The charges that the neighbouring rule declines. Nothing is drawn for none. */
  charges: readonly Schemas['SubscriptionCharge'][];
  className?: string;
}

export function SubscriptionWarning({
  charges,
  className = '',
}: SubscriptionWarningProps): ReactElement | null {
  const text = useDeclinedChargesText()(charges);
  useAnnouncement(text);
  if (text === undefined) return null;

  return (
    <View className={`flex-row gap-2 rounded-control bg-warning/10 px-3 py-2.5 ${className}`}>
      <Icon name="warning" size={16} tone="warning" />
      <Text variant="footnote" tone="foreground" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
