import type { ChatMessage } from '../chat';
import type { Clip } from './voiceState';

function listUserMessages(messages: readonly ChatMessage[]): ChatMessage[] {
  return messages.filter(({ role }) => role === 'user');
}

/** Whether `clip`, which is not in the chat, was spoken after the last user message of `messages` (newest first). */
export function isClipLatestInput(clip: Clip, messages: readonly ChatMessage[]): boolean {
  const [lastMessage] = listUserMessages(messages);
  return lastMessage === undefined || lastMessage.createdAt <= clip.recordedAt;
}

/** Whether a correction after `messages` (newest first) would reach the card of a message sent before `clip`. */
export function isLastCardOlderThanClip(clip: Clip, messages: readonly ChatMessage[]): boolean {
  const reply = messages.find(
    ({ attachments, openQuestion }) => attachments.length > 0 || openQuestion?.reason === 'notLogged'
  );
  if (!reply?.attachments.length) return false;
  return messages.some(({ id, createdAt }) => id === reply.replyToId && createdAt <= clip.recordedAt);
}

/** Whether the last user message of `messages` (newest first) is what the user typed or spoke directly before `clip`. */
export function isClipInOrder(clip: Clip, messages: readonly ChatMessage[]): boolean {
  if (clip.previousClipId === null) return isClipLatestInput(clip, messages);

  const userMessages = listUserMessages(messages);
  const [lastMessage] = userMessages;
  if (lastMessage?.id !== clip.previousClipId) return false;
  return !userMessages.some(({ createdAt }) => createdAt > lastMessage.createdAt && createdAt <= clip.recordedAt);
}
