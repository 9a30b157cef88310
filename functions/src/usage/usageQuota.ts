import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { addDays } from '../../../domain/calendar';

export type Feature = 'chat' | 'transcription';
export type DailyLimits = Readonly<Record<Feature, number>>;
export type QuotaDecision = { isAllowed: true } | { isAllowed: false; retryAfterSeconds: number };

export interface UsageQuota {
  /** Counts one model call, unless the user has reached the feature's daily limit. */
  consume(uid: string, feature: Feature): Promise<QuotaDecision>;
}

interface UsageQuotaDependencies {
  firestore: Firestore;
  dailyLimits: DailyLimits;
  getNow: () => Date;
}

/** Days are UTC days of the server clock, so that a caller cannot start a new day by changing `tz` or `nowIso`. */
export function createUsageQuota({ firestore, dailyLimits, getNow }: UsageQuotaDependencies): UsageQuota {
  return {
    consume(uid, feature) {
      const now = getNow();
      const utcDate = now.toISOString().slice(0, 10);
      const resetsAt = new Date(addDays(utcDate, 1));
      const counters = firestore.collection('users').doc(uid).collection('usage').doc(utcDate);

      return firestore.runTransaction<QuotaDecision>(async (transaction) => {
        const callCount: number = (await transaction.get(counters)).get(feature) ?? 0;
        if (callCount >= dailyLimits[feature]) {
          return { isAllowed: false, retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000) };
        }
        // The TTL policy in firestore.indexes.json deletes the document after expiresAt.
        const expiresAt = Timestamp.fromDate(resetsAt);
        transaction.set(counters, { [feature]: callCount + 1, expiresAt }, { merge: true });
        return { isAllowed: true };
      });
    },
  };
}
