import type { Locator } from '@playwright/test';

import { createFaultScenes } from '../faultScenes';
import type { Scene, SceneContext } from '../scene';
import { NOTES, seedLargeAmounts, seedMarkedEntries, seedOneEntry, seedTwentyCategories } from './ledgerSeeds';

/** Screens under the top one stay in the document, so the last match is the visible one. */
function findButton({ page }: SceneContext, name: string | RegExp): Locator {
  return page.getByRole('button', { name }).last();
}

function findChart({ page }: SceneContext, index: number): Locator {
  return page.getByRole('img', { name: /\d/ }).nth(index);
}

function pressBack(context: SceneContext): Promise<void> {
  return context.page
    .getByRole('button', { name: context.t('common.back'), exact: true })
    .last()
    .click();
}

async function captureActivity(context: SceneContext, suffix: string): Promise<void> {
  const { page, t, openTab, capture } = context;
  await openTab('Activity');
  await capture(`ledger-list${suffix}`);
  await page.getByRole('tab', { name: t('activity.views.calendar') }).click();
  await capture(`ledger-calendar${suffix}`);
  await findButton(context, /[,،] 13 /).click();
  await capture(`ledger-day${suffix}`);
}

async function openReports(context: SceneContext): Promise<void> {
  await context.openTab('Reports');
  await findChart(context, 0).waitFor();
}

/** The last chart stays in view while the capture resizes the viewport. */
async function captureTrend(context: SceneContext, suffix: string): Promise<void> {
  await findChart(context, 2).evaluate((chart) => new ResizeObserver(() => chart.scrollIntoView()).observe(chart));
  await context.capture(`ledger-reports-trend${suffix}`);
}

async function captureReports(context: SceneContext, suffix: string): Promise<void> {
  await openReports(context);
  await context.capture(`ledger-reports${suffix}`);
  await captureTrend(context, suffix);
}

async function runActivityScene(context: SceneContext): Promise<void> {
  const { page, t, capture } = context;
  await captureActivity(context, '');
  await pressBack(context);
  await page.getByRole('searchbox').fill(t('common.categories.dining'));
  await capture('ledger-search');
  await page.getByRole('searchbox').fill('zzz');
  await capture('ledger-search-no-matches', { keyboard: true });
  await page.getByRole('searchbox').fill('');
  await findButton(context, /[,،] 20 /).click();
  await capture('ledger-day-future');
  await pressBack(context);
  await findButton(context, /2027$/).click();
  await capture('ledger-month-picker');
}

async function runReportsScene(context: SceneContext): Promise<void> {
  const { t, capture } = context;
  await openReports(context);
  await capture('ledger-reports');
  await findChart(context, 0).click({ position: { x: 128, y: 74 } });
  await findChart(context, 1).click({ position: { x: 56, y: 40 } });
  await capture('ledger-reports-selection');
  await captureTrend(context, '');
  await findButton(context, new RegExp(`^${t('common.categories.dining')},`)).click();
  await capture('ledger-category');
  await pressBack(context);
  await findButton(context, t('common.nextMonth')).click();
  await capture('ledger-reports-empty-with-trend');
}

async function runEditScene(context: SceneContext): Promise<void> {
  const { page, t, language, openTab, capture } = context;
  await openTab('Activity');
  await findButton(context, NOTES[language].split).click();
  await capture('ledger-edit-split');
  await findButton(context, t('transaction.split.open')).click();
  await findButton(context, t('groups.expense.delete')).click();
  await findButton(context, t('common.delete')).click();
  await capture('ledger-edit-missing');
  await pressBack(context);
  await findButton(context, NOTES[language].taxi).click();
  await capture('ledger-edit');
  await findButton(context, t('transaction.delete.button')).click();
  await capture('ledger-edit-delete');
  await findButton(context, t('common.cancel')).click();
  await page.getByLabel(t('transaction.amount')).fill('1.250');
  await findButton(context, t('common.save')).click();
  await page.keyboard.press('End');
  await capture('ledger-edit-invalid');
  await pressBack(context);
  await capture('ledger-edit-discard');
  await findButton(context, t('common.discard')).click();
  await page.getByRole('searchbox').waitFor();
}

async function runEmptyScene(context: SceneContext): Promise<void> {
  const { page, t, openTab, capture } = context;
  await openTab('Reports');
  await capture('ledger-reports-empty');
  await captureActivity(context, '-empty');
  await findButton(context, t('activity.addEntry')).click();
  await capture('ledger-add');
  await capture('ledger-add-keyboard', { keyboard: true });
  await page.getByRole('tab', { name: t('transaction.types.income') }).click();
  await capture('ledger-add-income');
  await page.getByLabel(t('transaction.amount')).fill('٤٥٠');
  await findButton(context, t('common.date')).click();
  await page.locator('input[type=date]').fill('2027-01-05');
  await findButton(context, t('common.done')).click();
  await findButton(context, t('common.save')).click();
  await pressBack(context);
  await capture('ledger-calendar-income-only');
  await openReports(context);
  await capture('ledger-reports-income-only');
}

async function runTwentyCategoriesScene(context: SceneContext): Promise<void> {
  const { t, openTab, capture } = context;
  await openReports(context);
  await capture('ledger-reports-twenty');
  await findButton(context, t('reports.categories.remainder', { count: 15 })).click();
  await capture('ledger-reports-twenty-expanded');
  await openTab('Activity');
  await findButton(context, t('activity.addEntry')).click();
  await findButton(context, t('transaction.moreCategories')).click();
  await capture('ledger-category-picker');
}

async function runLargeAmountsScene(context: SceneContext): Promise<void> {
  await captureReports(context, '-large');
  await captureActivity(context, '-large');
  await findButton(context, NOTES[context.language].long).click();
  await context.capture('ledger-edit-large');
}

export const ledgerScenes: Scene[] = [
  { name: 'ledger-activity', seed: seedMarkedEntries, run: runActivityScene },
  { name: 'ledger-reports', seed: seedMarkedEntries, run: runReportsScene },
  { name: 'ledger-edit', seed: seedMarkedEntries, run: runEditScene },
  { name: 'ledger-empty', run: runEmptyScene },
  { name: 'ledger-one-entry', seed: seedOneEntry, run: (context) => captureReports(context, '-one-entry') },
  { name: 'ledger-twenty-categories', seed: seedTwentyCategories, run: runTwentyCategoriesScene },
  { name: 'ledger-large-amounts', seed: seedLargeAmounts, run: runLargeAmountsScene },
  ...createFaultScenes('ledger-list', ({ openTab }) => openTab('Activity')),
  ...createFaultScenes('ledger-reports', ({ openTab }) => openTab('Reports')),
  ...createFaultScenes('ledger-edit', (context) => findButton(context, NOTES[context.language].long).click(), {
    seed: seedLargeAmounts,
    prepare: (context) => findButton(context, NOTES[context.language].long).waitFor(),
  }),
];
