import { combineAffixes, type TermTable } from '../termTable';

const WEEKDAYS = [
  'الاحد, الحد',
  'الاثنين, الاتنين, التنين, الثنين',
  'الثلاثاء, الثلاثا, التلات, التلاتا, الثلاث, الثلوث, التلاتاء',
  'الاربعاء, الاربعا, الاربع, الربوع, لاربع',
  'الخميس',
  'الجمعة',
  'السبت',
];
const MONTHS = [
  'يناير, كانون الثاني, كانون التاني, جانفي',
  'فبراير, شباط, فيفري',
  'مارس, اذار',
  'ابريل, نيسان, افريل',
  'مايو, ايار',
  'يونيو, يونية, حزيران, جوان',
  'يوليو, يولية, تموز, يوليوز, جويلية',
  'اغسطس, اب, غشت',
  'سبتمبر, ايلول, شتنبر',
  'اكتوبر, تشرين الاول',
  'نوفمبر, تشرين الثاني, نونبر',
  'ديسمبر, كانون الاول, دجنبر',
];

const PREVIOUS = `الماضي, الماضية, اللي فات, اللي فاتت, الي فات, لي فات, لي فاتت, الفايت, الفائت, الفايتة, الفات, اللي راح,
  اللي راحت, الي راح, الراح, اللي طاف, اللي مضى, السابق, المنصرم`;
const NEXT = `الجاي, الجاية, القادم, القادمة, المقبل, المقبلة, الياي, الياية, اللي جاي, الماجي`;

function addModifiers(nouns: readonly string[], modifiers: string): string {
  return combineAffixes(
    nouns.map((noun) => `${noun} `),
    modifiers.split(',')
  ).join(', ');
}

function addDayPrefix(terms: string): string {
  return terms
    .split(', ')
    .flatMap((term) => [term, `يوم ${term}`, `نهار ${term}`, `ليلة ${term}`])
    .join(', ');
}

