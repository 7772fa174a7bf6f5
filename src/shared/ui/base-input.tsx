import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, typeScale } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/use-theme';

export const IsInSheetContext = createContext(false);

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed, borderless text input. In a sheet it keeps the sheet above the keyboard. */
export function BaseInput({ style, ...props }: BaseInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  // BottomSheetTextInput calls a focus API that react-native-web lacks.
  const isSheetInput = useContext(IsInSheetContext) && Platform.OS !== 'web';
  const Input = isSheetInput ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <Input
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={typeScale.base.maxScale}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingVertical: 12,
          paddingHorizontal: 0,
          outlineStyle: 'solid',
          outlineWidth: 0,
          color: colors.foreground,
          fontFamily: fontFamilies.regular,
          fontSize: typeScale.lg.fontSize,
        },
        style,
      ]}
      {...props}
    />
  );
}
