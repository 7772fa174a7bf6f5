import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/ui/text';

type StepHeadingProps = { title: string; message: string };

/** What a step of sign-in or password reset asks for, and why. */
export function StepHeading({ title, message }: StepHeadingProps): ReactElement {
  return (
    <View className="gap-2 pb-3 pt-2">
      <Text variant="largeTitle" role="heading">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </View>
  );
}
