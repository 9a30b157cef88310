import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../../domain/transaction';
import type { TransactionFormApi } from '../../hooks/transaction/useTransactionForm';
import { SPACING } from '../../theme/tokens';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { TextInput } from '../ui/TextInput';

const LINE_HEIGHT = 22;
const INPUT_PADDING = 15;

/** The input has no `maxLength`, which would silently cut a pasted note. */
export function NoteRow({ form }: { form: TransactionFormApi }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onChange },
    fieldState: { invalid },
  } = useController({ control: form.control, name: 'note' });

  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: LINE_HEIGHT * fontScale }]}>
        <Icon name="create-outline" color="primary" />
      </View>
      <View style={styles.content}>
        <TextInput
          ref={ref}
          accessibilityLabel={t('transaction.note')}
          placeholder={t('transaction.notePlaceholder')}
          value={value}
          onChangeText={onChange}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          style={styles.input}
        />
        {invalid && (
          <View style={styles.error}>
            <FieldError message={t('transaction.noteTooLong', { max: MAX_NOTE_LENGTH, length: value.length })} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: LIST_ROW_INSET },
  icon: { marginTop: INPUT_PADDING, justifyContent: 'center' },
  content: { flex: 1 },
  input: {
    minHeight: 52,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
  error: { paddingBottom: SPACING.md },
});
