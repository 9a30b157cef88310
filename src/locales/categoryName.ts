import { isSeededCategoryId, type Category } from '../../domain/category';
import { LANGUAGES, type Language } from '../../domain/text';
import { getTranslator } from './i18n';

/** Returns the user's own name for the category, or the translated name of a seeded one. */
export function getCategoryName({ id, name }: Pick<Category, 'id' | 'name'>, language: Language): string {
  if (name !== null) return name;
  return getTranslator(language)(`common.categories.${isSeededCategoryId(id) ? id : 'other'}`);
}

/** Returns the category's name in each language. They differ for a seeded category that has not been renamed. */
export function listCategoryNames(category: Pick<Category, 'id' | 'name'>): string[] {
  return LANGUAGES.map((language) => getCategoryName(category, language));
}
