import { groupByDay } from './dayGroups';

describe('groupByDay', () => {
  const lunch = { localDate: '2027-04-06', type: 'expense', amount: 12_000, excluded: false };
  const salary = { localDate: '2027-04-05', type: 'income', amount: 900_000, excluded: false };
  const taxi = { localDate: '2027-04-05', type: 'expense', amount: 8_000, excluded: true };

  it('keeps the order of days and entries', () => {
    expect(groupByDay([lunch, salary, taxi]).map(({ transactions }) => transactions)).toEqual([
      [lunch],
      [salary, taxi],
    ]);
  });

  it('totals income and expenses separately, excluded entries included', () => {
    expect(groupByDay([salary, taxi])).toMatchObject([{ date: '2027-04-05', income: 900_000, expense: 8_000 }]);
  });
});
