import { normalizeText } from '../../../../domain/text';
import { TERM_TABLES } from './termTables';

function listConflicts(field) {
  const valueByTerm = new Map();
  const conflicts = [];
  for (const row of TERM_TABLES.flat().filter((candidate) => candidate[field] !== undefined)) {
    for (const term of row.terms.split(',').map(normalizeText)) {
      if ((valueByTerm.get(term) ?? row[field]) !== row[field]) conflicts.push(term);
      valueByTerm.set(term, row[field]);
    }
  }
  return conflicts;
}

describe('TERM_TABLES', () => {
  it.each(['category', 'value', 'weekday', 'month', 'dayOffset'])('gives no term two values of %s', (field) => {
    expect(listConflicts(field)).toEqual([]);
  });
});
