import type { Executor } from '../../../db/database';
import { listEarlierReplies } from '../../../db/queries/chatMessages';
import { listQueueRowsBetween } from '../../../db/queries/queuedMessages';
import type { ChatMessage, OpenQuestion } from '../../../domain/chat';
import {
  findAnswerableQuestion,
  listCorrectionTargets,
  rankReplies,
  type CorrectionTarget,
} from '../../../domain/conversation';
import type { SplitDraft } from '../../../domain/groupChat';

/** How far back "undo" and "make that 25" look for an entry. */
const MAX_REPLY_LOOKBACK = 20;

/** What a message can refer to. A reply or question is null when an unanswered message came after it. */
export interface ConversationState {
  /** The last reply that was on screen when the message was typed. */
  previousReply: ChatMessage | null;
  openQuestion: OpenQuestion | null;
  /** The last one comes first. */
  correctionTargets: CorrectionTarget[];
  /** The splits whose question has no answer yet. */
  openSplitDrafts: SplitDraft[];
  isAnswerBlocked: boolean;
  isCorrectionBlocked: boolean;
  /** Any pending message may be the split that a repayment settles. */
  isRepaymentBlocked: boolean;
}

export async function loadConversationState(executor: Executor, { sequence }: ChatMessage): Promise<ConversationState> {
  const replies = rankReplies(await listEarlierReplies(executor, sequence, MAX_REPLY_LOOKBACK), sequence);
  const [lastReply] = replies;
  const correctionTargets = listCorrectionTargets(replies);
  const [target] = correctionTargets;
  const queueRows = await listQueueRowsBetween(executor, 0, sequence);
  const lastReplyTurn = lastReply?.turnSequence ?? 0;
  const adjacentReply = queueRows.some((row) => row.sequence > lastReplyTurn) ? undefined : lastReply?.reply;
  const hasPendingMessageAfter = (afterSequence: number): boolean =>
    queueRows.some((row) => row.status === 'pending' && row.sequence > afterSequence);

  return {
    previousReply: adjacentReply !== undefined && adjacentReply.sequence < sequence ? adjacentReply : null,
    openQuestion: findAnswerableQuestion(adjacentReply),
    correctionTargets,
    openSplitDrafts: replies.flatMap(({ reply }) =>
      reply.attachments.flatMap((attachment) => (attachment.kind === 'splitQuestion' ? attachment.draft : []))
    ),
    isAnswerBlocked: hasPendingMessageAfter(lastReplyTurn),
    isCorrectionBlocked: hasPendingMessageAfter(target?.turnSequence ?? 0),
    isRepaymentBlocked: hasPendingMessageAfter(0),
  };
}
