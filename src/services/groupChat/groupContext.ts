import type { Executor } from '../../../db/database';
import { listGroups } from '../../../db/queries/groups';
import { MAX_CONTEXT_NAME_COUNT, SELF_NAME } from '../../../domain/api/parseMessage';
import { listUniqueNames } from '../../../domain/groupNames';

/** Returns the names that a parse request carries. Past the request's limit, the oldest groups are omitted. */
export async function loadGroupContext(executor: Executor): Promise<{ memberNames: string[]; groupNames: string[] }> {
  const groups = await listGroups(executor);
  const memberNames = groups.flatMap(({ members }) => members.map(({ name }) => name));
  return {
    memberNames: listUniqueNames([SELF_NAME, ...memberNames]).slice(0, MAX_CONTEXT_NAME_COUNT),
    groupNames: groups.map(({ name }) => name).slice(0, MAX_CONTEXT_NAME_COUNT),
  };
}
