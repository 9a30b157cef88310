import { parseResponseSchema } from '../../../domain/api/parseMessage';
import { createEntriesAnswer, createHandlerRequest } from '../../../tests/functions/fixtures';
import { createModelResponse } from './modelResponse';

function convertEntry(entryOverrides, text = 'gadget 20', requestOverrides = {}) {
  return createModelResponse(createEntriesAnswer(entryOverrides), createHandlerRequest(text, requestOverrides));
}

function convertAction(action, text) {
  const nullFields = { note: null, amount: null, date: null, time: null, category: null, excluded: null, period: null };
  const answer = { entries: [], action: { ...nullFields, ...action }, unclearReason: null };
  return createModelResponse(answer, createHandlerRequest(text, { memberNames: ['Me', 'Sam'] }));
}

it('returns a response that matches the API schema', () => {
  expect(parseResponseSchema.parse(convertEntry({}))).toMatchObject({
    intent: 'expense',
    amount: 20,
    category: 'shopping',
    occurredAt: '2027-04-15T14:30:00+03:00',
    parser: 'model',
  });
});

it.each([
  ['a string', 'expense'],
  ['an amount as text', createEntriesAnswer({ amount: '20' })],
  ['a negative amount', createEntriesAnswer({ amount: -20 })],
  ['a date that does not exist', createEntriesAnswer({ date: '2027-02-30' })],
  ['an answer with no part filled', createEntriesAnswer()],
])('rejects %s', (_description, answer) => {
  expect(createModelResponse(answer, createHandlerRequest('gadget 20'))).toBeNull();
});

it('returns unclear when the answer has both entries and an unclear reason', () => {
  const answer = { ...createEntriesAnswer({}), unclearReason: 'plan' };

  expect(createModelResponse(answer, createHandlerRequest('gadget 20'))).toMatchObject({ unclearReason: 'plan' });
});

describe('amounts', () => {
  it.each([
    ['gadget twenty five', 25],
    ['جهاز بخمسين', 50],
    ['3 gadgets at 4.35 each', 13.05],
  ])('accepts the amount of %j', (text, amount) => {
    expect(convertEntry({ amount }, text)).toMatchObject({ amount });
  });

  it('accepts an amount from the previous message', () => {
    const previousMessage = { text: 'gadget 20', nowIso: '2027-04-15T11:29:00Z' };

    expect(convertEntry({}, 'I paid it', { previousMessage })).toMatchObject({ amount: 20 });
  });

  it('rejects an amount that the text does not give', () => {
    expect(convertEntry({ amount: 200 })).toBeNull();
  });

  it('rejects an amount that rounds to 0 in the currency', () => {
    expect(convertEntry({ amount: 0.25 }, 'gadget 0.25', { currency: 'JPY' })).toBeNull();
  });

  it('rejects every entry when one amount is invented', () => {
    const answer = createEntriesAnswer({ amount: 20 }, { amount: 99 });

    expect(createModelResponse(answer, createHandlerRequest('gadget 20 and a cable'))).toBeNull();
  });
});

describe('dates', () => {
  it("resolves a date and time in the request's time zone", () => {
    expect(convertEntry({ date: '2027-04-14', time: '23:45' }).occurredAt).toBe('2027-04-14T23:45:00+03:00');
  });

  it.each(['2027-04-16', '0027-04-14'])('rejects the date %s', (date) => {
    expect(convertEntry({ date })).toBeNull();
  });
});

describe('categories and notes', () => {
  it('spells a custom category as the request does', () => {
    expect(convertEntry({ category: 'pets' }, 'leash 20', { categoryNames: ['Pets'] }).category).toBe('Pets');
  });

  it('replaces an unknown category with other', () => {
    expect(convertEntry({ category: 'electronics' }).category).toBe('other');
  });

  it('truncates a note to 200 characters', () => {
    expect(convertEntry({ note: 'n'.repeat(300) }).note).toHaveLength(200);
  });
});

describe('splits', () => {
  const context = { memberNames: ['Me', 'Sarah', 'أحمد'], groupNames: ['Trip'] };

  it('spells members and the group as the request does', () => {
    const entry = { intent: 'split', payer: 'sarah', sharedBy: ['me', 'احمد'], groupName: 'trip' };

    expect(convertEntry(entry, 'sarah paid 20 for me and احمد on the trip', context)).toMatchObject({
      payer: 'Sarah',
      sharedBy: ['Me', 'أحمد'],
      groupName: 'Trip',
    });
  });

  it('keeps an unknown name that occurs in the text', () => {
    const entry = { intent: 'split', sharedBy: ['Me', 'Lina'] };

    expect(convertEntry(entry, 'split 20 with lina', context)).toMatchObject({ payer: 'Me', sharedBy: ['Me', 'Lina'] });
  });

  it('rejects a name that is neither a member nor in the text', () => {
    expect(convertEntry({ intent: 'split', sharedBy: ['Omar'] }, 'split 20 with him', context)).toBeNull();
  });

  it('drops participants from an entry that is not a split', () => {
    expect(convertEntry({ payer: 'Me', sharedBy: ['Sarah'] })).toMatchObject({ payer: null, sharedBy: [] });
  });
});

describe('actions', () => {
  it("returns only the fields of the action's kind", () => {
    const { action } = convertAction({ kind: 'affordabilityQuery', amount: 80 }, 'is 80 ok');

    expect(action).toEqual({ kind: 'affordabilityQuery', amount: 80 });
  });

  it('spells the members of a repayment as the request does', () => {
    const { action } = convertAction({ kind: 'repayment', fromName: 'sam', toName: 'me' }, 'sam settled');

    expect(action).toEqual({ kind: 'repayment', fromName: 'Sam', toName: 'Me', amount: null, date: null });
  });

  it.each([
    ['a correction to an invented amount', { kind: 'correction', amount: 250 }],
    ['a correction to a future date', { kind: 'correction', date: '2027-05-01' }],
    ['a total of an unknown category', { kind: 'totalQuery', type: 'expense', category: 'boats', period: 'month' }],
    ['a repayment by a person who is not a member', { kind: 'repayment', fromName: 'Omar', toName: 'Me' }],
  ])('rejects %s', (_description, action) => {
    expect(convertAction(action, 'Omar boats 25')).toBeNull();
  });
});
