import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Settings } from '../../domain/settings';

/** Empty except during a restore, when it holds the settings to return to unless the restore commits. */
export const settingsUndoLog = sqliteTable('settings_undo_log', {
  settings: text({ mode: 'json' }).$type<Settings>().notNull(),
});
