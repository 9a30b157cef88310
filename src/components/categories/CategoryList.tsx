import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_KINDS, type Category } from '../../../domain/category';
import { useFormatters } from '../../hooks/useFormatters';
import { CategoryTile } from '../common/CategoryTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface CategoryListProps {
  categories: Category[];
  onSelect: (category: Category) => void;
}

export function CategoryList({ categories, onSelect }: CategoryListProps): ReactNode {
  const { t } = useTranslation();
  const { getCategoryName } = useFormatters();

  return CATEGORY_KINDS.map((kind) => {
    const rows = categories.filter((category) => category.kind === kind);
    if (rows.length === 0) return null;
    return (
      <ListGroup
        key={kind}
        title={t(`settings.categories.kinds.${kind}`)}
        footnote={kind === 'both' ? t('settings.categories.otherFootnote') : undefined}
      >
        {rows.map((category) => (
          <ListRow
            key={category.id}
            leading={<CategoryTile category={category} size={36} />}
            title={getCategoryName(category)}
            onPress={() => onSelect(category)}
          />
        ))}
      </ListGroup>
    );
  });
}
