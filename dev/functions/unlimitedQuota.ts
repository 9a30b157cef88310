import type { UsageQuota } from '../../functions/src/usage/usageQuota';

/** For the stub model and the fake transcriber, whose calls cost nothing. */
export function createUnlimitedQuota(): UsageQuota {
  return { consume: async () => ({ isAllowed: true }) };
}
