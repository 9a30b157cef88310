import { combineAffixes, type TermTable } from '../termTable';

const UNITS = [
  'صفر',
  'واحد, واحدة, وحدة, احد, احدى',
  'اثنين, اثنان, اتنين, تنين, ثنين, اثنتين, اثنتان, ثنتين, تنتين, اثنا, اثني, اثنتا, اثنتي, جوج, زوج',
  'ثلاثة, ثلاث, تلاتة, تلات, تلت, ثلث, تلاثة',
  'اربعة, اربع, ربعة',
  'خمسة, خمس',
  'ستة, ست',
  'سبعة, سبع',
  'ثمانية, ثمان, ثماني, تمانية, تمنية, تمان, تماني, ثمنية',
  'تسعة, تسع, تسعود',
  'عشرة, عشر',
];
/** The stems of 11 to 19, which take each of `TEEN_ENDINGS`. */
const TEEN_STEMS = [
  'حد احد اهد',
  'اتن اثن اطن ثن تن طن',
  'تلت تلات ثلط ثلاط تلط ثلث ثلاثط ثلت تلاط ثلاثت',
  'اربعت اربعط ربعط اربعتط',
  'خمست خمسط خمصط',
  'ست سط ستط صط',
  'سبعت سبعط',
  'تمنت تمانت ثمنط ثمانط تمنط ثمنت تمانط ثمانت',
  'تسعت تسعط',
];
const TEEN_ENDINGS = ['اشر', 'اش', 'عش', 'عشر', 'اعش'];
/** The stems of 20 to 90, which take "ين" and "ون". */
const TENS_STEMS = ['عشر', 'ثلاث تلات', 'اربع ربع', 'خمس', 'ست', 'سبع', 'ثمان تمان', 'تسع'];
/** The stems of 300 to 900, which take each of `HUNDRED_ENDINGS`. */
const HUNDREDS_STEMS = ['ثلاث تلت تلات ثلث', 'اربع ربع', 'خمس', 'ست', 'سبع', 'ثمان تمن تمان ثمن ثماني', 'تسع'];
const HUNDRED_ENDINGS = ['مية', 'مائة', 'مئة', 'ميت', 'مئه', 'مياه'];
/** The stems of 3,000 to 10,000, when they are written as one word with "الاف". */
const THOUSANDS_STEMS = ['تلات تلت ثلاث', 'اربع', 'خمس', 'ست س', 'سبع', 'تمن تمان', 'تسع', 'عشر'];
/** "the three of us" to "the six of us". */
const HEAD_COUNTS = ['الثلاثة, التلاتة, ثلاثتنا', 'الاربعة, اربعتنا', 'الخمسة, خمستنا', 'الستة'];
const ORDINALS = 'الاول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر'.split(' ');

function combineStems(stems: string, endings: readonly string[]): string {
  return combineAffixes(stems.split(' '), endings).join(', ');
}

function addArticle(terms: string): string {
  return terms.replace(/(^|, )/g, '$1ال');
}

