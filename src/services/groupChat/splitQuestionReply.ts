import type { ReplyDraft } from '../../../domain/chat';
import type { Group } from '../../../domain/group';
import type { SplitDraft } from '../../../domain/groupChat';
import { createUniqueName } from '../../../domain/groupNames';
import { listChoices, type SplitQuestion } from '../../../domain/splitResolution';
import { formatNameList, isolateName } from '../../locales/formatMembers';
import type { ReplyContext } from '../chat/replyContext';

function formatQuestion({ t, language }: ReplyContext, question: SplitQuestion, amount: string): string {
  if (!('group' in question)) return t(`groupChat.questions.${question.kind}`, { amount });

  const group = isolateName(question.group.name, language);
  if (question.kind === 'newNames') {
    return t('groupChat.questions.newNames', { names: formatNameList(question.names, language), group, amount });
  }

  const name = isolateName(question.name, language);
  const [suggestion] = question.similarNames;
  return suggestion === undefined
    ? t('groupChat.questions.unknownExclusion', { name, group, amount })
    : t('groupChat.questions.similarName', { name, group, suggestion: isolateName(suggestion, language) });
}

/** The attachment holds the whole draft, so the question can be answered at any later time. */
export function createSplitQuestionReply(
  context: ReplyContext,
  { question, draft, groups }: { question: SplitQuestion; draft: SplitDraft; groups: readonly Group[] }
): ReplyDraft {
  const groupNames = groups.map(({ name }) => name);
  const suggestedGroupName = createUniqueName(context.t('groupChat.suggestedGroupName'), groupNames);
  return {
    text: formatQuestion(context, question, context.formatMoney(draft.amount)),
    mood: 'neutral',
    attachments: [
      {
        kind: 'splitQuestion',
        draft: { ...draft, groupId: 'group' in question ? question.group.id : null },
        choices: listChoices(question, draft, suggestedGroupName),
      },
    ],
  };
}
