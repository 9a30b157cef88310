import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '../../domain/category';
import { CategoryEditor } from '../../src/components/categories/CategoryEditor';
import { CategoryList } from '../../src/components/categories/CategoryList';
import { QueryBoundary } from '../../src/components/common/QueryBoundary';
import { Banner } from '../../src/components/ui/Banner';
import { Button } from '../../src/components/ui/Button';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { useCategories } from '../../src/hooks/useCategories';
import { MAX_CATEGORY_COUNT } from '../../src/services/categories/categoryRules';
import type { RootScreenProps } from '../navigation/routes';

export function CategoriesScreen({ navigation }: RootScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation();
  const query = useCategories();
  const [selection, setSelection] = useState<Category | 'new' | null>(null);

  const footer =
    (query.data?.length ?? 0) >= MAX_CATEGORY_COUNT ? (
      <Banner
        icon="information-circle-outline"
        message={t('settings.categories.limit', { limit: MAX_CATEGORY_COUNT })}
      />
    ) : (
      <Button icon="add" label={t('settings.categories.add')} onPress={() => setSelection('new')} />
    );

  return (
    <Screen
      header={<ScreenHeader title={t('settings.categories.title')} onBack={navigation.goBack} />}
      footer={query.isSuccess && footer}
    >
      <QueryBoundary query={query}>
        {(categories) => (
          <>
            <CategoryList categories={categories} onSelect={setSelection} />
            {selection !== null && (
              <CategoryEditor
                category={selection === 'new' ? null : selection}
                categories={categories}
                onFinished={() => setSelection(null)}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
