import { randomUUID } from 'node:crypto';

import { getAuthEmulatorUrl } from '../../dev/emulators';

async function callAccountsApi(method: string, body: object) {
  const response = await fetch(
    `${getAuthEmulatorUrl()}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=test`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }
  );
  return response.json();
}

export async function createEmulatorAccount() {
  const credentials = { email: `${randomUUID()}@qirsh.test`, password: randomUUID(), returnSecureToken: true };
  const { localId, idToken } = await callAccountsApi('signUp', credentials);
  return { uid: localId, idToken };
}

export async function deleteEmulatorAccount(idToken: string) {
  await callAccountsApi('delete', { idToken });
}
