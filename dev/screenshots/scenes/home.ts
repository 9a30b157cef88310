import { createAmount } from '../../../domain/money';
import type { BudgetSettings } from '../../../domain/settings';
import type { Session } from '../../../src/services/session';
import { addTransaction } from '../../../tests/support/builders';
import { seedDemoData } from '../../demo/demoData';
import type { Scene } from '../scene';

function updateBudget({ settingsStore }: Session, changes: Partial<BudgetSettings>): Promise<void> {
  return settingsStore.update({ startDate: '2027-01-13', budget: { ...settingsStore.getState().budget, ...changes } });
}

function createSpendingSeed(spentToday: number): Scene['seed'] {
  return async (session) => {
    await updateBudget(session, { mode: 'customCap', dailyCap: createAmount(50) });
    await addTransaction(session, { amount: createAmount(spentToday), categoryId: 'shopping', source: 'voice' });
  };
}

async function seedLargeAmounts(session: Session): Promise<void> {
  await session.settingsStore.update({ currency: 'LBP' });
  await updateBudget(session, { mode: 'customCap', dailyCap: createAmount(250_000_000) });
  await addTransaction(session, { amount: createAmount(125_000_000), categoryId: 'bills', note: 'Rent '.repeat(40) });
  await addTransaction(session, { amount: createAmount(2_400_000), categoryId: 'transport', excluded: true });
  await addTransaction(session, { amount: createAmount(980_000_000), categoryId: 'salary', type: 'income' });
}

function createHomeScene(name: string, seed: Scene['seed'], { hasExplanation = false } = {}): Scene {
  return {
    name,
    seed,
    async run({ page, openTab, capture }) {
      await openTab('Home');
      await capture(name);
      if (!hasExplanation) return;
      await page.getByTestId('allowance-card').click();
      await capture(`${name}-explanation`);
    },
  };
}

export const homeScenes: Scene[] = [
  createHomeScene('home-green', seedDemoData, { hasExplanation: true }),
  createHomeScene('home-no-budget', undefined),
  createHomeScene('home-no-income', (session) => updateBudget(session, { mode: 'auto' })),
  createHomeScene('home-stop-spending', createSpendingSeed(200), { hasExplanation: true }),
  createHomeScene('home-over-budget', createSpendingSeed(1200), { hasExplanation: true }),
  createHomeScene('home-large-amounts', seedLargeAmounts, { hasExplanation: true }),
  {
    name: 'home-amber-pending',
    seed: createSpendingSeed(42.5),
    async run({ page, openTab, capture }) {
      await openTab('Chat');
      await page.context().setOffline(true);
      await page.getByTestId('chat-composer').fill('coffee 4');
      await page.getByTestId('chat-send').click();
      await openTab('Home');
      await capture('home-amber-pending');
    },
  },
  { ...createHomeScene('home-loading', undefined), databaseFault: 'readStall' },
  {
    name: 'home-error',
    databaseFault: 'readError',
    async run({ page, t, capture }) {
      await page.getByText(t('common.errors.loadTitle')).waitFor();
      await capture('home-error');
    },
  },
];
