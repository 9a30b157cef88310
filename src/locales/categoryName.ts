import { isSeededCategoryId, type Category } from '../../domain/category';
import type { Language } from '../../domain/text';
import { getTranslator } from './i18n';

/** Returns the user's own name for the category, or the translated name of a seeded one. */
export function getCategoryName({ id, name }: Pick<Category, 'id' | 'name'>, language: Language): string {
  if (name !== null) return name;
  return getTranslator(language)(`common.categories.${isSeededCategoryId(id) ? id : 'other'}`);
}
