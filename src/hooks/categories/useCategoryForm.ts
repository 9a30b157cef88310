import { useRef, useState } from 'react';

import type { Category } from '../../../domain/category';
import { findCategoryNameError, type CategoryNameError } from '../../services/categories/categoryRules';
import { addCategory, updateCategory, type CategoryFields } from '../../services/categories/editCategories';
import { useDatabaseMutation } from '../useDatabaseMutation';

export interface CategoryForm {
  fields: CategoryFields;
  isDirty: boolean;
  nameError: CategoryNameError | null;
  isSaving: boolean;
  hasSaveFailed: boolean;
  changeFields: (changes: Partial<CategoryFields>) => void;
  submitForm: (onSaved: () => void, onInvalid: () => void) => void;
}

/** With a null `categoryId`, the form adds a category. */
export function useCategoryForm(
  categoryId: string | null,
  initialFields: CategoryFields,
  categories: Category[]
): CategoryForm {
  const [fields, setFields] = useState(initialFields);
  const [nameError, setNameError] = useState<CategoryNameError | null>(null);
  // A second tap can arrive before a render disables the button.
  const isLocked = useRef(false);
  const save = useDatabaseMutation<unknown>((session, executor) =>
    categoryId === null
      ? addCategory(session, executor, fields)
      : updateCategory(session, executor, { ...fields, id: categoryId })
  );

  function changeFields(changes: Partial<CategoryFields>): void {
    setFields((previous) => ({ ...previous, ...changes }));
    if (changes.name !== undefined) setNameError(null);
  }

  function submitForm(onSaved: () => void, onInvalid: () => void): void {
    if (isLocked.current) return;
    const otherCategories = categories.filter(({ id }) => id !== categoryId);
    const error = findCategoryNameError(fields.name, otherCategories);
    setNameError(error);
    if (error !== null) return onInvalid();

    isLocked.current = true;
    save.mutate(undefined, { onSuccess: onSaved, onError: () => (isLocked.current = false) });
  }

  return {
    fields,
    isDirty: JSON.stringify(fields) !== JSON.stringify(initialFields),
    nameError,
    isSaving: save.isPending,
    hasSaveFailed: save.isError,
    changeFields,
    submitForm,
  };
}
