import { createAmount } from './money';
import { createNewFormValues, createTransactionFormSchema, getDefaultCategoryId } from './transactionForm';

const NEW_VALUES = createNewFormValues(new Date('2027-04-05T09:12:00'), [], {});

function parseForm(values, currency = 'USD', initialAmountText = '') {
  return createTransactionFormSchema(currency, initialAmountText).safeParse({ ...NEW_VALUES, ...values });
}

describe('createTransactionFormSchema', () => {
  it.each([
    ['EUR', '7,40', 7.4],
    ['KWD', '۴۵', 45],
    ['KWD', '٦٫٧٥٠', 6.75],
    ['LBP', '125,000,000', 125_000_000],
  ])('parses the %s amount "%s" as %d', (currency, amountText, expected) => {
    expect(parseForm({ amountText }, currency).data.amount).toBe(createAmount(expected));
  });

  it.each([
    ['', 'empty'],
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['abc', 'notANumber'],
    ['1.250', 'ambiguous'],
    ['10000000000', 'tooLarge'],
  ])('rejects the amount "%s" as %s', (amountText, message) => {
    expect(parseForm({ amountText }).error.issues).toMatchObject([{ path: ['amountText'], message }]);
  });

  it('accepts an untouched amount that displays as 0', () => {
    expect(parseForm({ amountText: '0' }, 'JPY', '0').data.amount).toBeNull();
  });

  it('accepts a note of 200 characters after trimming', () => {
    expect(parseForm({ amountText: '4', note: ` ${'a'.repeat(200)} ` }).data.note).toHaveLength(200);
  });

  it('rejects a note of 201 characters', () => {
    expect(parseForm({ amountText: '4', note: 'a'.repeat(201) }).error.issues).toMatchObject([{ path: ['note'] }]);
  });
});

describe('getDefaultCategoryId', () => {
  it('returns the first income category for income', () => {
    expect(getDefaultCategoryId([{ id: 'salary', kind: 'income' }], 'income')).toBe('salary');
  });

  it('returns other when every income category was removed', () => {
    expect(getDefaultCategoryId([{ id: 'dining', kind: 'expense' }], 'income')).toBe('other');
  });
});
