import { SELF_NAME } from './api/parseMessage';
import { collapseWhitespace, normalizeText, removeInvisibleCharacters } from './text';

export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_MEMBER_NAME_LENGTH = 30;

/** In a sentence or on screen, these words mean the user or the whole group. */
const RESERVED_MEMBER_NAMES = [SELF_NAME, 'I', 'You', 'Everyone', 'Everybody', 'أنا', 'أنت', 'الكل', 'الجميع'];

export type NameError = 'empty' | 'tooLong' | 'duplicate' | 'reserved';

export function isSameName(first: string, second: string): boolean {
  return normalizeText(first) === normalizeText(second);
}

export function includesName(names: readonly string[], name: string): boolean {
  return names.some((candidate) => isSameName(candidate, name));
}

export function findByName<Item extends { name: string }>(items: readonly Item[], name: string): Item | undefined {
  return items.find((item) => isSameName(item.name, name));
}

/** Keeps the first spelling of each name. */
export function listUniqueNames(names: readonly string[]): string[] {
  const nameByKey = new Map<string, string>();
  for (const name of names) {
    const key = normalizeText(name);
    if (!nameByKey.has(key)) nameByKey.set(key, name);
  }
  return [...nameByKey.values()];
}

function findNameError(name: string, existingNames: readonly string[], maxLength: number): NameError | null {
  if (removeInvisibleCharacters(name).trim() === '') return 'empty';
  if (collapseWhitespace(name).length > maxLength) return 'tooLong';
  return includesName(existingNames, name) ? 'duplicate' : null;
}

export function findGroupNameError(name: string, existingNames: readonly string[]): NameError | null {
  return findNameError(name, existingNames, MAX_GROUP_NAME_LENGTH);
}

export function findMemberNameError(name: string, existingNames: readonly string[]): NameError | null {
  if (includesName(RESERVED_MEMBER_NAMES, name)) return 'reserved';
  return findNameError(name, existingNames, MAX_MEMBER_NAME_LENGTH);
}

/** Returns `baseName`, or `baseName` with the first number from 2 that makes it unique. */
export function createUniqueName(baseName: string, existingNames: readonly string[]): string {
  let name = baseName;
  for (let suffix = 2; includesName(existingNames, name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}
