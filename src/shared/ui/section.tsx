import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionLabelProps {
  title: string;
  /** A total as a string, or a small text button. */
  trailing?: ReactNode;
}

export function SectionLabel({ title, trailing }: SectionLabelProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-0.5 pb-2.5 pt-2.5">
      <Text variant="overline" role="heading" className="shrink">
        {title}
      </Text>
      {typeof trailing === 'string' ? (
        <Text variant="overline" tabular>
          {trailing}
        </Text>
      ) : null}
      {trailing && typeof trailing !== 'string' ? (
        // Negative margins keep a 44 pt button from changing the label's position.
        <View className="-my-3.5 -mr-3">{trailing}</View>
      ) : null}
    </View>
  );
}

interface SectionProps extends SectionLabelProps, PropsWithChildren {
  /** An explanation below the content. */
  footnote?: string;
}

export function Section({ title, trailing, footnote, children }: SectionProps): ReactElement {
  return (
    <View>
      <SectionLabel title={title} trailing={trailing} />
      <View className="gap-3">{children}</View>
      {footnote ? (
        <Text variant="footnote" className="px-0.5 pt-2.5">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}
