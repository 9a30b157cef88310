import { parseText } from '../../tests/support/parseText';
import { createStubModelClient } from '../functions/stubModelClient';
import { readCommittedRows } from './evalData';
import { calculateScores, judgeResponse, scoreRows } from './scoring';

describe('judgeResponse', () => {
  const lunch = { intent: ['expense'], amount: 12, category: ['dining'], date: '2027-01-13' };

  it.each([
    ['lunch 12', 'correct'],
    ['taxi 12', 'wrongCategory'],
    ['lunch', 'notLogged'],
    ['lunch 13', 'falseEntry'],
    ['lunch 12 yesterday', 'falseEntry'],
    ['lunch 12 for work', 'falseEntry'],
    ['lunch 12, taxi 5', 'falseEntry'],
  ])('judges "%s" as %s when a lunch of 12 is expected', (text, verdict) => {
    expect(judgeResponse({ expected: [lunch], memberNames: [] }, parseText(text))).toBe(verdict);
  });

  it('judges any entry as false when no amount is expected', () => {
    const row = { expected: [{ intent: ['unclear'] }], memberNames: [] };
    expect(judgeResponse(row, parseText('lunch 12'))).toBe('falseEntry');
  });
});

describe.each(['en', 'ar'])('the committed %s messages, with no model', (language) => {
  let scores;

  beforeAll(async () => {
    const rows = readCommittedRows().filter((row) => row.language === language);
    scores = calculateScores(await scoreRows(rows, createStubModelClient()));
  });

  it.each([
    ['entryAccuracy', 0.98],
    ['categoryAccuracy', 0.98],
    ['ruleCoverage', 0.93],
  ])('keep %s at %d or more', (name, minimum) => {
    expect(scores[name]).toBeGreaterThanOrEqual(minimum);
  });

  it('keep falseEntryRate at 0.005 or less', () => {
    expect(scores.falseEntryRate).toBeLessThanOrEqual(0.005);
  });
});