export const ARABIC_NUMBERS: TermTable = [
  ...UNITS.map((terms, value) => ({ terms, value })),
  ...TEEN_STEMS.map((stems, index) => ({ terms: combineStems(stems, TEEN_ENDINGS), value: index + 11 })),
  ...TENS_STEMS.map((stems, index) => ({ terms: combineStems(stems, ['ين', 'ون']), value: (index + 2) * 10 })),
  ...TENS_STEMS.map((stems, index) => ({ terms: addArticle(combineStems(stems, ['ين'])), value: (index + 2) * 10 })),
  ...HEAD_COUNTS.map((terms, index) => ({ terms, value: index + 3, roles: ['headCount'] as const })),
  ...HUNDREDS_STEMS.map((stems, index) => ({ terms: combineStems(stems, HUNDRED_ENDINGS), value: (index + 3) * 100 })),
  ...THOUSANDS_STEMS.map((stems, index) => ({
    terms: combineStems(stems, ['تلاف', 'تالاف', 'الاف']),
    value: (index + 3) * 1000,
  })),
  ...ORDINALS.map((term, index) => ({ terms: `${term}, ${term}ة`, value: index + 1, roles: ['ordinal'] as const })),
  { value: 11, roles: ['ordinal'], terms: `الحادي عشر, الحادية عشرة, الحادية عشر` },
  { value: 12, roles: ['ordinal'], terms: `الثاني عشر, الثانية عشرة, الثانية عشر` },
  { value: 100, roles: ['scale'], terms: `مية, مائة, مئة, ميت, امية, مايه` },
  { value: 200, terms: `ميتين, الميتين, مئتين, مائتين, مئتان, مائتان, مئتا, مائتا, مئتي, مائتي, متين, ميتن, ماتين` },
  { value: 1000, roles: ['scale'], terms: `الف, الفا, الاف, تلاف, تالاف` },
  { value: 2000, terms: `الفين, الفان, الفي` },
  { value: 1_000_000, roles: ['scale'], terms: `مليون, ملايين, مليونا` },
  { value: 2_000_000, terms: `مليونين, مليونان, مليوني` },
  { roles: ['dualConstruct'], terms: `الفا, مليونا` },
  { value: 1_000_000_000, roles: ['scale'], terms: `مليار, مليارات` },
  { fraction: 0.5, terms: `نص, نصف, النصف` },
  { fraction: 0.25, terms: `ربع, الربع` },
  { fraction: 0.75, terms: `ثلاث ارباع, ثلاثة ارباع, تلات ارباع, تلت ارباع, تلاتربع` },
  { roles: ['decimalPoint'], terms: `فاصلة, فاصل, نقطة, بوينت` },
  { roles: ['minus'], terms: `الا` },
  { roles: ['rangeMarker'], terms: `او, ولا, الى, ل, لين, او يمكن, ناقص, يمكن` },
  { roles: ['percent'], terms: `بالمية, بالمئة, بالمائة, في المية, في المئة, في المائة` },
  {
    roles: ['unit'],
    terms: `كيلو, كيلوات, كجم, كغ, كغم, جرام, غرام, لتر, ليتر, مل, متر, امتار, سم, بوصة, انش, جيجا, قيقا, غيغا, ميجا,
      حبة, حبات, قطعة, قطع, علبة, علب, كرتون, كرتونة, كراتين, كيس, اكياس, ربطة, ربطات, باكيت, زجاجة, ازايز, قناني,
      اكواب, كاسات, درزن, دستة, اشخاص, شخص, انفار, نفر, افراد, اشهر, شهور, سنة, سنين, سنوات, ليالي, ليال, مرات, حصص,
      جلسات, نجوم, خطوة, خطوات, سعرة, درجة, كيلومتر, امبير, امبيرات, ارغفة, اسطوانات, جالون, صحون, ورقات, اوراق, نسخ,
      طبقات, باكيتات, شدات, رؤوس`,
  },
  {
    roles: ['label'],
    terms: `رقم, نمرة, رقمي, رقمها, رقمه, اخرها, تنتهي ب, كود, رمز, الرمز, الكود, مقاس, قياس, موديل, خط, بوابة, الدور,
      الطابق, صف, عيار, شهر, شارع, عدد, غرفة, اوكتان`,
  },
  {
    roles: ['modelName'],
    terms: `ايفون, جالكسي, جلاكسي, ايباد, بلايستيشن, بلاي ستيشن, فيفا, ريدمي, نوت, اوميغا, اوميجا`,
  },
  {
    roles: ['plural'],
    terms: `فواتير, اقساط, تذاكر, قمصان, ثياب, بناطيل, فساتين, احذية, شنط, كتب, هدايا, دروس, مشاوير, عصاير, اولاد, ولاد,
      عيال`,
  },
  {
    roles: ['collective'],
    terms: `مقاضي, اغراض, مشتريات, تسوق, اكل, خضار, خضروات, حلويات, مكسرات, معجنات, بهارات, منظفات, ملابس, مواصلات,
      اتصالات`,
  },
  { roles: ['collective'], category: 'dining', terms: `مشروبات` },
  { roles: ['venueType'], terms: `كافيه, مطعم, مقهى` },
  { roles: ['numberedName'], terms: `بنزين, بانزين, بترول, وقود, باص, اتوبيس, حافلة, رحلة, شقة, طلب, سوني` },
  {
    roles: ['pricePrefix'],
    terms: `ب, بسعر, سعره, سعرها, بمبلغ, بقيمة, بثمن, بحوالي, الحساب, كلف, كلفني, كلفتني, كلفنا, كلفت, طلع, طلعت,
      طلعوا, المجموع, الاجمالي, b, bi, be`,
  },
  {
    roles: ['referencePrefix'],
    terms: `بدل, بدلا من, بدال, عوض, وفرت, خصم, تخفيض, كان سعره, كان سعرها, الباقي, الباقى`,
  },
  { roles: ['referenceSuffix'], terms: `خصم, تخفيض` },
  { roles: ['includedPrefix'], terms: `شامل, شاملة, بما فيها, من ضمنها` },
  { roles: ['surcharge'], terms: `بقشيش, بخشيش, تبس, اكرامية, ضريبة, توصيل, شحن, خدمة` },
  { roles: ['addition'], terms: `زائد, زايد, وفوقها, وفوقهم` },
  { roles: ['total'], terms: `المجموع, مجموع, الاجمالي, اجمالي, كلهم, كله, التوتال` },
  {
    roles: ['each'],
    terms: `كل واحد, كل واحدة, كل وحدة, كل حبة, كل تذكرة, كل قطعة, الواحد, الواحدة, الوحدة, الحبة, القطعة, للواحد,
      للواحدة, للوحدة, للحبة, للقطعة, للشخص, للفرد, للنفر, لكل واحد, لكل واحدة, لكل وحدة, لكل منها, لكل منهما,
      مرتين`,
  },
  { roles: ['rate'], terms: `لكل, الكيلو, للكيلو, اللتر, للتر, لليلة, العلبة, للعلبة, المتر, للمتر` },
  { roles: ['times'], terms: `ضرب` },
  {
    roles: ['correction'],
    terms: `قصدي, اقصد, بقصد, لا استنى, لا لا, بل, لا لحظة, غلطت, تصحيح, بالاحرى, الصح, الصحيح`,
  },
  { roles: ['hesitation'], terms: `لا, لاء, لأ, استنى, لحظة, عفوا, العفو, اسف, اسفة, سوري, معلش, غلط, ثواني, اصبر` },
  { roles: ['account', 'stopword'], terms: `بطاقة, البطاقة, بطاقتك, حسابك, مدى, المنتهية, المنتهي` },
];
