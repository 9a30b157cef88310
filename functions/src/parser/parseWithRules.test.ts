import fc from 'fast-check';

import { parseResponseSchema } from '../../../domain/api/parseMessage';
import { createParseRequest, PARSE_NOW_ISO, parseText } from '../../../tests/support/parseText';
import { listCandidateAmounts } from './candidateAmounts';
import { parseWithRules } from './parseWithRules';
import { TERM_TABLES } from './vocabulary/termTables';

const ROLE_TERMS = TERM_TABLES.flat().flatMap(({ terms }) => terms.split(',').slice(0, 3));
const numbers = fc.oneof(
  fc.nat(40).map(String),
  fc.double({ min: 0, max: 1e12, noNaN: true }).map(String),
  fc.constantFrom('1,250', '٦٫٧٥٠', '9:30', '25:61', '31/2', '1/2/2027', '0000-00-00', '9999-12-31', 'A', 'Sam', ',')
);
const vocabularyTexts = fc
  .array(fc.oneof(fc.constantFrom(...ROLE_TERMS), numbers), { minLength: 1, maxLength: 12 })
  .map((words) => words.join(' '));
const anyTexts = fc.oneof(vocabularyTexts, fc.string({ unit: 'binary', minLength: 1, maxLength: 200 }));

describe('parseWithRules', () => {
  it('answers a plain entry with every field', () => {
    expect(parseWithRules(createParseRequest('spent 20 on groceries'))).toEqual({
      certainty: 'certain',
      response: {
        intent: 'expense',
        amount: 20,
        category: 'groceries',
        occurredAt: PARSE_NOW_ISO,
        note: 'Groceries',
        payer: null,
        sharedBy: [],
        excludeNames: [],
        excluded: false,
        groupName: null,
        additionalEntries: [],
        parser: 'rules',
      },
    });
  });

  it.each([
    ['spent 15', 'certain', { category: 'other', parser: 'rules' }],
    ['bought a charger', 'certain', { intent: 'unclear', parser: 'rules' }],
    ['spent 20 on a theremin', 'categoryUnknown', { amount: 20, category: 'other', parser: 'fallback' }],
    ['need to cook more, takeout 30', 'uncertain', { intent: 'unclear', parser: 'fallback' }],
    ['theremin 20 35', 'uncertain', { intent: 'unclear', parser: 'fallback' }],
  ])('rates "%s" as %s', (text, certainty, response) => {
    expect(parseWithRules(createParseRequest(text))).toMatchObject({ certainty, response });
  });

  it('ignores direction marks and zero-width characters', () => {
    expect(parseText('\u200fقهوة\u200b \u2066١٥\u2069')).toMatchObject({ amount: 15, note: 'قهوة' });
  });

  it('returns a valid response for any text and previous message', () => {
    fc.assert(
      fc.property(anyTexts, anyTexts, fc.constantFrom('USD', 'KWD', 'JPY'), (text, previousText, currency) => {
        const previousMessage = { text: previousText, nowIso: PARSE_NOW_ISO };
        const response = parseText(text, { currency, previousMessage, memberNames: ['Me', 'A', 'Sam'] });
        expect(parseResponseSchema.safeParse(response).error).toBeUndefined();
      }),
      { numRuns: 1500 }
    );
  });

  it('lists candidate amounts for any text without throwing', () => {
    fc.assert(
      fc.property(anyTexts, (text) => listCandidateAmounts(text, 'KWD').every(Number.isSafeInteger)),
      { numRuns: 500 }
    );
  });
});
