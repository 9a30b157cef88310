import Papa from 'papaparse';

import { listCategories } from '../../../db/queries/categories';
import { listCsvRows } from '../../../db/queries/csvRows';
import { toLocalTime } from '../../../domain/calendar';
import { formatDecimal } from '../../../domain/money';
import { getCategoryName } from '../../locales/categoryName';
import { getTranslator } from '../../locales/i18n';
import { getToday, type Session } from '../session';

/** Without it, Excel reads the file in a legacy code page and garbles Arabic. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse prefixes a match with an apostrophe. Its own pattern misses text that has a line break. */
const FORMULA_START = /^\s*[=+\-@]/;

const COLUMNS = [
  'date',
  'time',
  'type',
  'amount',
  'currency',
  'category',
  'note',
  'excluded',
  'savedPortion',
  'source',
] as const;

/** Labels follow the app's language. Dates and amounts follow no locale, and amounts are labelled as on screen. */
export async function createCsv({ database, settingsStore }: Session): Promise<string> {
  const { currency, language } = settingsStore.getState();
  const labels = getTranslator(language)('data.csv', { returnObjects: true });
  const { rows, categories } = await database.read(async (executor) => ({
    rows: await listCsvRows(executor),
    categories: await listCategories(executor),
  }));
  const categoryNameById = new Map(categories.map((category) => [category.id, getCategoryName(category, language)]));

  const records = rows.map((row) => [
    row.localDate,
    toLocalTime(new Date(row.occurredAt)),
    labels.types[row.type],
    formatDecimal(row.amount, currency),
    currency,
    categoryNameById.get(row.categoryId),
    row.note,
    row.excluded ? labels.yes : labels.no,
    formatDecimal(row.savedPortion, currency),
    labels.sources[row.source],
  ]);
  const header = COLUMNS.map((column) => labels.columns[column]);
  return BYTE_ORDER_MARK + Papa.unparse([header, ...records], { escapeFormulae: FORMULA_START });
}

export async function shareCsv(session: Session): Promise<void> {
  await session.dependencies.fileExchange.shareFile({
    name: `qirsh-entries-${getToday(session)}.csv`,
    mimeType: 'text/csv',
    text: await createCsv(session),
  });
}
