import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  ref?: Ref<NativeTextInput>;
}

/** An input with the theme's font, colours and alignment, and no frame. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors, isRtl }) => ({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 15,
    // Unlike Text, TextInput does not mirror `textAlign`.
    textAlign: isRtl ? 'right' : 'left',
  },
}));
