import type { ReactNode } from 'react';

import type { Category } from '../../../domain/category';
import { isIconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

interface CategoryTileProps {
  category: Pick<Category, 'icon' | 'color'>;
  size?: number;
}

export function CategoryTile({ category: { icon, color }, size }: CategoryTileProps): ReactNode {
  return <IconTile icon={isIconName(icon) ? icon : 'pricetag'} color={color} size={size} />;
}
