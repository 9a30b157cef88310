import type { ReplyDraft } from '../../../domain/chat';
import type { SplitDraft } from '../../../domain/groupChat';
import { createUniqueName } from '../../../domain/groupNames';
import { listChoices, type SplitQuestion } from '../../../domain/splitResolution';
import type { Language } from '../../../domain/text';
import { formatAmount } from '../../locales/formatAmount';
import { formatNameList, isolateName } from '../../locales/formatMembers';
import { getTranslator } from '../../locales/i18n';

function formatQuestion(question: SplitQuestion, amount: string, language: Language): string {
  const t = getTranslator(language);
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
  question: SplitQuestion,
  draft: SplitDraft,
  { language, currency, groupNames }: { language: Language; currency: string; groupNames: readonly string[] }
): ReplyDraft {
  const suggestedGroupName = createUniqueName(getTranslator(language)('groupChat.suggestedGroupName'), groupNames);
  return {
    text: formatQuestion(question, formatAmount(draft.amount, { language, currency, trimZeros: true }), language),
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
