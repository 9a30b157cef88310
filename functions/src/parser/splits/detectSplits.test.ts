import { parseText } from '../../../../tests/support/parseText';

const memberNames = ['Me', 'Sam', 'Theo', 'ليث'];

describe('people listed after the amount, with no split verb', () => {
  it.each([
    ['pizza 60 everyone except theo', { sharedBy: [], excludeNames: ['Theo'] }],
    ['pizza 60 minus theo', { sharedBy: [], excludeNames: ['Theo'] }],
    ['pizza 60 all of us', { sharedBy: [], excludeNames: [] }],
    ['pizza 60 me sam and theo', { sharedBy: ['Me', 'Sam', 'Theo'] }],
    ['عشا 90 علي وعلى ليث', { sharedBy: ['Me', 'ليث'] }],
  ])('splits "%s"', (text, participants) => {
    expect(parseText(text, { memberNames })).toMatchObject({ intent: 'split', ...participants });
  });

  it('does not split for a remark about a member', () => {
    expect(parseText('pizza 60 but theo was late', { memberNames })).toMatchObject({ intent: 'expense' });
  });
});
