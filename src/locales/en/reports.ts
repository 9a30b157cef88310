export default {
  expenses: 'Expenses',
  income: 'Income',
  net: 'Net',
  saved: 'Saved automatically',
  excluded: 'Spent outside your budget',
  empty: {
    title: 'Nothing to chart in {{month}}',
    message: 'Log an expense or some income and I’ll show you where it went.',
  },
  categories: {
    title: 'Where it went',
    spent: 'spent',
    remainder_one: '{{count}} more',
    remainder_other: '{{count}} more',
    showFewer: 'Show fewer',
    belowOnePercent: '<1%',
    summary: 'Spending by category. Of {{total}}, the largest part is {{category}} at {{percentage}}.',
    none: 'Money came in and none went out. I’m impressed.',
  },
  daily: {
    title: 'Day by day',
    average: 'avg {{amount}}',
    budget: 'Budget: {{amount}} a day',
    summary: 'Daily spending. The average is {{average}}, and the highest day is {{date}} with {{highest}}.',
  },
  trend: {
    title: 'Six months',
    income: 'In',
    expense: 'Out',
    monthSummary: '{{month}}: {{income}} in, {{expense}} out.',
    summary: 'Income and expenses over six months. {{months}}',
  },
};
