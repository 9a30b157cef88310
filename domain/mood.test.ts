import { createAmount } from './money';
import { classifyMood, selectDominantMood } from './mood';

const TODAY = '2027-04-10';

function classifyExpense(amount, { remainingBefore = 50, ...fields } = {}) {
  const entry = { type: 'expense', categoryId: 'dining', localDate: TODAY, excluded: false, ...fields };
  const status = {
    kind: 'active',
    allowance: createAmount(50),
    remainingToday: createAmount(remainingBefore - amount),
  };
  return classifyMood({ ...entry, amount: createAmount(amount) }, status, TODAY);
}

describe('classifyMood with an allowance of 50', () => {
  it('is happy just under 30% of the allowance', () => {
    expect(classifyExpense(14.99)).toBe('happy');
  });

  it('is concerned at exactly 30% of the allowance', () => {
    expect(classifyExpense(15)).toBe('concerned');
  });

  it.each(['groceries', 'bills', 'health'])('skips the 30%% test for %s', (categoryId) => {
    expect(classifyExpense(20, { categoryId })).toBe('happy');
  });

  it('is concerned when a necessity uses exactly what is left today', () => {
    expect(classifyExpense(5, { categoryId: 'groceries', remainingBefore: 5 })).toBe('concerned');
  });

  it('is happy for an excluded expense of 500', () => {
    expect(classifyExpense(500, { excluded: true })).toBe('happy');
  });

  it('is happy for a backdated expense of 500', () => {
    expect(classifyExpense(500, { localDate: '2027-04-09' })).toBe('happy');
  });

  it('celebrates income', () => {
    expect(classifyExpense(500, { type: 'income' })).toBe('celebrate');
  });
});

it.each(['noBudget', 'noIncome'])('is happy for any expense when the status is %s', (kind) => {
  const entry = { type: 'expense', amount: createAmount(900), categoryId: 'fun', localDate: TODAY, excluded: false };

  expect(classifyMood(entry, { kind }, TODAY)).toBe('happy');
});

it('celebrates a message that holds both income and a large expense', () => {
  expect(selectDominantMood(['happy', 'concerned', 'celebrate'])).toBe('celebrate');
});
