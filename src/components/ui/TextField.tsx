import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'accessibilityLabel' | 'secureTextEntry' | 'style'> {
  label: string;
  error?: string;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** A unit shown after the text, such as a currency symbol. */
  suffix?: string;
  isPassword?: boolean;
}

const PASSWORD_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({ label, error, hint, suffix, isPassword, ...inputProps }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isDisabled = inputProps.editable === false;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isDisabled && styles.disabled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <TextInput
          {...(isPassword && PASSWORD_INPUT_PROPS)}
          {...inputProps}
          accessibilityLabel={label}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            variant="textNeutral"
            size={48}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.field },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.negative },
  input: { flex: 1, minHeight: 50, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  multilineInput: { paddingTop: 14, paddingBottom: 14, lineHeight: 22, textAlignVertical: 'top' },
  suffix: { paddingEnd: SPACING.lg },
}));
