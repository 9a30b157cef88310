import { deleteTransaction } from '../../../db/queries/transactions';
import { createAmount } from '../../../domain/money';
import { addTransaction, createDailyCapSettings } from '../../../tests/support/builders';
import { createTestSession, restartSession } from '../../../tests/support/testSession';
import { updateTransaction } from '../transaction/writeTransaction';
import { startNotificationSync } from './notificationSync';

/** The fakes resolve in microtasks, so every queued task has finished by the next macrotask. */
function flushTasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startSession(settings) {
  const { session, dependencies } = await createTestSession({ settings });
  startNotificationSync(session);
  await flushTasks();
  return { session, dependencies, notifier: dependencies.notifier };
}

async function updateSettings(session, changes) {
  await session.settingsStore.update(changes);
  await flushTasks();
}

async function addExpense(session, majorUnits, fields = {}) {
  const transaction = await addTransaction(session, { amount: createAmount(majorUnits), ...fields });
  await flushTasks();
  return transaction;
}

async function restartSync(session) {
  const newSession = await restartSession(session);
  startNotificationSync(newSession);
  await flushTasks();
  return newSession;
}

describe('daily reminder', () => {
  it('is at 21:00 after setting 20:00, then 21:00, and restarting three times', async () => {
    let { session, notifier } = await startSession({ dailyReminder: true, reminderTime: '20:00' });

    await updateSettings(session, { reminderTime: '21:00' });
    for (let count = 0; count < 3; count += 1) session = await restartSync(session);

    expect(notifier.reminder).toMatchObject({ time: '21:00', title: 'Spend anything today?' });
  });

  it('follows a change of language', async () => {
    const { session, notifier } = await startSession({ dailyReminder: true });

    await updateSettings(session, { language: 'ar' });

    expect(notifier.reminder.title).toBe('هل صرفت شيئًا اليوم؟');
  });

  it('is cancelled when switched off', async () => {
    const { session, notifier } = await startSession({ dailyReminder: true });

    await updateSettings(session, { dailyReminder: false });

    expect(notifier.reminder).toBeNull();
  });

  it('is scheduled again on foreground after a failure', async () => {
    const { session, dependencies, notifier } = await startSession({});
    jest.spyOn(notifier, 'scheduleReminder').mockRejectedValueOnce(new Error('not authorized'));
    await updateSettings(session, { dailyReminder: true });

    dependencies.isForeground.setValue(false);
    dependencies.isForeground.setValue(true);
    await flushTasks();

    expect(notifier.reminder).toMatchObject({ time: '20:00' });
  });

  it('is not scheduled by a closed session', async () => {
    const { session, notifier } = await startSession({});
    await session.close();

    await updateSettings(session, { dailyReminder: true });

    expect(notifier.reminder).toBeNull();
  });
});

describe('overspend alert with a daily cap of 50', () => {
  const SETTINGS = { ...createDailyCapSettings(50), overspendAlert: true };

  it('names the 10 by which 60 exceeds the allowance', async () => {
    const { session, notifier } = await startSession(SETTINGS);

    await addExpense(session, 60);

    expect(notifier.alerts).toMatchObject([
      { title: 'Stop spending for today', body: expect.stringContaining('$10.00') },
    ]);
  });

  it("names the 100 by which 1,600 exceeds the month's budget, in the user's language", async () => {
    const { session, notifier } = await startSession({ ...SETTINGS, language: 'ar' });

    await addExpense(session, 1600);

    expect(notifier.alerts).toMatchObject([{ title: 'تجاوزت الميزانية', body: expect.stringContaining('100.00') }]);
  });

  it('fires once for overspend, undo, restart, overspend', async () => {
    const { session, notifier } = await startSession(SETTINGS);
    const { id } = await addExpense(session, 60);

    await session.database.write((executor) => deleteTransaction(executor, id));
    await addExpense(await restartSync(session), 70);

    expect(notifier.alerts).toHaveLength(1);
  });

  it('fires once for concurrent commits', async () => {
    const { session, notifier } = await startSession(SETTINGS);

    await Promise.all([addExpense(session, 60), addExpense(session, 60), addExpense(session, 60)]);

    expect(notifier.alerts).toHaveLength(1);
  });

  it('fires again on the next day', async () => {
    const { session, dependencies, notifier } = await startSession(SETTINGS);
    await addExpense(session, 60);

    dependencies.clock.setNow('2027-04-02T09:00:00+03:00');
    await addExpense(session, 60);

    expect(notifier.alerts).toHaveLength(2);
  });

  it('fires when an edit includes an excluded expense', async () => {
    const { session, notifier } = await startSession(SETTINGS);
    const { id } = await addExpense(session, 60, { excluded: true });
    expect(notifier.alerts).toEqual([]);

    await session.database.write((executor) => updateTransaction(session, executor, id, { excluded: false }));
    await flushTasks();

    expect(notifier.alerts).toHaveLength(1);
  });

  it('fires when the cap is lowered below the spending', async () => {
    const { session, notifier } = await startSession(SETTINGS);
    await addExpense(session, 40);

    await updateSettings(session, { budget: { ...session.settingsStore.getState().budget, dailyCap: 30_000 } });

    expect(notifier.alerts).toHaveLength(1);
  });

  it('stores no alert date while permission is denied', async () => {
    const { session, notifier } = await startSession(SETTINGS);
    notifier.isAllowed = false;
    await addExpense(session, 60);

    notifier.isAllowed = true;
    await addExpense(session, 5);

    expect(notifier.alerts).toMatchObject([{ body: expect.stringContaining('$15.00') }]);
  });

  it.each([
    ['exactly the allowance is spent', SETTINGS],
    ['it is switched off', createDailyCapSettings(5)],
    ['no budget is set', { overspendAlert: true }],
    ['no income is known', { overspendAlert: true, budget: { mode: 'auto' } }],
  ])('does not fire when %s', async (_, settings) => {
    const { session, notifier } = await startSession(settings);

    await addExpense(session, 50);

    expect(notifier.alerts).toEqual([]);
  });
});
