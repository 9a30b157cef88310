import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createNameFormSchema, type NameKind } from '../../../domain/groupForms';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import { getNameErrorText } from './nameErrorText';

interface NameFormProps {
  kind: NameKind;
  /** Without it, the form adds a name. */
  initialName?: string;
  /** Names that would be duplicates. */
  existingNames: readonly string[];
  autoFocus?: boolean;
  /** A rejection is shown under the field. */
  onSubmit: (name: string) => Promise<unknown>;
  onSaved: () => void;
}

/** The content of a sheet that edits the name of one group or member. */
export function NameForm({ kind, initialName, existingNames, autoFocus, onSubmit, onSaved }: NameFormProps): ReactNode {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: initialName ?? '' },
    resolver: zodResolver(createNameFormSchema(kind, existingNames)),
  });
  const { ref, value, onChange } = useController({ control, name: 'name' }).field;
  const isBusy = formState.isSubmitting || formState.isSubmitSuccessful;

  const submitForm = handleSubmit(({ name }) =>
    onSubmit(name).then(onSaved, () => setError('root', { message: t('common.errors.save') }))
  );

  function saveName(): void {
    if (!isBusy) void submitForm();
  }

  return (
    <>
      <TextField
        ref={ref}
        label={t(kind === 'group' ? 'groups.form.groupName' : 'groups.member.name')}
        value={value}
        onChangeText={onChange}
        error={getNameErrorText(t, kind, formState.errors.name) ?? formState.errors.root?.message}
        autoFocus={autoFocus}
        autoCapitalize={kind === 'member' ? 'words' : 'sentences'}
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveName}
      />
      <Button
        label={t(initialName === undefined ? 'common.add' : 'common.save')}
        isLoading={isBusy}
        onPress={saveName}
      />
    </>
  );
}
