import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChatMessage, Mood, ReplyDraft } from '../../../domain/chat';
import type { Language } from '../../../domain/text';
import type { Session } from '../session';
import { enqueueMessage, type OutgoingMessage } from './enqueueMessage';
import { flushMessageQueue } from './flushMessageQueue';
import { discardMessage, requeueMessage } from './retryMessage';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface ReplyEvent {
  isVoice: boolean;
  text: string;
  language: Language;
  mood: Mood;
}

/** Display state only. The database alone says which messages are queued. */
export interface MessageQueueState {
  /** The language of the message being parsed, or null when none is. */
  processingLanguage: Language | null;
  /** Messages sent while online whose first attempt has not ended. They are not shown as pending. */
  liveMessageIds: readonly string[];
  /** The user message that got the latest reply. */
  answeredMessageId: string | undefined;
  /** Why the last flush left messages pending. */
  failure: 'server' | 'storage' | null;
}

export interface MessageQueue {
  store: Omit<StoreApi<MessageQueueState>, 'setState'>;
  /** Flushes now, on reconnect, on foreground and on a backoff timer, until the returned function is called. */
  start(): () => void;
  /** Resolves with the message's id after its commit, and rejects when the commit fails. */
  send(message: OutgoingMessage): Promise<string>;
  /** Tries every pending message. Resolves when no flush is running, and never rejects. */
  flush(): Promise<void>;
  /** `messageId` is a queued message or a reply with Retry. */
  retry(messageId: string): Promise<void>;
  discard(messageId: string): Promise<void>;
  /** `listener` is called after the commit of each reply. Returns the function that unsubscribes. */
  subscribeToReplies(listener: (event: ReplyEvent) => void): () => void;
}

/** Decides when `flushMessageQueue` runs, one flush at a time. */
export function createMessageQueue(session: Session): MessageQueue {
  const { isOnline, isForeground } = session.dependencies;
  const { setState, ...store } = createStore<MessageQueueState>(() => ({
    processingLanguage: null,
    liveMessageIds: [],
    answeredMessageId: undefined,
    failure: null,
  }));
  const replyListeners = new Set<(event: ReplyEvent) => void>();
  /** Messages that got a 503 or wait for an earlier one. A flush for a new message skips them, so it is not delayed. */
  const deferredIds = new Set<string>();
  let runningFlush: Promise<void> | null = null;
  let isFlushRequested = false;
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function publishReply(message: ChatMessage, { text, mood }: ReplyDraft): void {
    const isVoice = message.audioDurationSec !== null;
    const event = { isVoice, text, language: message.language, mood };
    setState({ answeredMessageId: message.id });
    replyListeners.forEach((listener) => listener(event));
  }

  function scheduleRetry(retryAfterSeconds = 0): void {
    if (!isStarted || session.signal.aborted) return;
    const backoffMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(flush, Math.max(backoffMs, retryAfterSeconds * 1000));
  }

  async function runFlush(): Promise<void> {
    clearTimeout(retryTimer);
    const result = await flushMessageQueue(session, {
      isLive: (messageId) => store.getState().liveMessageIds.includes(messageId),
      isDeferred: (messageId) => deferredIds.has(messageId),
      onSend: ({ language }) => setState({ processingLanguage: language }),
      onReply: publishReply,
      onDefer: (messageId) => deferredIds.add(messageId),
    }).catch(() => ({ kind: 'databaseError' }) as const);

    if (!isOnline.getValue() || (result.kind === 'completed' && deferredIds.size === 0)) {
      retryCount = 0;
      setState({ failure: null });
    } else {
      scheduleRetry(result.kind === 'interrupted' ? result.retryAfterSeconds : 0);
      setState({ failure: result.kind === 'databaseError' ? 'storage' : 'server' });
    }
    // After an interruption, the messages that were not reached count as already queued.
    if (result.kind !== 'completed' || !isFlushRequested) setState({ liveMessageIds: [] });
  }

  async function runRequestedFlushes(): Promise<void> {
    while (isFlushRequested) {
      isFlushRequested = false;
      await runFlush();
    }
    runningFlush = null;
    setState({ processingLanguage: null });
  }

  function requestFlush(): Promise<void> {
    isFlushRequested = true;
    runningFlush ??= runRequestedFlushes();
    return runningFlush;
  }

  function flush(): Promise<void> {
    deferredIds.clear();
    return requestFlush();
  }

  function flushIfActive(isActive: boolean): void {
    if (isActive) void flush();
  }

  return {
    store,
    flush,
    start() {
      isStarted = true;
      const subscriptions = [isOnline.subscribe(flushIfActive), isForeground.subscribe(flushIfActive)];
      void flush();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        subscriptions.forEach((unsubscribe) => unsubscribe());
      };
    },
    async send(message) {
      const messageId = await enqueueMessage(session, message);
      if (isOnline.getValue()) setState(({ liveMessageIds }) => ({ liveMessageIds: [...liveMessageIds, messageId] }));
      void requestFlush();
      return messageId;
    },
    async retry(messageId) {
      await session.database.write((executor) => requeueMessage(executor, messageId));
      void flush();
    },
    async discard(messageId) {
      await session.database.write((executor) => discardMessage(session, executor, messageId));
      void flush();
    },
    subscribeToReplies(listener) {
      replyListeners.add(listener);
      return () => replyListeners.delete(listener);
    },
  };
}
