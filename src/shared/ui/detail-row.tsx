import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface DetailRowProps {
  label: string;
  value: ReactNode;
}

/** A read-only fact in a `RowGroup`. A `value` that does not fit moves below the `label`. */
export function DetailRow({ label, value }: DetailRowProps): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-3.5"
    >
      <Text tone="muted" className="shrink">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text weight="medium" className="shrink">
          {value}
        </Text>
      ) : (
        value
      )}
    </View>
  );
}
