import { parseArgs } from 'node:util';

import { listEntries } from '../../domain/api/parseMessage';
import { LANGUAGES } from '../../domain/text';
import type { ModelClient } from '../../functions/src/model/chatClient';
import { createDevModels } from '../functions/devModels';
import { createStubModelClient } from '../functions/stubModelClient';
import { readModelEnvironment } from '../scripts/modelEnvironment';
import { readCommittedRows, readEvalRows } from './evalData';
import { calculateScores, listParticipants, scoreRows, type ScoredRow } from './scoring';

function createConfiguredModelClient(): ModelClient {
  const { modelClient, hasChatEndpoint } = createDevModels(readModelEnvironment());
  if (!hasChatEndpoint) throw new Error('--model requires a chat endpoint in dev/.env.local');
  return modelClient;
}

function formatFields(fields: readonly unknown[]): string {
  return fields.filter(Boolean).join(' ');
}

function formatExpected({ row }: ScoredRow): string {
  return row.expected
    .map(({ intent, amount, category, date, time, excluded, payer, participants }) =>
      formatFields([intent, amount, category, date, time, excluded && 'excluded', payer, participants?.toSorted()])
    )
    .join('; ');
}

function formatActual({ row, response }: ScoredRow): string {
  if (response.intent === 'unclear') return `unclear ${response.unclearReason}`;
  if (response.intent === 'chat') return `chat ${response.action.kind}`;
  return listEntries(response)
    .map((entry) => {
      const { intent, amount, category, occurredAt, excluded, payer } = entry;
      const participants = payer && listParticipants(entry, row.memberNames);
      const localTime = occurredAt.slice(0, 16).replace('T', ' ');
      return formatFields([intent, amount, category, localTime, excluded && 'excluded', payer, participants]);
    })
    .join('; ');
}

function printMisses(scoredRows: readonly ScoredRow[]): void {
  for (const miss of scoredRows.filter(({ verdict }) => verdict !== 'correct')) {
    console.log(`${miss.verdict} ${miss.row.id} ${miss.row.currency} ${JSON.stringify(miss.row.text)}`);
    console.log(`  expected: ${formatExpected(miss)}\n  actual:   ${formatActual(miss)}`);
  }
}

function printScores(scoredRows: readonly ScoredRow[]): void {
  const tableRows = LANGUAGES.flatMap((language) => {
    const languageRows = scoredRows.filter(({ row }) => row.language === language);
    if (languageRows.length === 0) return [];
    const scores = Object.entries(calculateScores(languageRows));
    const percentages = scores.map(([name, ratio]) => [name, `${(ratio * 100).toFixed(1)}%`]);
    return [[language, { messageCount: languageRows.length, ...Object.fromEntries(percentages) }]];
  });
  console.table(Object.fromEntries(tableRows));
}

/** Usage: npm run eval -- [--model] [file...] */
async function runEval(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { model: { type: 'boolean' } }, allowPositionals: true });
  const rows = positionals.length > 0 ? positionals.flatMap(readEvalRows) : readCommittedRows();
  const scoredRows = await scoreRows(rows, values.model ? createConfiguredModelClient() : createStubModelClient());
  printMisses(scoredRows);
  printScores(scoredRows);
}

runEval().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
