export default {
  modes: {
    auto: { title: 'Automatic', description: 'Your income, spread over the month' },
    customCap: { title: 'Daily cap', description: 'You pick an amount for each day' },
    savingsGoal: { title: 'Savings goal', description: 'Save first, spend what remains' },
  },
  fields: {
    dailyCap: 'Each day',
    monthlyIncome: 'Expected monthly income',
    savingsGoalMonthly: 'Save each month',
    openingSpendAmount: 'Spent so far this month',
    spendablePct: 'Spendable share of income',
  },
  hints: {
    monthlyIncome: 'Optional. It gives you an allowance before payday.',
    openingSpendAmount: 'What you spent before {{date}}. Leave it empty and I’ll assume you were on plan.',
    spendablePct: 'The rest is saved. Applies to new income only.',
    spendablePctDisabled: 'Off with a savings goal, so nothing is saved twice.',
  },
  errors: {
    invalidPercent: 'Enter a whole number from 0 to 100.',
    goalExceedsIncome: 'That leaves nothing to spend. Set a goal below your income.',
  },
  preview: {
    incomplete: 'Give me an amount and I’ll work out your daily allowance.',
    invalid: 'Something here doesn’t add up yet. Fix it and I’ll work out your allowance.',
    noIncome: 'Income not steady? Leave it empty and I’ll budget from whatever you log.',
    active: 'That’s {{monthBudget}} this month and {{allowance}} today. Leftovers roll over.',
    overBudget: 'That’s {{monthBudget}} this month, and you’ve already spent more.',
  },
};
