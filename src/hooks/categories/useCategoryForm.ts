import { useState } from 'react';

import type { Category } from '../../../domain/category';
import { findCategoryNameError, type CategoryNameError } from '../../services/categories/categoryRules';
import { addCategory, updateCategory, type CategoryFields } from '../../services/categories/editCategories';
import { useSubmitMutation } from '../useSubmitMutation';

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
  const save = useSubmitMutation<unknown, CategoryFields>((session, executor, input) =>
    categoryId === null
      ? addCategory(session, executor, input)
      : updateCategory(session, executor, { ...input, id: categoryId })
  );

  function changeFields(changes: Partial<CategoryFields>): void {
    setFields((previous) => ({ ...previous, ...changes }));
    if (changes.name !== undefined) setNameError(null);
  }

  function submitForm(onSaved: () => void, onInvalid: () => void): void {
    const otherCategories = categories.filter(({ id }) => id !== categoryId);
    const error = findCategoryNameError(fields.name, otherCategories);
    setNameError(error);
    if (error !== null) return onInvalid();

    save.submitInput(fields, onSaved);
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
