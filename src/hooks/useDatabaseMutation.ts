import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Executor } from '../../db/database';
import type { Session } from '../services/session';
import { useSession } from './useSession';

/** Runs `write` in one database transaction. The query client shows a toast when it fails. */
export function useDatabaseMutation<Result, Input = void>(
  write: (session: Session, executor: Executor, input: Input) => Promise<Result>
): UseMutationResult<Result, Error, Input> {
  const session = useSession();
  return useMutation({
    mutationFn: (input: Input) => session.database.write((executor) => write(session, executor, input)),
  });
}
