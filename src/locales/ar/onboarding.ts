export default {
  progress: 'الخطوة {{step}} من {{total}}',
  language: {
    title: 'أهلًا، أنا قرش',
    message: 'قل لي ماذا صرفت، وأقول لك كم بقي.',
    note: 'أيًّا كان اختيارك، أفهمك باللغتين.',
    examples: { en: '“Spent 20 on groceries”', ar: '«صرفت 20 على البقالة»' },
  },
  currency: { title: 'بأي عملة تصرف؟', searchAll: 'ابحث في كل العملات' },
  budget: { title: 'كيف أحسب المتاح لك يوميًا؟' },
  openingSpend: {
    title: 'كم صرفت هذا الشهر؟',
    message: 'يكفيني رقم تقريبي لما قبل اليوم. إن تركته فارغًا افترضت أنك التزمت بالخطة.',
  },
  spokenReplies: {
    title: 'هل أردّ بصوتي؟',
    message: 'أجيب عن رسائلك الصوتية بصوت مسموع، ويمكنك كتمي من المحادثة متى شئت.',
    toggle: 'الردود الصوتية',
  },
  finish: 'لنبدأ',
};
