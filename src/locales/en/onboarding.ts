export default {
  progress: 'Step {{step}} of {{total}}',
  language: {
    title: 'Hi, I’m Qirsh',
    message: 'Tell me what you spend and I’ll tell you what’s left.',
    note: 'Whichever you pick, I understand both.',
    examples: { en: '“Spent 20 on groceries”', ar: '«صرفت 20 على البقالة»' },
  },
  currency: { title: 'Which currency do you spend in?', searchAll: 'Search all currencies' },
  budget: { title: 'How should I work out your daily allowance?' },
  openingSpend: {
    title: 'Spent so far this month?',
    message: 'A rough total before today is enough. Leave it empty and I’ll assume you were on plan.',
  },
  spokenReplies: {
    title: 'Shall I talk back?',
    message: 'I can answer your voice notes out loud. Mute me any time from the chat.',
    toggle: 'Spoken replies',
  },
  finish: 'Let’s go',
};
