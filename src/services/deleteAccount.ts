import type { AppDependencies } from '../ports/dependencies';
import { clearDeletionStage, loadPendingDeletions, setDeletionStage } from '../store/pendingDeletions';
import { getUserStorageKey, LAST_USER_STORAGE_KEY, USER_STORAGE_NAMES } from '../store/storageKeys';
import type { Session } from './session';

/** Each step can be repeated, and the flag is cleared last. The user's database must be closed. */
async function wipeUserData(dependencies: AppDependencies, uid: string): Promise<void> {
  const { storage, secureStorage, notifier, databaseFiles, fileExchange } = dependencies;
  // The last user is a cache of Firebase Auth's session. Left in place, it would create the database again at start.
  await storage.removeItem(LAST_USER_STORAGE_KEY);
  await notifier.cancelReminder();
  await databaseFiles.delete(uid);
  await fileExchange.deleteSharedFiles();
  for (const name of USER_STORAGE_NAMES) await storage.removeItem(getUserStorageKey(uid, name));
  await clearDeletionStage(secureStorage, uid);
}

/** A request can succeed although its response is lost, so a failure is checked before it is reported. */
async function deleteAuthUser({ auth }: AppDependencies, refreshToken: string): Promise<void> {
  try {
    await auth.deleteUser();
  } catch (error) {
    if (!(await auth.isAccountDeleted(refreshToken).catch(() => false))) throw error;
    await auth.signOut();
  }
}

/** Rejects with an `AuthError`, with all data intact, unless Firebase has deleted the user. */
export async function deleteAccount(session: Session, password: string): Promise<void> {
  const { dependencies, user } = session;
  const { auth, storage, secureStorage } = dependencies;
  await auth.reauthenticate(password);

  const refreshToken = await auth.getRefreshToken();
  await setDeletionStage(secureStorage, user.uid, 'requested');
  await storage.setItem(getUserStorageKey(user.uid, 'deletionRefreshToken'), refreshToken);
  await deleteAuthUser(dependencies, refreshToken);
  await setDeletionStage(secureStorage, user.uid, 'confirmed');

  await session.close();
  await wipeUserData(dependencies, user.uid);
}

/** Wipes the data of `uid` if Firebase has deleted that user. Rejects, with the flag still set, if the check fails. */
async function settleDeletionRequest(dependencies: AppDependencies, uid: string): Promise<void> {
  const { auth, storage, secureStorage } = dependencies;
  const tokenKey = getUserStorageKey(uid, 'deletionRefreshToken');
  const refreshToken = await storage.getItem(tokenKey);

  if (refreshToken !== null && (await auth.isAccountDeleted(refreshToken))) {
    await setDeletionStage(secureStorage, uid, 'confirmed');
    await wipeUserData(dependencies, uid);
  } else {
    await storage.removeItem(tokenKey);
    await clearDeletionStage(secureStorage, uid);
  }
}

/** Runs at start, before a session opens. It never rejects: what fails is tried again at the next start. */
export async function finishInterruptedDeletion(dependencies: AppDependencies): Promise<void> {
  const stageByUid = await loadPendingDeletions(dependencies.secureStorage).catch(() => ({}));
  for (const [uid, stage] of Object.entries(stageByUid)) {
    const finishDeletion = stage === 'confirmed' ? wipeUserData : settleDeletionRequest;
    await finishDeletion(dependencies, uid).catch(() => undefined);
  }
}
