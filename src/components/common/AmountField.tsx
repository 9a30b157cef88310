import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { useGroupedAmountText } from '../../hooks/useGroupedAmountText';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { FONT_FAMILIES, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { TextInput } from '../ui/TextInput';
import { useFittedFontSize } from '../ui/useFittedFontSize';

const CODE_SCALE = 0.56;

interface AmountFieldProps {
  label: string;
  /** The text as typed. */
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  onBlur?: () => void;
  error?: string;
  color?: ColorName;
  /** The label is still read by screen readers. */
  isLabelHidden?: boolean;
  autoFocus?: boolean;
  ref?: Ref<Pick<NativeTextInput, 'focus'>>;
}

/** A large, centred amount input with the currency symbol beside it. */
export function AmountField({
  label,
  value,
  placeholder = '0',
  error,
  color = 'text',
  isLabelHidden,
  ref,
  ...inputProps
}: AmountFieldProps): ReactNode {
  const { colors, isRtl } = useTheme();
  const { currencySymbol } = useFormatters();
  const inputRef = useRef<NativeTextInput>(null);
  const { value: text, onFocus } = useGroupedAmountText(value);
  const { fontSize, onLayout } = useFittedFontSize(
    (text || placeholder).length + currencySymbol.length + 1,
    TEXT_VARIANTS.hero.fontSize
  );
  const isCode = currencySymbol.length > 1;

  function focusInput(): void {
    inputRef.current?.focus();
  }
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focusInput} onLayout={onLayout} style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" color="textSecondary" align="center">
          {label}
        </Text>
      )}
      <View style={[styles.row, isRtl && styles.reversedRow, (isCode || isRtl) && styles.spacedRow]}>
        <Text
          variant="hero"
          color={isCode || value === '' ? 'textSecondary' : color}
          allowFontScaling={false}
          style={{ fontSize: isCode ? fontSize * CODE_SCALE : fontSize, lineHeight: fontSize * 1.4 }}
        >
          {currencySymbol}
        </Text>
        <View>
          {/* An input has no intrinsic width, so invisible text sizes it. */}
          <Text
            aria-hidden
            variant="hero"
            allowFontScaling={false}
            style={[styles.sizer, { fontSize, lineHeight: fontSize * 1.4 }]}
          >
            {text || placeholder}
          </Text>
          <TextInput
            {...inputProps}
            ref={inputRef}
            accessibilityLabel={label}
            value={text}
            onFocus={onFocus}
            placeholder={placeholder}
            inputMode="decimal"
            allowFontScaling={false}
            style={[styles.input, { fontSize, color: colors[color] }]}
          />
        </View>
      </View>
      {error ? <FieldError message={error} align="center" /> : null}
    </Pressable>
  );
}

/** Room for a new character until the sizer has been laid out again. */
const INPUT_OVERHANG = 40;

const styles = StyleSheet.create({
  field: { gap: 2 },
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  reversedRow: { flexDirection: 'row-reverse' },
  spacedRow: { gap: SPACING.sm },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: -INPUT_OVERHANG,
    end: -INPUT_OVERHANG,
    fontFamily: FONT_FAMILIES.semibold,
    textAlign: 'center',
  },
});
