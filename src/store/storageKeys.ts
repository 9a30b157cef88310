/** Every per-user value in key-value storage. Account deletion removes each of them. */
export const USER_STORAGE_NAMES = [
  'settings',
  'recentReplyIds',
  'overspendAlertDate',
  'deletionRefreshToken',
  'clips',
] as const;

export function getUserStorageKey(uid: string, name: (typeof USER_STORAGE_NAMES)[number]): string {
  return `qirsh.user.${uid}.${name}`;
}

/** The user whose data opens at start, before Firebase Auth has restored its session. */
export const LAST_USER_STORAGE_KEY = 'qirsh.lastUser';
