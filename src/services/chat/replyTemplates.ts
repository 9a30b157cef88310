import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Language } from '../../../domain/text';
import { arReplyTemplates } from '../../locales/replies/ar';
import { enReplyTemplates } from '../../locales/replies/en';
import type { ReplyPool, ReplyTemplates, ReplyValues } from '../../locales/replies/replyTemplate';
import { getUserStorageKey } from '../../store/storageKeys';
import type { Session } from '../session';

const RECENT_ID_COUNT = 10;
const TEMPLATES: Record<Language, ReplyTemplates> = { en: enReplyTemplates, ar: arReplyTemplates };

/** Separate histories, so that processing lines do not shorten the interval between two equal replies. */
const recentIdsSchema = z.object({ reply: z.array(z.string()), processing: z.array(z.string()) });
type RecentIds = z.infer<typeof recentIdsSchema>;

const storageMutex = new Mutex();

async function loadRecentIds(session: Session, key: string): Promise<RecentIds> {
  try {
    return recentIdsSchema.parse(JSON.parse((await session.dependencies.storage.getItem(key)) ?? 'null'));
  } catch {
    return { reply: [], processing: [] };
  }
}

/** A storage failure can only cause a repeat, so it never rejects and never stops an entry from being logged. */
function selectTemplate<Template>(
  session: Session,
  history: keyof RecentIds,
  idPrefix: string,
  templates: readonly Template[]
): Promise<Template> {
  const { storage, getRandom } = session.dependencies;
  const key = getUserStorageKey(session.user.uid, 'recentReplyIds');

  return storageMutex.runExclusive(async () => {
    const recentIds = await loadRecentIds(session, key);
    const candidates = templates
      .map((template, index) => ({ id: `${idPrefix}.${index}`, template }))
      .filter(({ id }) => !recentIds[history].includes(id));
    const selected = candidates[Math.floor(getRandom() * candidates.length)];
    if (selected === undefined) throw new RangeError(`pool=${idPrefix} needs more than ${RECENT_ID_COUNT} templates`);

    const updatedIds = { ...recentIds, [history]: [...recentIds[history], selected.id].slice(-RECENT_ID_COUNT) };
    // A write after the session closed could outlive the wipe of a deleted account.
    if (!session.signal.aborted) await storage.setItem(key, JSON.stringify(updatedIds)).catch(() => undefined);
    return selected.template;
  });
}

/** Fills in a random template that is not among the last 10 replies. */
export async function renderReplyTemplate(
  session: Session,
  language: Language,
  pool: ReplyPool,
  values: ReplyValues
): Promise<string> {
  const template = await selectTemplate(session, 'reply', `${language}.${pool}`, TEMPLATES[language][pool]);
  return template(values);
}

export function selectProcessingText(session: Session, language: Language): Promise<string> {
  return selectTemplate(session, 'processing', `${language}.processing`, TEMPLATES[language].processing);
}
