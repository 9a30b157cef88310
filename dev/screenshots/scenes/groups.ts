import type { Locator } from '@playwright/test';

import type { Language } from '../../../domain/text';
import type { Session } from '../../../src/services/session';
import { addGroup, addSplitExpense, payTransfer } from '../../../tests/support/groupBuilders';
import { createFaultScenes } from '../faultScenes';
import { pressButton } from '../pressButton';
import type { Scene, SceneContext } from '../scene';

const SAMPLES = {
  en: {
    trip: 'Dahab trip',
    flat: 'Flat 4',
    names: ['Lina', 'Sam', 'Omar', 'Sarah', 'Yousef'],
    descriptions: ['Beach cabins', 'Snorkel boat', 'Fish dinner', 'Taxi from the airport'],
    longGroup: 'The great summer road trip across Jordan',
    longName: 'Abdulrahman Al-Khwarizmi Jr.',
    split: 'Lina paid 45 for pizza, split between everyone except Sam',
    misspelledSplit: 'I paid 60 for fuel in Dahab trip, split with Yousif',
    ambiguousSplit: 'I paid 30 for coffee, split with Omar',
    debtQuery: 'Who owes me?',
    repayment: 'Omar paid me back 57',
  },
  ar: {
    trip: 'رحلة دهب',
    flat: 'الشقة',
    names: ['لينا', 'سامي', 'عمر', 'سارة', 'يوسف'],
    descriptions: ['أكواخ الشاطئ', 'رحلة القارب', 'عشاء سمك', 'تاكسي المطار'],
    longGroup: 'رحلة الصيف الكبرى من عمّان إلى العقبة',
    longName: 'عبد الرحمن بن محمد الخوارزمي',
    split: 'لينا دفعت 45 بيتزا، اقسمها على الكل إلا سامي',
    misspelledSplit: 'دفعت 60 بنزين في رحلة دهب بالنص بيني وبين يوسيف',
    ambiguousSplit: 'دفعت 30 قهوة بالنص بيني وبين عمر',
    debtQuery: 'مين عليه فلوس لي؟',
    repayment: 'عمر رجع لي 57',
  },
} as const;

async function seedTrip(session: Session, language: Language): Promise<void> {
  const { trip, flat, names, descriptions } = SAMPLES[language];
  const [lina, sam, omar, sarah] = names;
  const flatGroup = await addGroup(session, [omar], flat);
  await addSplitExpense(session, flatGroup, { amount: 84, description: '', categoryId: 'bills' });

  const group = await addGroup(session, names, trip);
  const expenses = [
    { amount: 420, payer: lina, categoryId: 'bills', occurredAt: '2027-01-09T15:00:00' },
    { amount: 150, payer: sarah, categoryId: 'fun', occurredAt: '2027-01-11T10:00:00' },
    { amount: 100, payer: 'Me', categoryId: 'dining', occurredAt: '2027-01-12T20:00:00' },
    { amount: 36, payer: sam, categoryId: 'transport', sharedBy: [sam, omar] },
  ];
  for (const [index, expense] of expenses.entries()) {
    await addSplitExpense(session, group, { ...expense, description: descriptions[index] });
  }
  await payTransfer(session, group, omar, lina);
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView());
}

async function openGroupTab({ page, t }: SceneContext, tab: 'balances' | 'expenses' | 'members'): Promise<void> {
  const control = page.getByRole('tab', { name: t(`groups.detail.tabs.${tab}`) });
  await control.click();
  await scrollToTop(control);
}

async function waitForButton({ page }: SceneContext, name: string): Promise<void> {
  await page.getByRole('button', { name }).last().waitFor();
}

/** Resolves once the reply shows a button named `expectedButton`. */
async function sendMessage(context: SceneContext, text: string, expectedButton: string): Promise<void> {
  await context.page.getByTestId('chat-composer').fill(text);
  await context.page.getByTestId('chat-send').click();
  await waitForButton(context, expectedButton);
}

