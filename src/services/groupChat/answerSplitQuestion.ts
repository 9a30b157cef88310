import type { Executor } from '../../../db/database';
import { findChatMessage, replaceAttachment } from '../../../db/queries/chatMessages';
import { resolveCategoryId } from '../../../domain/category';
import type { AttachmentLocation, ReplyDraft } from '../../../domain/chat';
import type { SplitChoice, SplitDraft } from '../../../domain/groupChat';
import { includesName } from '../../../domain/groupNames';
import { ignoreExclusion, replaceDraftName } from '../../../domain/splitResolution';
import { appendReply, createNeutralReply } from '../chat/replies';
import { createReplyContext, type ReplyContext } from '../chat/replyContext';
import { createGroup } from '../groups/groups';
import type { Session } from '../session';
import { processSplitDraft } from './processSplitDraft';

async function updateDraft(
  { session, executor }: ReplyContext,
  draft: SplitDraft,
  choice: Exclude<SplitChoice, { kind: 'cancel' }>
): Promise<SplitDraft> {
  switch (choice.kind) {
    case 'selectGroup':
      return { ...draft, groupId: choice.groupId };
    case 'createGroup': {
      const group = await createGroup(session, executor, { name: choice.groupName, memberNames: choice.memberNames });
      // The user has just listed the members, so excluding anyone else needs no further question.
      const memberNames = group.members.map(({ name }) => name);
      const outsideNames = draft.excludeNames.filter((name) => !includesName(memberNames, name));
      return { ...outsideNames.reduce(ignoreExclusion, draft), groupId: group.id, confirmedNames: [] };
    }
    case 'replaceName':
      return replaceDraftName(draft, choice.name, choice.memberName);
    case 'addMembers':
      return { ...draft, confirmedNames: [...draft.confirmedNames, ...choice.names] };
    case 'ignoreExclusion':
      return ignoreExclusion(draft, choice.name);
  }
}

/** Replaces the question with its answer, and returns the next reply. */
export async function applySplitChoice(
  context: ReplyContext,
  { messageId, attachmentIndex }: AttachmentLocation,
  draft: SplitDraft,
  choice: SplitChoice
): Promise<ReplyDraft> {
  await replaceAttachment(context.executor, messageId, attachmentIndex, { kind: 'splitAnswer', choice });
  if (choice.kind === 'cancel') return createNeutralReply(context.t('groupChat.cancelled'));

  const categoryId = resolveCategoryId(context.categories, draft.categoryId);
  return processSplitDraft(context, await updateDraft(context, { ...draft, categoryId }, choice));
}

/** Records the answer and appends the next reply. Does nothing when the question is already answered. */
export async function answerSplitQuestion(
  session: Session,
  executor: Executor,
  { messageId, attachmentIndex, choice }: AttachmentLocation & { choice: SplitChoice }
): Promise<void> {
  const message = await findChatMessage(executor, messageId);
  const question = message?.attachments[attachmentIndex];
  if (message === null || question?.kind !== 'splitQuestion') return;

  const context = await createReplyContext(session, executor, message.language);
  const reply = await applySplitChoice(context, { messageId, attachmentIndex }, question.draft, choice);
  await appendReply(session, executor, reply, message.language);
}
