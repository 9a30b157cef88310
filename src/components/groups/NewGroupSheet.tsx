import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createGroupFormSchema, type GroupFormOutput, type GroupFormValues } from '../../../domain/groupForms';
import { useGroupSummaries } from '../../hooks/groups/useGroupSummaries';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { MemberNamesField } from './MemberNamesField';
import { getNameErrorText } from './nameErrorText';

interface NewGroupSheetProps {
  isVisible: boolean;
  initialValues?: GroupFormOutput;
  /** A rejection keeps the sheet open with its values. */
  onSubmit: (output: GroupFormOutput) => Promise<unknown>;
  onClose: () => void;
}

/** Closing the sheet keeps what was typed until a group is created. */
export function NewGroupSheet({ isVisible, initialValues, onSubmit, onClose }: NewGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const groupNames = useGroupSummaries().data?.map(({ name }) => name) ?? [];
  const form = useForm<GroupFormValues, unknown, GroupFormOutput>({
    defaultValues: { name: '', memberNames: [], memberText: '', ...initialValues },
    resolver: zodResolver(createGroupFormSchema(groupNames)),
  });
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;

  const submitForm = form.handleSubmit((output) =>
    onSubmit(output).then(onClose, () => form.setError('root', { message: t('common.errors.save') }))
  );

  return (
    <Sheet
      isVisible={isVisible}
      title={t('groups.form.newGroup')}
      onClose={onClose}
      onHidden={() => isSubmitSuccessful && form.reset()}
      footer={
        <>
          {errors.root?.message ? <FieldError message={errors.root.message} /> : null}
          <Button
            label={t('groups.form.create')}
            isLoading={isSubmitting || isSubmitSuccessful}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <Controller
        control={form.control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('groups.form.groupName')}
            placeholder={t('groups.form.groupNamePlaceholder')}
            value={field.value}
            onChangeText={field.onChange}
            error={getNameErrorText(t, 'group', fieldState.error)}
            autoFocus={initialValues === undefined}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('memberText')}
          />
        )}
      />
      <MemberNamesField form={form} />
    </Sheet>
  );
}
