import type { Executor } from '../../../db/database';
import { deleteCategory, insertCategory, listCategories, replaceCategory } from '../../../db/queries/categories';
import { isSeededCategoryId, OTHER_CATEGORY_ID, type Category } from '../../../domain/category';
import { listCategoryNames } from '../../locales/categoryName';
import type { Session } from '../session';
import { cleanCategoryName, findCategoryNameError, MAX_CATEGORY_COUNT } from './categoryRules';

export interface CategoryFields extends Pick<Category, 'kind' | 'icon' | 'color'> {
  name: string;
}

function parseCategoryName(text: string, otherCategories: Category[]): string {
  const error = findCategoryNameError(text, otherCategories);
  if (error !== null) throw new RangeError(`The category name is invalid: error=${error}`);
  return cleanCategoryName(text);
}

export async function addCategory(session: Session, executor: Executor, fields: CategoryFields): Promise<Category> {
  const categories = await listCategories(executor);
  if (categories.length >= MAX_CATEGORY_COUNT) {
    throw new RangeError(`categoryCount=${categories.length} has reached MAX_CATEGORY_COUNT=${MAX_CATEGORY_COUNT}`);
  }
  const category = {
    ...fields,
    id: session.dependencies.createId(),
    name: parseCategoryName(fields.name, categories),
    sortOrder: Math.max(...categories.map(({ sortOrder }) => sortOrder)) + 1,
  };
  await insertCategory(executor, category);
  return category;
}

/** The kind is fixed, because entries depend on it. A seeded category that keeps its name stays translated. */
export async function updateCategory(
  _session: Session,
  executor: Executor,
  { id, name, icon, color }: Omit<CategoryFields, 'kind'> & Pick<Category, 'id'>
): Promise<void> {
  const categories = await listCategories(executor);
  const category = categories.find((candidate) => candidate.id === id);
  if (category === undefined) throw new RangeError(`categoryId=${id} does not exist`);

  const otherCategories = categories.filter((candidate) => candidate !== category);
  const newName = parseCategoryName(name, otherCategories);
  const isSeededName = isSeededCategoryId(id) && listCategoryNames({ ...category, name: null }).includes(newName);
  await replaceCategory(executor, { ...category, name: isSeededName ? null : newName, icon, color });
}

export async function removeCategory(_session: Session, executor: Executor, id: string): Promise<void> {
  if (id === OTHER_CATEGORY_ID) throw new RangeError(`categoryId=${id} cannot be removed`);
  await deleteCategory(executor, id);
}
