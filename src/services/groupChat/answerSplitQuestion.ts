import type { Executor } from '../../../db/database';
import { listCategories } from '../../../db/queries/categories';
import { findChatMessage, replaceAttachment } from '../../../db/queries/chatMessages';
import { OTHER_CATEGORY_ID } from '../../../domain/category';
import type { AttachmentLocation } from '../../../domain/chat';
import type { SplitChoice, SplitDraft } from '../../../domain/groupChat';
import { includesName } from '../../../domain/groupNames';
import { ignoreExclusion, replaceDraftName } from '../../../domain/splitResolution';
import { getTranslator } from '../../locales/i18n';
import { appendReply, createNeutralReply } from '../chat/replies';
import { createGroup } from '../groups/groups';
import type { Session } from '../session';
import { processSplitDraft } from './processSplitDraft';

async function applyChoice(
  session: Session,
  executor: Executor,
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

/** The draft's category may have been removed while the question was open. */
async function replaceMissingCategory(executor: Executor, draft: SplitDraft): Promise<SplitDraft> {
  const hasCategory = (await listCategories(executor)).some(({ id }) => id === draft.categoryId);
  return hasCategory ? draft : { ...draft, categoryId: OTHER_CATEGORY_ID };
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

  const { language } = message;
  await replaceAttachment(executor, messageId, attachmentIndex, { kind: 'splitAnswer', choice });
  if (choice.kind === 'cancel') {
    await appendReply(session, executor, createNeutralReply(getTranslator(language)('groupChat.cancelled')), language);
    return;
  }

  const draft = await applyChoice(session, executor, await replaceMissingCategory(executor, question.draft), choice);
  await appendReply(session, executor, await processSplitDraft(session, executor, { draft, language }), language);
}
