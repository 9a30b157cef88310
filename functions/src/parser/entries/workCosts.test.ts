import { parseEntries, parseText } from '../../../../tests/support/parseText';

describe('work costs', () => {
  it.each([
    ['taxi 40 for work', [true]],
    ['taxi 40, work will reimburse me', [true]],
    ['work reimbursed me 120 for the hotel', [true]],
    ['فندق 900 على حساب الشركة', [true]],
    ['طابعة للشغل 400', [true]],
    ['taxi 40 will claim from company', [true]],
    ['تاكسي 40 الشركة هتحاسبني عليه', [true]],
    ['حبر للمكتب 30 ورح يرجعولي', [true]],
    ['دفعت عشرين طباعة للعميل وبيرجعها لي', [true]],
    ['printing 20, the client will pay it back', [true]],
    ['غدا 50 واخوي بيرجعلي', [false]],
    ['uber to work 12', [false]],
    ['تاكسي للشغل 40', [false]],
    ['taxi 40, not reimbursable', [false]],
    ['hotel 300 for work and a souvenir 20', [true, false]],
    ['business trip: hotel 300, taxi 40', [true, true]],
  ])('marks the entries of "%s" as excluded: %j', (text, flags) => {
    expect(parseEntries(text).map(({ excluded }) => excluded)).toEqual(flags);
  });
});

describe('a request to keep an entry out of the budget', () => {
  it.each(['toner 30 dont count it', 'toner 30 leave it out of my budget', 'اقلام 28 لا تحسبها من ميزانيتي'])(
    'excludes "%s"',
    (text) => {
      expect(parseText(text)).toMatchObject({ intent: 'expense', excluded: true });
    }
  );
});
