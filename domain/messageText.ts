import { MAX_MESSAGE_LENGTH } from './api/parseMessage';
import { removeInvisibleCharacters } from './text';

/** Returns why `text` cannot be sent, or null when it can. */
export function findMessageTextError(text: string): 'empty' | 'tooLong' | null {
  if (removeInvisibleCharacters(text).trim() === '') return 'empty';
  return text.trim().length > MAX_MESSAGE_LENGTH ? 'tooLong' : null;
}
