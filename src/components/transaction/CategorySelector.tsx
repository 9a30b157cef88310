import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { Category } from '../../../domain/category';
import type { TransactionType } from '../../../domain/transaction';
import { useCategories } from '../../hooks/useCategories';
import { useFormatters } from '../../hooks/useFormatters';
import { getCategoryName, listCategoryNames } from '../../locales/categoryName';
import { LIGHT_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/tokens';
import { CategoryTile } from '../common/CategoryTile';
import { QueryBoundary } from '../common/QueryBoundary';
import { Card } from '../ui/Card';
import { ListPicker } from '../ui/ListPicker';
import { Skeleton } from '../ui/Skeleton';
import { CategoryOption } from './CategoryOption';

const MAX_SHORTCUT_COUNT = 7;
const MORE_TILE = { icon: 'ellipsis-horizontal', color: LIGHT_COLORS.textSecondary };

interface CategorySelectorProps {
  type: TransactionType;
  /** A category id. */
  value: string;
  onChange: (categoryId: string) => void;
}

function CategoryGrid({
  categories,
  type,
  value,
  onChange,
}: CategorySelectorProps & { categories: Category[] }): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const options = categories.filter(({ id, kind }) => kind === type || kind === 'both' || id === value);
  const overflowOptions = options.slice(MAX_SHORTCUT_COUNT);
  const overflowSelection = overflowOptions.find(({ id }) => id === value);
  const overflowName = overflowSelection && getCategoryName(overflowSelection, language);

  return (
    <Card role="radiogroup" aria-label={t('transaction.category')} style={styles.grid}>
      {options.slice(0, MAX_SHORTCUT_COUNT).map((category) => (
        <CategoryOption
          key={category.id}
          tile={category}
          label={getCategoryName(category, language)}
          isSelected={category.id === value}
          onPress={() => onChange(category.id)}
        />
      ))}
      {overflowOptions.length > 0 && (
        <CategoryOption
          tile={overflowSelection ?? MORE_TILE}
          label={overflowName ?? t('transaction.more')}
          pickerLabel={[t('transaction.moreCategories'), overflowName].filter(Boolean).join(', ')}
          isSelected={overflowSelection !== undefined}
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerVisible(true);
          }}
        />
      )}
      <ListPicker
        isVisible={isPickerVisible}
        title={t('transaction.category')}
        searchPlaceholder={t('transaction.searchCategories')}
        options={options.map((category) => ({
          value: category.id,
          label: getCategoryName(category, language),
          keywords: listCategoryNames(category).join(' '),
          leading: <CategoryTile category={category} size={34} />,
        }))}
        value={value}
        onSelect={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </Card>
  );
}

/** Shortcut tiles for the first categories. The last tile opens the full list, and shows a choice made there. */
export function CategorySelector(props: CategorySelectorProps): ReactNode {
  return (
    <QueryBoundary query={useCategories()} fallback={<Skeleton height={184} radius={RADII.card} />} isCompact>
      {(categories) => <CategoryGrid {...props} categories={categories} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
