import type { Mood } from '../../../domain/chat';

/** `item` is the entry's note, or its category when the note is empty or long. */
export interface ReplyValues {
  amount: string;
  item: string;
}

/** `neutral` confirms a correction. `health` replaces the teasing pools for health costs. */
export type ReplyPool = Mood | 'health';

/** A template must hold for any item, day and budget state, because selection is random within its pool. */
export type ReplyTemplates = Record<ReplyPool, readonly ((values: ReplyValues) => string)[]> & {
  processing: readonly string[];
};
