import { useState, type ReactNode } from 'react';

import { OTHER_CATEGORY_ID, type Category } from '../../../domain/category';
import { useCategoryForm } from '../../hooks/categories/useCategoryForm';
import { useFormatters } from '../../hooks/useFormatters';
import { ACCENT_COLORS } from '../../theme/colors';
import { DiscardChangesDialog } from '../common/DiscardChangesDialog';
import { CategorySheet } from './CategorySheet';
import { RemoveCategoryDialog } from './RemoveCategoryDialog';

const NEW_CATEGORY_FIELDS = { name: '', kind: 'expense', icon: 'star', color: ACCENT_COLORS[0] } as const;

type EditorModal = 'form' | 'discard' | 'remove';

interface CategoryEditorProps {
  /** Null adds a category. */
  category: Category | null;
  categories: Category[];
  onFinished: () => void;
}

/** The form and its two confirmations. Each opens after the last has closed, because iOS shows one modal at a time. */
export function CategoryEditor({ category, categories, onFinished }: CategoryEditorProps): ReactNode {
  const { getCategoryName } = useFormatters();
  const initialFields = category === null ? NEW_CATEGORY_FIELDS : { ...category, name: getCategoryName(category) };
  const form = useCategoryForm(category?.id ?? null, initialFields, categories);
  const [visibleModal, setVisibleModal] = useState<EditorModal | null>('form');
  const [nextModal, setNextModal] = useState<EditorModal | null>(null);
  const isRemovable = category !== null && category.id !== OTHER_CATEGORY_ID;

  /** A null `modal` finishes the editing. Taps during a closing animation are ignored. */
  function switchModal(modal: EditorModal | null): void {
    if (visibleModal === null) return;
    setVisibleModal(null);
    setNextModal(modal);
  }

  function showNextModal(): void {
    if (nextModal === null) onFinished();
    else setVisibleModal(nextModal);
  }

  return (
    <>
      <CategorySheet
        isVisible={visibleModal === 'form'}
        form={form}
        isNew={category === null}
        onSaved={() => switchModal(null)}
        onRemove={isRemovable ? () => switchModal('remove') : undefined}
        onClose={() => switchModal(form.isDirty ? 'discard' : null)}
        onHidden={showNextModal}
      />
      <DiscardChangesDialog
        isVisible={visibleModal === 'discard'}
        onConfirm={() => switchModal(null)}
        onCancel={() => switchModal('form')}
        onHidden={showNextModal}
      />
      {isRemovable && (
        <RemoveCategoryDialog
          isVisible={visibleModal === 'remove'}
          category={category}
          onRemoved={() => switchModal(null)}
          onCancel={() => switchModal('form')}
          onHidden={showNextModal}
        />
      )}
    </>
  );
}
