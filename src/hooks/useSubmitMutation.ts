import { useRef } from 'react';

import type { Executor } from '../../db/database';
import type { Session } from '../services/session';
import { useDatabaseMutation } from './useDatabaseMutation';

interface SubmitMutation<Result, Input> {
  isPending: boolean;
  isError: boolean;
  submitInput: (input: Input, onSuccess: (result: Result) => void) => void;
}

/** A database mutation for a form that closes when it is saved. After a submit, it accepts another only on failure. */
export function useSubmitMutation<Result, Input>(
  write: (session: Session, executor: Executor, input: Input) => Promise<Result>
): SubmitMutation<Result, Input> {
  const { mutate, isPending, isError } = useDatabaseMutation(write);
  // A second tap can arrive before a render disables the button.
  const isLocked = useRef(false);

  function submitInput(input: Input, onSuccess: (result: Result) => void): void {
    if (isLocked.current) return;
    isLocked.current = true;
    mutate(input, { onSuccess, onError: () => (isLocked.current = false) });
  }

  return { isPending, isError, submitInput };
}