export const groupScenes: Scene[] = [
  ...createFaultScenes('groups', ({ openTab }) => openTab('Groups')),
  ...createFaultScenes('groups-detail', (context) => pressButton(context, SAMPLES[context.language].trip), {
    seed: seedTrip,
    async prepare(context) {
      await context.openTab('Groups');
      await waitForButton(context, SAMPLES[context.language].trip);
    },
  }),
  {
    name: 'groups-first',
    async run(context) {
      const { page, t, language, openTab, capture } = context;
      const { trip, names } = SAMPLES[language];
      await openTab('Groups');
      await capture('groups-empty');
      await pressButton(context, t('groups.form.newGroup'));
      const memberField = page.getByLabel(t('groups.form.memberName'));
      await memberField.fill(names.join(', '));
      await memberField.press('Enter');
      await memberField.fill(names[0]);
      await pressButton(context, t('groups.form.create'));
      await memberField.press('Enter');
      await capture('groups-new-invalid');
      await memberField.fill('');
      await page.getByLabel(t('groups.form.groupName')).fill(trip);
      await capture('groups-new-keyboard', { keyboard: true });
      await pressButton(context, t('groups.form.create'));
      await page.getByText(t('groups.detail.noExpenses')).waitFor();
      await capture('groups-detail-empty');
      await pressButton(context, t('groups.expense.add'));
      await pressButton(context, t('groups.expense.selectNone'));
      await pressButton(context, t('common.save'));
      await capture('groups-expense-invalid');
      await capture('groups-expense-keyboard', { keyboard: true });
    },
  },
  {
    name: 'groups-trip',
    seed: seedTrip,
    async run(context) {
      const { t, language, openTab, capture } = context;
      const { trip, names, descriptions } = SAMPLES[language];
      await openTab('Groups');
      await capture('groups-list');
      await pressButton(context, trip);
      await capture('groups-detail');
      await pressButton(context, t('groups.transfer.undoLabel', { transfer: '' }));
      await capture('groups-undo-payment');
      await pressButton(context, t('common.cancel'));
      await openGroupTab(context, 'balances');
      await capture('groups-balances');
      await openGroupTab(context, 'members');
      await capture('groups-members');
      await pressButton(context, names[1]);
      await capture('groups-edit-member');
      await pressButton(context, t('common.close'));
      await pressButton(context, t('groups.detail.delete'));
      await capture('groups-delete');
      await pressButton(context, t('common.cancel'));
      await openGroupTab(context, 'expenses');
      await capture('groups-expenses');
      await pressButton(context, descriptions[2]);
      await capture('groups-edit-expense');
      await capture('groups-edit-expense-end', { scrollTarget: context.page.getByRole('radiogroup').last() });
      await pressButton(context, t('groups.expense.delete'));
      await capture('groups-delete-expense');
    },
  },
  {
    name: 'groups-settled',
    async seed(session, language) {
      const { flat, names } = SAMPLES[language];
      const group = await addGroup(session, [names[1]], flat);
      await addSplitExpense(session, group, { amount: 84, description: '', categoryId: 'bills' });
      await payTransfer(session, group, names[1], 'Me');
    },
    async run(context) {
      const { page, t, language, openTab, capture } = context;
      const { flat, names } = SAMPLES[language];
      await openTab('Groups');
      await capture('groups-settled-list');
      await pressButton(context, flat);
      await capture('groups-settled-detail');
      await openGroupTab(context, 'members');
      await pressButton(context, names[1]);
      await pressButton(context, t('groups.member.remove'));
      await waitForButton(context, t('groups.member.restoreLabel', { name: names[1] }));
      await openGroupTab(context, 'members');
      await capture('groups-member-removed', { toast: true });
      await pressButton(context, t('groups.detail.rename'));
      await page.getByRole('textbox', { name: t('groups.form.groupName') }).fill('');
      await pressButton(context, t('common.save'));
      await capture('groups-rename-keyboard', { keyboard: true });
    },
  },
  {
    name: 'groups-long',
    async seed(session, language) {
      const { longGroup, longName, names, descriptions } = SAMPLES[language];
      await session.settingsStore.update({ currency: 'LBP' });
      const group = await addGroup(session, [longName, names[0]], longGroup);
      const description = `${descriptions.join(' ')} `.repeat(3);
      await addSplitExpense(session, group, { amount: 375_000_000, payer: longName, description });
    },
    async run(context) {
      const { language, openTab, capture } = context;
      await openTab('Groups');
      await capture('groups-long-list');
      await pressButton(context, SAMPLES[language].longGroup);
      await capture('groups-long-detail');
      await openGroupTab(context, 'balances');
      await capture('groups-long-balances');
      await openGroupTab(context, 'expenses');
      await capture('groups-long-expenses');
      await pressButton(context, SAMPLES[language].descriptions[0]);
      await capture('groups-long-edit-expense');
      await scrollToTop(context.page.getByRole('checkbox').first());
      await capture('groups-long-participants');
    },
  },
  {
    name: 'groups-large',
    async seed(session, language) {
      const { trip, names, descriptions } = SAMPLES[language];
      const memberNames = Array.from({ length: 29 }, (_, index) => `${names[index % names.length]} ${index + 1}`);
      const group = await addGroup(session, memberNames, trip);
      for (let index = 0; index < 300; index += 1) {
        const description = descriptions[index % descriptions.length];
        await addSplitExpense(session, group, { amount: 30 + index, payer: memberNames[index % 7], description });
      }
    },
    async run(context) {
      await context.openTab('Groups');
      await pressButton(context, SAMPLES[context.language].trip);
      await context.capture('groups-large-detail');
      await openGroupTab(context, 'expenses');
      await context.capture('groups-large-expenses');
    },
  },
  {
    name: 'groups-chat',
    seed: seedTrip,
    async run(context) {
      const { t, language, openTab, capture } = context;
      const samples = SAMPLES[language];
      await openTab('Chat');
      await sendMessage(context, samples.split, t('groupChat.card.openGroup', { group: samples.trip }));
      await capture('groups-chat-split');
      await sendMessage(context, samples.ambiguousSplit, samples.flat);
      await capture('groups-chat-which-group');
      await pressButton(context, samples.flat);
      await waitForButton(context, t('groupChat.card.openGroup', { group: samples.flat }));
      await capture('groups-chat-answered');
      await sendMessage(context, samples.debtQuery, t('groups.memberCount', { count: 2 }));
      await capture('groups-chat-debts');
      await sendMessage(context, samples.repayment, t('groups.transfer.markPaid'));
      await capture('groups-chat-repayment');
      await pressButton(context, t('groups.transfer.markPaid'));
      await waitForButton(context, t('groups.transfer.undoLabel', { transfer: '' }));
      await sendMessage(context, samples.misspelledSplit, samples.names[4]);
      await capture('groups-chat-similar-name');
    },
  },
  {
    name: 'groups-chat-first',
    async run(context) {
      const { t, language, openTab, capture } = context;
      await openTab('Chat');
      await sendMessage(context, SAMPLES[language].ambiguousSplit, t('groupChat.choices.createGroup'));
      await capture('groups-chat-no-group');
      await pressButton(context, t('groupChat.choices.createGroup'));
      await capture('groups-chat-new-group');
      await pressButton(context, t('groups.form.create'));
      await waitForButton(context, t('common.undo'));
      await capture('groups-chat-first-split');
      await pressButton(context, t('common.undo'));
      await waitForButton(context, t('chat.card.restore'));
      await capture('groups-chat-undone');
    },
  },
];
