import { parseEntryAmounts, parseText } from '../../../../tests/support/parseText';

describe('an internal transfer', () => {
  it.each(['moved 600 to savings', 'withdrew 100 from the ATM', 'سحبت 100 من الصراف', 'حولت 600 للتوفير'])(
    'answers "%s" with negation',
    (text) => {
      expect(parseText(text)).toMatchObject({ unclearReason: 'negation', parser: 'rules' });
    }
  );

  it('does not drop the entry after it', () => {
    expect(parseEntryAmounts('withdrew 100, coffee 4')).toEqual([4]);
  });

  it('does not include a fee', () => {
    expect(parseEntryAmounts('atm fee 3')).toEqual([3]);
  });
});
