import { createSplitFormSchema, listSelectableMembers, previewSplit, toSplitExpenseFields } from './splitForm';

const VALUES = {
  amountText: '45',
  description: 'pizza',
  payerMemberId: 'me',
  sharedBy: ['me', 'a'],
  categoryId: 'dining',
  date: '2027-04-01',
};
const EXPENSE = {
  amount: 12345,
  currency: 'KWD',
  payerMemberId: 'me',
  sharedBy: ['me', 'a'],
  occurredAt: '2027-04-01T17:30:15.000Z',
  localDate: '2027-04-01',
};
const NOW = new Date('2027-04-05T09:00:00Z');

function parseForm(values, expense = null) {
  return createSplitFormSchema({ expense, currency: 'USD' }).safeParse({ ...VALUES, ...values });
}

it('accepts Arabic-Indic digits and a decimal comma', () => {
  expect(parseForm({ amountText: '٧,٤٠' }).data.amount).toBe(7400);
});

it('rejects a split with nobody in it', () => {
  expect(parseForm({ sharedBy: [] }).error.issues).toMatchObject([{ path: ['sharedBy'] }]);
});

it('keeps a stored amount of 12.345 while its rounded text is unedited', () => {
  expect(parseForm({ amountText: '12.35' }, EXPENSE).data.amount).toBe(12345);
});

it('previews nothing while the amount is invalid', () => {
  expect(previewSplit({ expense: null, currency: 'USD' }, { ...VALUES, amountText: 'abc' })).toBeNull();
});

it('keeps the instant of an expense whose date is unedited', () => {
  expect(toSplitExpenseFields(parseForm({}).data, EXPENSE, NOW).occurredAt).toBe(EXPENSE.occurredAt);
});

it('keeps the time of day when the date changes', () => {
  const fields = toSplitExpenseFields(parseForm({ date: '2027-03-30' }).data, EXPENSE, NOW);

  expect(fields).toMatchObject({ localDate: '2027-03-30', occurredAt: '2027-03-30T17:30:00.000Z' });
});

it('offers an archived member only on an expense that involves them', () => {
  const members = [{ id: 'me' }, { id: 'a', isArchived: true }, { id: 'b', isArchived: true }];

  expect(listSelectableMembers(members, EXPENSE).map(({ id }) => id)).toEqual(['me', 'a']);
});
