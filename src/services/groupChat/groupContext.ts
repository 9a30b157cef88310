import type { Executor } from '../../../db/database';
import { listGroups } from '../../../db/queries/groups';
import { MAX_CONTEXT_NAME_COUNT, SELF_NAME } from '../../../domain/api/parseMessage';
import { listUniqueNames } from '../../../domain/groupNames';

/**
 * Returns the names that a parse request carries. Past the request's limit, the oldest groups are omitted.
 * `draftNames` are the people of splits that are not logged yet, who may not be members.
 */
export async function loadGroupContext(
  executor: Executor,
  draftNames: readonly string[]
): Promise<{ memberNames: string[]; groupNames: string[] }> {
  const groups = await listGroups(executor);
  const memberNames = groups.flatMap(({ members }) => members.map(({ name }) => name));
  return {
    memberNames: listUniqueNames([SELF_NAME, ...memberNames, ...draftNames]).slice(0, MAX_CONTEXT_NAME_COUNT),
    groupNames: groups.map(({ name }) => name).slice(0, MAX_CONTEXT_NAME_COUNT),
  };
}
