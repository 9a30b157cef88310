import type { Page } from '@playwright/test';

import { updateQueueStatus } from '../../../db/queries/queuedMessages';
import { MAX_MESSAGE_LENGTH } from '../../../domain/api/parseMessage';
import { createAmount } from '../../../domain/money';
import { MAX_NOTE_LENGTH } from '../../../domain/transaction';
import { enqueueMessage } from '../../../src/services/chat/enqueueMessage';
import { appendReply } from '../../../src/services/chat/replies';
import { addTransaction } from '../../../tests/support/builders';
import { createFaultScenes } from '../faultScenes';
import { pressButton } from '../pressButton';
import type { Scene, SceneContext } from '../scene';
import { setDailyCap } from '../setDailyCap';

const PARSE_URL = '**/parseMessage';
const TEXTS = {
  en: {
    income: 'got 450 for the logo project yesterday',
    expense: 'uber to the office 14',
    several: 'coffee 4.50 and shoes 80',
    undoneItem: 'shoes',
    unclear: 'bought a charger',
    correction: 'make that 25',
    otherLanguage: 'غداء 35',
    frequentNote: 'coffee',
  },
  ar: {
    income: 'استلمت 900 من مشروع تصميم أمس',
    expense: 'عبّيت بنزين بأربعة عشر',
    several: 'قهوة 15 وحذاء 280',
    undoneItem: 'حذاء',
    unclear: 'اشتريت شاحن',
    correction: 'خليها 25',
    otherLanguage: 'lunch 35',
    frequentNote: 'قهوة',
  },
};

async function submitText(page: Page, text: string): Promise<void> {
  await page.getByTestId('chat-composer').fill(text);
  await page.getByTestId('chat-send').click();
  await page.getByTestId('chat-send').waitFor({ state: 'detached' });
}

async function sendAndWait({ page, t }: SceneContext, text: string): Promise<void> {
  const response = page.waitForResponse(PARSE_URL);
  await submitText(page, text);
  await response;
  await page.getByText(t('chat.status.thinking')).waitFor({ state: 'detached' });
}

export const chatScenes: Scene[] = [
  {
    name: 'chat-conversation',
    async seed(session, language) {
      await setDailyCap(session, 60);
      for (const localDate of ['2027-01-11', '2027-01-12']) {
        await addTransaction(session, { note: TEXTS[language].frequentNote, amount: createAmount(4.5), localDate });
      }
    },
    async run(context) {
      const { page, t, language, openTab, capture } = context;
      const texts = TEXTS[language];
      await openTab('Chat');
      await capture('chat-welcome');

      await sendAndWait(context, texts.income);
      await sendAndWait(context, texts.expense);
      await capture('chat-entries');

      await sendAndWait(context, texts.unclear);
      await sendAndWait(context, '45');
      await sendAndWait(context, texts.correction);
      await capture('chat-correction');

      await sendAndWait(context, t('chat.chips.remainingToday'));
      await sendAndWait(context, texts.several);
      await pressButton(context, t('chat.card.undo', { item: texts.undoneItem }));
      await page.getByRole('button', { name: t('chat.card.restore') }).waitFor();
      await capture('chat-undone');

      await sendAndWait(context, texts.otherLanguage);
      await page.getByTestId('chat-composer').fill(`${texts.several} `.repeat(3));
      await capture('chat-keyboard', { keyboard: true });
    },
  },
  {
    name: 'chat-queue',
    async seed(session, language) {
      await setDailyCap(session, 60);
      const sentAt = new Date('2027-01-12T18:00:00+03:00');
      const messageId = await enqueueMessage(session, { text: TEXTS[language].income, audioDurationSec: 4, sentAt });
      await session.database.write((executor) => updateQueueStatus(executor, messageId, 'failed'));
    },
    async run(context) {
      const { page, t, language, openTab, capture } = context;
      const texts = TEXTS[language];
      await openTab('Chat');
      await page.context().setOffline(true);
      await submitText(page, texts.expense);
      await submitText(page, texts.unclear);
      await capture('chat-offline');

      await page.context().setOffline(false);
      await page.getByText(t('chat.message.pending')).last().waitFor({ state: 'detached' });
      await capture('chat-reconnected');

      await page.route(PARSE_URL, () => undefined);
      await submitText(page, texts.several);
      await capture('chat-thinking');
      await page.getByText(t('chat.reply.timeout')).waitFor();
      await capture('chat-timeout');

      await page.route(PARSE_URL, (route) => route.fulfill({ body: '<html></html>' }));
      await sendAndWait(context, texts.expense);
      await page.getByTestId('chat-composer').fill(texts.several.padEnd(MAX_MESSAGE_LENGTH + 24, ` ${texts.several}`));
      await capture('chat-stalled');
    },
  },
  {
    name: 'chat-long-text',
    async seed(session, language) {
      await setDailyCap(session, 250_000_000);
      await session.settingsStore.update({ currency: 'LBP' });
      const note = ''.padEnd(MAX_NOTE_LENGTH, `${TEXTS[language].unclear} `);
      const { id } = await addTransaction(session, { note, amount: createAmount(125_000_000), categoryId: 'shopping' });
      await session.database.write((executor) =>
        appendReply(
          session,
          executor,
          { text: note, mood: 'concerned', attachments: [{ kind: 'entry', transactionId: id }] },
          language
        )
      );
    },
    async run({ openTab, capture }) {
      await openTab('Chat');
      await capture('chat-long-text');
    },
  },
  ...createFaultScenes('chat', ({ openTab }) => openTab('Chat')),
];