export const ARABIC_TIME: TermTable = [
  ...WEEKDAYS.map((terms, weekday) => ({ terms: addDayPrefix(terms), weekday })),
  ...MONTHS.map((terms, index) => ({ terms, month: index + 1 })),
  {
    dayOffset: 0,
    period: 'today',
    terms: `اليوم, النهارده, النهاردا, انهارده, انهاردا, نهارده, هاليوم, اليومة, الليلة, elnaharda, ennaharda`,
  },
  {
    dayOffset: -1,
    period: 'yesterday',
    terms: `امس, الامس, بالامس, امبارح, مبارح, البارح, البارحة, امبارحة, مبيرح, لبارح, يوم امس, ليلة امس,
      الليلة الماضية, ليلة البارحة, embare7, embareh, mbare7, mbareh, ams`,
  },
  {
    dayOffset: -2,
    terms: `اول امس, اول امبارح, اول مبارح, اول البارح, اول البارحة, قبل امس, قبل البارح, قبل البارحة, قبل امبارح,
      قبل مبارح, اول من امس, امس الاول, اولت امبارح, اولة امبارح, اول لبارح`,
  },
  {
    roles: ['hijriMonth'],
    terms: `محرم, صفر, ربيع الاول, ربيع اول, ربيع الثاني, ربيع ثاني, ربيع الاخر, جمادى, جمادى الاولى, جمادى الثانية,
      جمادى الاخرة, رجب, شعبان, رمضان, شوال, ذو القعدة, ذي القعدة, ذو الحجة, ذي الحجة`,
  },
  // These names contain a month and are not dates.
  { category: 'dining', terms: `7 اب, سفن اب` },
  { category: 'transport', evidence: 'hint', terms: `العاشر من رمضان` },
  { dayOfMonth: 1, terms: `اول الشهر, بداية الشهر, اول يوم في الشهر` },
  { month: 1, dayOfMonth: 1, terms: `اول يناير, اول السنة, يوم راس السنة` },
  { month: 12, dayOfMonth: 31, terms: `ليلة راس السنة` },
  { roles: ['dayPart'], typicalHour: 5, terms: `الفجر, فجرا` },
  { roles: ['dayPart'], typicalHour: 9, terms: `الصبح, الصباح, صباحا, صباح, الصبحية, بكير, بدري` },
  { roles: ['dayPart'], typicalHour: 13, terms: `الظهر, الضهر, ظهرا, ظهر` },
  { roles: ['dayPart'], typicalHour: 16, terms: `العصر, عصرا, عصر, بعد الظهر, بعد الضهر` },
  { roles: ['dayPart'], typicalHour: 19, terms: `المغرب, المساء, المسا, مساء, العشية` },
  { roles: ['dayPart'], typicalHour: 21, terms: `الليل, بالليل, بليل, ليلا, الليلة, ليلة امس, الليلة الماضية` },
  { typicalHour: 8, terms: `فطور, فطار, ريوق, ترويقة, فطرت` },
  { typicalHour: 14, terms: `غداء, غدا, تغديت, اتغديت` },
  { typicalHour: 21, terms: `عشاء, عشا, تعشيت, اتعشيت` },
  { roles: ['clockSuffix'], typicalHour: 6, terms: `ص` },
  { roles: ['clockSuffix'], typicalHour: 18, terms: `م` },
  { roles: ['hourMarker'], terms: `الساعة, الساعا` },
  { roles: ['dayMarker'], terms: `يوم, بتاريخ, تاريخ` },
  { durationMinutes: 1, terms: `دقيقة, دقايق, دقائق` },
  { durationMinutes: 60, terms: `ساعة, ساعات` },
  { durationMinutes: 120, terms: `ساعتين` },
  { durationMinutes: 1440, terms: `يوم, ايام, تيام, يوما` },
  { durationMinutes: 2880, terms: `يومين` },
  { durationMinutes: 10_080, terms: `اسبوع, اسابيع, جمعة, سيمانة` },
  { durationMinutes: 20_160, terms: `اسبوعين, جمعتين` },
  { roles: ['futurePrefix'], terms: `بعد, كمان` },
  { roles: ['agoPrefix'], terms: `قبل, منذ, من, هادي` },
  {
    roles: ['previous'],
    terms: PREVIOUS,
  },
  { roles: ['next'], terms: NEXT },
  { roles: ['future', 'tomorrow'], terms: `بكرة, بكرا, باكر, باجر, الغد, يوم غد, غدوة` },
  // It is also "lunch", so it dates no entry.
  { roles: ['tomorrow'], terms: `غدا` },
  {
    roles: ['future'],
    terms: `بعد بكرة, بعد بكرا, بعد باكر, بعد غد, بعد شهر, بعد شهرين, بعد العيد, الويكند الجاي,
      بعد الراتب, بعد المرتب, بعد القبض, بعد المعاش, بعد كم يوم, بعد كام يوم`,
  },
  { roles: ['future'], terms: addModifiers(['الاسبوع', 'السيمانة', 'الشهر', 'السنة', 'العام', 'الصيف'], NEXT) },
  { period: 'week', terms: `الاسبوع, السيمانة, هالاسبوع, هذا الاسبوع, الاسبوع ده` },
  { period: 'month', terms: `الشهر, هالشهر, هذا الشهر, الشهر ده` },
  {
    period: 'lastWeek',
    roles: ['vaguePast'],
    terms: addModifiers(['الاسبوع', 'السيمانة'], PREVIOUS),
  },
  {
    period: 'lastMonth',
    roles: ['vaguePast'],
    terms: addModifiers(['الشهر'], PREVIOUS),
  },
  {
    roles: ['vaguePast'],
    terms: `من كام يوم, من كم يوم, قبل كم يوم, قبل ايام, قبل فترة, من فترة, من زمان, قبل شهر, من شهر, قبل شهرين,
      من شهرين, السنة الماضية, السنة اللي فاتت, العام الماضي, يوم العيد, ليلة العيد, يوم الوقفة, يوم عرفة,
      الويكند اللي فات, الويكند الماضي`,
  },
];
