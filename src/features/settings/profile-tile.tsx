import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '@/shared/profile/profile-queries';
import { GradientTile } from '@/shared/ui/gradient-tile';
import { Text } from '@/shared/ui/text';
import { useStackedLayout } from '@/shared/ui/use-stacked-layout';

/** `Maya Okafor Lind` gives `MO`. */
function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial]) => initial?.toUpperCase()).join('');
}

export function ProfileTile({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('settings');
  const isStacked = useStackedLayout();
  return (
    <GradientTile className="flex-row items-center gap-4 p-5">
      {isStacked ? null : (
        <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-accent">
          <Text variant="heading" tone="onAccent" allowFontScaling={false}>
            {getInitials(profile.displayName)}
          </Text>
        </View>
      )}
      <View accessible className="flex-1 gap-0.5">
        <Text variant="heading">{profile.displayName}</Text>
        <Text variant="footnote">{t('signedInAs', { username: profile.username })}</Text>
      </View>
    </GradientTile>
  );
}
