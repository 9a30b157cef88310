import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { appendMemberNames, type GroupFormOutput, type GroupFormValues } from '../../../domain/groupForms';
import { SPACING } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { TextField } from '../ui/TextField';
import { getNameErrorText } from './nameErrorText';

interface MemberNamesFieldProps {
  form: UseFormReturn<GroupFormValues, unknown, GroupFormOutput>;
}

/** A text field that turns each entered name into a removable chip. */
export function MemberNamesField({ form }: MemberNamesFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'memberText' });
  const { ref, value: memberText, onChange } = field;
  const memberNames = useWatch({ control: form.control, name: 'memberNames' });

  function changeText(text: string): void {
    form.clearErrors('memberText');
    onChange(text);
  }

  function addTypedNames(): void {
    const result = appendMemberNames(memberNames, memberText);
    if (!result.isValid) {
      form.setError('memberText', { message: result.error });
      return;
    }
    form.setValue('memberNames', result.memberNames);
    changeText('');
    form.setFocus('memberText');
  }

  function removeName(removedName: string): void {
    const remainingNames = memberNames.filter((name) => name !== removedName);
    form.setValue('memberNames', remainingNames);
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t('groups.form.memberName')}
        placeholder={t('groups.form.memberNamePlaceholder')}
        hint={t('groups.form.memberHint')}
        value={memberText}
        onChangeText={changeText}
        error={getNameErrorText(t, 'member', fieldState.error)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={addTypedNames}
      />
      <View style={styles.names}>
        <Badge label={t('groups.self')} tone="primary" icon="person" />
        {memberNames.map((name) => (
          <Chip
            key={name}
            label={name}
            icon="close"
            accessibilityLabel={t('groups.form.removeName', { name })}
            onPress={() => removeName(name)}
          />
        ))}
        {memberText.trim() !== '' && <Button label={t('common.add')} icon="add" size="small" onPress={addTypedNames} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
