import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { setEmulatorEnvironment } from '../../../dev/scripts/emulatorEnvironment';
import { createUsageQuota } from './usageQuota';

setEmulatorEnvironment();
const app = initializeApp();
const firestore = getFirestore(app);

afterAll(() => deleteApp(app));

function createQuota(limit, nowIso = '2027-04-15T23:00:00Z') {
  const dailyLimits = { chat: limit, transcription: limit };
  return createUsageQuota({ firestore, dailyLimits, getNow: () => new Date(nowIso) });
}

async function createUserAtChatLimit() {
  const uid = randomUUID();
  await createQuota(1).consume(uid, 'chat');
  return uid;
}

it('refuses a call over the limit until the next UTC midnight', async () => {
  const uid = await createUserAtChatLimit();

  expect(await createQuota(1).consume(uid, 'chat')).toEqual({ isAllowed: false, retryAfterSeconds: 3600 });
});

it('allows calls again on the next UTC day', async () => {
  const uid = await createUserAtChatLimit();

  expect(await createQuota(1, '2027-04-16T00:00:00Z').consume(uid, 'chat')).toEqual({ isAllowed: true });
});

it('counts each feature separately', async () => {
  const uid = await createUserAtChatLimit();

  expect(await createQuota(1).consume(uid, 'transcription')).toEqual({ isAllowed: true });
});

it('counts each user separately', async () => {
  await createUserAtChatLimit();

  expect(await createQuota(1).consume(randomUUID(), 'chat')).toEqual({ isAllowed: true });
});

it('stores only the counter and the time at which it expires', async () => {
  const uid = await createUserAtChatLimit();

  const { expiresAt, ...counters } = (await firestore.doc(`users/${uid}/usage/2027-04-15`).get()).data();

  expect(counters).toEqual({ chat: 1 });
  expect(expiresAt.toDate().toISOString()).toBe('2027-04-16T00:00:00.000Z');
});

it('allows exactly 2 of 6 concurrent calls under a limit of 2', async () => {
  const uid = randomUUID();
  const quota = createQuota(2);

  const decisions = await Promise.all(Array.from({ length: 6 }, () => quota.consume(uid, 'chat')));

  expect(decisions.filter(({ isAllowed }) => isAllowed)).toHaveLength(2);
});
