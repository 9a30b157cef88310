export default {
  channelName: 'Reminders and alerts',
  reminder: { title: 'Spend anything today?', body: 'Tell Qirsh before you forget. One sentence is enough.' },
  stopSpending: {
    title: 'Stop spending for today',
    body: 'You’re {{amount}} over today’s allowance. I’ll spread it over the rest of the month.',
  },
  overBudget: { title: 'You’re over budget', body: 'This month’s spending is {{amount}} over your budget.' },
};
