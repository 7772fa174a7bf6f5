import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { fontFamilies, typeScale } from '@/shared/theme/tokens';
import { useFontSize } from '@/shared/theme/use-font-size';
import { useTheme } from '@/shared/theme/use-theme';

export const IsInSheetContext = createContext(false);

export interface BaseInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  size?: keyof typeof typeScale;
}

/** A themed, borderless text input. In a sheet it keeps the sheet above the keyboard. */
export function BaseInput({
  size = 'lg',
  maxFontSizeMultiplier,
  style,
  ...props
}: BaseInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const maxScale = maxFontSizeMultiplier ?? typeScale[size].maxScale;
  const scaleSize = useFontSize(maxScale);
  // BottomSheetTextInput calls a focus API that react-native-web lacks.
  const isSheetInput = useContext(IsInSheetContext) && Platform.OS !== 'web';
  const Input = isSheetInput ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;

  return (
    <Input
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={maxScale}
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
          fontSize: scaleSize(typeScale[size].fontSize),
        },
        style,
      ]}
      {...props}
    />
  );
}
