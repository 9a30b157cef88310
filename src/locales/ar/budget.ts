export default {
  modes: {
    auto: { title: 'تلقائي', description: 'دخلك موزّعًا على أيام الشهر' },
    customCap: { title: 'حد يومي', description: 'تحدد بنفسك مبلغ كل يوم' },
    savingsGoal: { title: 'هدف ادخار', description: 'ادّخر أولًا واصرف الباقي' },
  },
  fields: {
    dailyCap: 'كل يوم',
    monthlyIncome: 'الدخل الشهري المتوقع',
    savingsGoalMonthly: 'الادخار كل شهر',
    openingSpendAmount: 'ما صرفته هذا الشهر حتى الآن',
    spendablePct: 'نسبة الصرف من الدخل',
  },
  hints: {
    monthlyIncome: 'اختياري. به أحسب المتاح لك كل يوم قبل نزول الراتب.',
    openingSpendAmount: 'ما صرفته قبل {{date}}. إن تركته فارغًا افترضت أنك التزمت بالخطة.',
    spendablePct: 'الباقي يُحسب ادخارًا. يسري التغيير على الدخل الجديد.',
    spendablePctDisabled: 'معطّلة مع هدف الادخار حتى لا تدّخر مرتين.',
  },
  errors: {
    invalidPercent: 'أدخل عددًا صحيحًا من 0 إلى 100.',
    goalExceedsIncome: 'هكذا لن يبقى لك ما تصرفه. اختر هدفًا أقل من دخلك.',
  },
  preview: {
    incomplete: 'أعطني المبلغ وأنا أحسب المتاح لك كل يوم.',
    invalid: 'أحد الأرقام غير صحيح. عدّله وأنا أحسب المتاح لك.',
    noIncome: 'دخلك غير ثابت؟ اتركه فارغًا وسأبني ميزانيتك على ما تسجّله.',
    active: 'يعني {{monthBudget}} لهذا الشهر و{{allowance}} لليوم. وما لا تصرفه يبقى لك.',
    overBudget: 'يعني {{monthBudget}} لهذا الشهر، وقد صرفت أكثر من ذلك.',
  },
};
