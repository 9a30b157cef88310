import type { TermTable } from '../termTable';

const CARDINALS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen
  seventeen eighteen nineteen`.split(/\s+/);
const ORDINALS =
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth
  fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const TENS = ['twenty', 'thirty', 'forty, fourty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety, ninty'];

export const ENGLISH_NUMBERS: TermTable = [
  ...CARDINALS.map((terms, value) => ({ terms, value })),
  ...TENS.map((terms, index) => ({ terms, value: (index + 2) * 10 })),
  ...ORDINALS.map((terms, index) => ({ terms, value: index + 1, roles: ['ordinal'] as const })),
  { value: 30, roles: ['ordinal'], terms: `thirtieth` },
  { value: 2, terms: `a couple, a couple of, couple, couple of` },
  { value: 100, roles: ['scale'], terms: `hundred` },
  { value: 1000, roles: ['scale'], terms: `thousand` },
  { value: 1000, roles: ['scale', 'needsCoefficient'], terms: `k, grand, thou` },
  { value: 100_000, roles: ['scale'], terms: `lakh, lakhs, lac` },
  { value: 1_000_000, roles: ['scale'], terms: `million` },
  { value: 1_000_000, roles: ['scale', 'needsCoefficient'], terms: `m, mil, mn` },
  { value: 10_000_000, roles: ['scale'], terms: `crore, crores` },
  { value: 1_000_000_000, roles: ['scale'], terms: `billion` },
  { value: 1_000_000_000_000, roles: ['scale'], terms: `trillion` },
  { fraction: 0.5, terms: `half, a half` },
  { fraction: 0.25, terms: `quarter, a quarter, quarter of, a quarter of` },
  { fraction: 0.75, terms: `three quarters, three quarters of` },
  { roles: ['ordinalSuffix'], terms: `st, nd, rd, th` },
  { roles: ['decimalPoint'], terms: `point, dot` },
  { roles: ['rangeMarker'], terms: `or, to, or maybe, minus, less, maybe, or was it` },
  { roles: ['percent'], terms: `percent, per cent, pct` },
  {
    roles: ['unit'],
    terms: `kg, kilo, kilogram, g, gram, lb, lbs, pounds of, pound of, oz, ounce, l, ltr, liter, litre, ml, gal,
      gallon, km, kms, kilometer, kilometre, mile, meter, metre, cm, inch, ft, feet, gb, tb, mb, gig, mg, kwh, watt,
      pack, pk, pc, pcs, piece, slice, bottle, can, box, bag, cup, carton, dozen, pair, item, scoop, load, stop, star,
      year, yr, month, mo, night, times, person, people, guest, adult, kids, session, round, hole, seat, page, degree,
      step, calorie, copies, sheets of, tin, jars of, tray, crate, sachet, packet, bunch, portion, amps,
      cylinder, units`,
  },
  {
    roles: ['label'],
    terms: `number, num, size, gate, terminal, platform, route, line, zone, level, floor, aisle, pump, unit, apt,
      exit, highway, season, episode, chapter, volume, vol, part, version, grade, age, aged, spf, ref, ending,
      ending in, ends in, ends with, ending with, account number, card number, phone number, my number, number is, id,
      otp, zip, ext, extension, seat, row, room, table, table for, reservation for, party of, order number,
      invoice number, turned, turning, week`,
  },
  {
    roles: ['modelName'],
    terms: `iphone, galaxy, pixel, ipad, playstation, ps, windows, fifa, fc, gta, series, jordan, redmi, oneplus,
      formula`,
  },
  {
    roles: ['collective'],
    terms: `groceries, shopping, food, sweets, chips, fries, noodles, veggies, toiletries,
      essentials, supplies, clothes, meds, nails, utilities, taxes, tips, savings, wages`,
  },
  { roles: ['collective'], category: 'dining', terms: `snacks, drinks` },
  { roles: ['collective'], category: 'groceries', terms: `vegetables` },
  { roles: ['venueType'], terms: `cafe, restaurant, bar` },
  { roles: ['numberedName'], terms: `bus, tram, train, flight, petrol, gas, fuel, unleaded, premium, order, invoice` },
  {
    roles: ['pricePrefix'],
    terms: `came to, total is, bill is, amount is, comes to, came out to, come to, totaled, totalled, cost, cost me,
      cost us, total, set me back, ran me, price, costs, priced`,
  },
  {
    roles: ['referencePrefix'],
    terms: `instead of, down from, reduced from, marked down from, originally, normally, usually, saved, saving, rrp,
      discount of, rather than, paid with, up from, used to be`,
  },
  { roles: ['referenceSuffix'], terms: `off, discount, coupon, voucher, change, note` },
  { roles: ['includedPrefix'], terms: `including, incl, includes, included, of which` },
  { roles: ['surcharge'], terms: `tip, tax, vat, shipping, delivery, delivery fee, service, service charge, fee` },
  { roles: ['addition'], terms: `plus` },
  { roles: ['total'], terms: `total, in total, altogether, all together, grand total, all in, overall` },
  { roles: ['each'], terms: `each, apiece, a piece, ea, a pop, per person, a head, per head, pp` },
  { roles: ['each'], terms: `per, twice` },
  { roles: ['pricedUnit'], terms: `night, gallon, liter, litre, kilo, ticket, bottle` },
  // These state no figure, so they hide their number words.
  { roles: ['stopword'], terms: `few hundred, several hundred, few thousand, several thousand` },
  { roles: ['times'], terms: `times` },
  {
    roles: ['correction'],
    terms: `i mean, i meant, no wait, wait no, make that, make it, scratch that, or rather, correction, no sorry,
      sorry no, i tell a lie, tell a lie, i lie, i lied`,
  },
  {
    roles: ['hesitation'],
    terms: `no, nope, wait, sorry, actually, oops, whoops, hang on, hold on, my bad, my mistake, wrong, mistake, typo`,
  },
  {
    roles: ['costly'],
    terms: `rent, mortgage, flight, hotel, airbnb, laptop, tv, iphone, ipad, sofa, couch, fridge, mattress, tuition,
      tires, tyres, mechanic, dentist, insurance, car payment, car repair, daycare`,
  },
  { roles: ['account'], terms: `card, credit card, debit card, account, acct, visa, mastercard, xx, xxxx` },
  { roles: ['ratePrefix'], terms: `at` },
];
