import type { ChatMessage } from '../chat';
import type { Clip } from './voiceState';

type UserMessage = Pick<ChatMessage, 'id' | 'createdAt'>;

/** Whether `clip`, which is not in the chat, was spoken after the last of `userMessages` (newest first). */
export function isClipLatestInput(clip: Pick<Clip, 'recordedAt'>, [lastMessage]: readonly UserMessage[]): boolean {
  return lastMessage === undefined || lastMessage.createdAt <= clip.recordedAt;
}

/** Whether the last of `userMessages` (newest first) is what the user typed or spoke directly before `clip`. */
export function isClipInOrder(
  clip: Pick<Clip, 'recordedAt' | 'previousClipId'>,
  userMessages: readonly UserMessage[]
): boolean {
  if (clip.previousClipId === null) return isClipLatestInput(clip, userMessages);

  const [lastMessage] = userMessages;
  if (lastMessage?.id !== clip.previousClipId) return false;
  return !userMessages.some(({ createdAt }) => createdAt > lastMessage.createdAt && createdAt <= clip.recordedAt);
}
