export default {
  loggedWithShare: 'قسمتها في «{{group}}»، وحصتك {{share}}.',
  loggedWithoutShare: 'قسمت {{amount}} في «{{group}}» ولا شيء منها عليك. هذه أحلى الفواتير.',
  questions: {
    noGroup: 'لأقسم {{amount}} أحتاج إلى مجموعة، وليست لديك واحدة بعد. ننشئها الآن؟',
    whichGroup: 'في أي مجموعة أقسم {{amount}}؟',
    similarName: 'لا أجد {{name}} في «{{group}}». هل تقصد {{suggestion}}؟',
    newNames: 'لا أجد {{names}} في «{{group}}». أضيف من ينقص وأقسم {{amount}}؟',
    unknownExclusion: 'استثنيت {{name}}، ولا أجد هذا الاسم في «{{group}}». أقسم {{amount}} على أي حال؟',
  },
  choices: {
    createGroup: 'مجموعة جديدة',
    addMembers: 'أضف {{names}}',
    ignoreExclusion: 'اقسمها',
  },
  suggestedGroupName: 'الأصدقاء',
  cancelled: 'حاضر، لم أسجّل هذه القسمة.',
  refusals: {
    noParticipants: 'لم يبقَ في «{{group}}» من يشارك في المبلغ، فلم أسجّل شيئًا. قل لي من جديد على من أقسمه.',
    invalidName: 'لم أفهم الأسماء، فلم أسجّل شيئًا. جرّب: «لينا دفعت 45، بيني وبينها وبين سامي».',
    amountTooSmall: 'المبلغ أصغر من أن يُقسم، فلم أسجّل شيئًا.',
  },
  repayment: {
    offer: 'هذا يطابق تحويلًا لم يُسدَّد بعد. أسجّله مدفوعًا؟',
    otherAmount: 'هذا لا يطابق المستحق، فلم أغيّر شيئًا.',
    noTransfer: 'لا شيء مستحق بين {{names}}، فلم أغيّر شيئًا.',
    outdated: 'تغيّر هذا التحويل. افتح المجموعة لترى المستحق الآن.',
  },
  debts: {
    noGroups: 'لا أحد مدين لك… حتى الآن. جرّب: «دفعت 60 عشاء بيني وبين سامي».',
    none: 'لا لك ولا عليك. البحر هادئ.',
    noCredit: 'لا أحد مدين لك الآن.',
    toSelf: 'لك عند {{from}} {{amount}} في «{{group}}».',
    fromSelf: 'عليك دفع {{amount}} إلى {{to}} في «{{group}}».',
    betweenOthers: 'على {{from}} دفع {{amount}} إلى {{to}} في «{{group}}».',
  },
  card: {
    cancelled: 'لم تُسجَّل',
    removed: 'حُذفت هذه القسمة',
    groupDeleted: 'حُذفت هذه المجموعة',
    openGroup: 'افتح «{{group}}»',
    moreMembers: 'وغيرهم ({{remainingCount}})',
  },
};
