// The library's own background and handle are screen reader stops with English labels.
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none rounded-t-tile bg-card" style={style} />;
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center p-2.5">
      <View className="h-1 w-9 rounded-full bg-track" />
    </View>
  );
}
