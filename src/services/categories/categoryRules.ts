import { MAX_CATEGORY_NAME_LENGTH, type Category } from '../../../domain/category';
import { collapseWhitespace, normalizeText, removeInvisibleCharacters } from '../../../domain/text';
import { listCategoryNames } from '../../locales/categoryName';

/** Every custom name is sent with each chat message, which bounds how many there can be. */
export const MAX_CATEGORY_COUNT = 100;

export type CategoryNameError = 'empty' | 'tooLong' | 'duplicate';

export function cleanCategoryName(text: string): string {
  return collapseWhitespace(removeInvisibleCharacters(text));
}

/** Names that differ only in case, diacritics or Arabic spelling are duplicates, because chat cannot tell them apart. */
export function findCategoryNameError(text: string, otherCategories: Category[]): CategoryNameError | null {
  const normalizedName = normalizeText(text);
  if (normalizedName === '') return 'empty';
  if (cleanCategoryName(text).length > MAX_CATEGORY_NAME_LENGTH) return 'tooLong';
  return otherCategories.flatMap(listCategoryNames).map(normalizeText).includes(normalizedName) ? 'duplicate' : null;
}
