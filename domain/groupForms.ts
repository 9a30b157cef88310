import { z } from 'zod';

import { findGroupNameError, findMemberNameError, type NameError } from './groupNames';
import { collapseWhitespace } from './text';

export interface GroupFormOutput {
  name: string;
  memberNames: string[];
}

export interface GroupFormValues extends GroupFormOutput {
  /** Text that is typed and not yet added to `memberNames`. It may hold several names, separated by commas or "and". */
  memberText: string;
}

export type NameKind = 'group' | 'member';

const NAME_SEPARATOR = /[,،&\n]|\s(?:and|و)\s/i;
const NAME_ERROR_FINDERS = { group: findGroupNameError, member: findMemberNameError };

/** The message of an issue is a `NameError`. */
function createNameSchema(kind: NameKind, existingNames: readonly string[]): z.ZodString {
  return z.string().superRefine((name, context) => {
    const error = NAME_ERROR_FINDERS[kind](name, existingNames);
    if (error !== null) context.addIssue({ code: 'custom', message: error });
  });
}

export function createNameFormSchema(
  kind: NameKind,
  existingNames: readonly string[]
): z.ZodType<{ name: string }, { name: string }> {
  return z.object({ name: createNameSchema(kind, existingNames) });
}

/** Returns `memberNames` followed by the names in `memberText`, or the error of the first invalid name. */
export function appendMemberNames(
  memberNames: readonly string[],
  memberText: string
): { isValid: true; memberNames: string[] } | { isValid: false; error: NameError } {
  const allNames = [...memberNames];
  for (const name of memberText.split(NAME_SEPARATOR).map(collapseWhitespace).filter(Boolean)) {
    const error = findMemberNameError(name, allNames);
    if (error !== null) return { isValid: false, error };
    allNames.push(name);
  }
  return { isValid: true, memberNames: allNames };
}

/** The message of an issue is a `NameError`. */
export function createGroupFormSchema(groupNames: readonly string[]): z.ZodType<GroupFormOutput, GroupFormValues> {
  return z
    .object({ name: createNameSchema('group', groupNames), memberNames: z.array(z.string()), memberText: z.string() })
    .transform(({ name, memberNames, memberText }, context) => {
      const result = appendMemberNames(memberNames, memberText);
      if (result.isValid) return { name: collapseWhitespace(name), memberNames: result.memberNames };
      context.addIssue({ code: 'custom', path: ['memberText'], message: result.error });
      return z.NEVER;
    });
}
