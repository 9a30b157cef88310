import { readFileSync } from 'node:fs';
import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../dev/emulators';

const COUNTERS_PATH = 'users/owner/usage/2027-04-15';

let environment;
let clients;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-qirsh-rules',
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore, rules: readFileSync('firestore.rules', 'utf8') },
  });
  await environment.withSecurityRulesDisabled(async (server) => {
    const firestore = server.firestore();
    await setDoc(doc(firestore, COUNTERS_PATH), { chat: 3 });
    await setDoc(doc(firestore, 'users/owner'), { plan: 'free' });
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    otherUser: environment.authenticatedContext('otherUser').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

async function expectDenied(operation) {
  expect(await assertFails(operation)).toMatchObject({ code: 'permission-denied' });
}

describe('reads', () => {
  it('allows an owner to get their counters', async () => {
    expect((await getDoc(doc(clients.owner, COUNTERS_PATH))).data()).toEqual({ chat: 3 });
  });

  it('allows an owner to list their counters', async () => {
    expect((await getDocs(collection(clients.owner, 'users/owner/usage'))).size).toBe(1);
  });

  it.each(['otherUser', 'signedOut'])("denies the owner's counters to %s", async (clientName) => {
    await expectDenied(getDoc(doc(clients[clientName], COUNTERS_PATH)));
  });

  it("denies a query over every user's counters", async () => {
    await expectDenied(getDocs(collectionGroup(clients.owner, 'usage')));
  });

  it('denies a list of users', async () => {
    await expectDenied(getDocs(collection(clients.owner, 'users')));
  });
});

describe.each(['owner', 'otherUser', 'signedOut'])('writes by %s', (clientName) => {
  it.each([
    [COUNTERS_PATH, { chat: 0 }],
    [COUNTERS_PATH, { role: 'admin' }],
    ['users/owner', { plan: 'pro' }],
  ])('denies updating %s with %j', async (path, fields) => {
    await expectDenied(updateDoc(doc(clients[clientName], path), fields));
  });

  it.each([
    ['users/owner/usage/2027-04-16', { chat: -1000 }],
    ['users/otherUser', { role: 'admin' }],
    ['plans/owner', { plan: 'pro' }],
  ])('denies creating %s with %j', async (path, fields) => {
    await expectDenied(setDoc(doc(clients[clientName], path), fields));
  });

  it('denies deleting counters', async () => {
    await expectDenied(deleteDoc(doc(clients[clientName], COUNTERS_PATH)));
  });
});
