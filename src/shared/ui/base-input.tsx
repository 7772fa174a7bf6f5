import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { applyOpacity } from '@/shared/theme/color';
import { fontFamilies, typeScale } from '@/shared/theme/tokens';
import { useFontSize } from '@/shared/theme/use-font-size';
import { useTheme } from '@/shared/theme/use-theme';

/** iOS also draws the cursor in the selection color, and makes the highlight translucent itself. */
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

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
      selectionColor={applyOpacity(colors.accent, SELECTION_OPACITY)}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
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
