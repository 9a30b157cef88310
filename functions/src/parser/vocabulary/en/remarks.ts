import type { TermTable } from '../termTable';

export const ENGLISH_REMARKS: TermTable = [
  // Hedges.
  {
    roles: ['hedge'],
    terms: `maybe, probably, prob, probs, prolly, perhaps, possibly, likely, hopefully, could, looks like,
      if only, i bet, ideally, at worst, worst case, at best, not sure, not sure yet`,
  },
  // Prices that are reported, compared or offered.
  {
    roles: ['remark'],
    terms: `heard, used to, used to be, used to cost, average, averages, avg, cheapest, cheaper, pricier, dearer,
      minimum, maximum, vs, versus, compared to, best offer, asking price, list price, sticker price, price tag,
      going rate, go for, goes for, runs, goes up, go up, went down, goes down, up by, down by, rises, rising, raising, doubled, selling, sells,
      for sale, listed, listing, advertised, pricing, bid`,
  },
  // What other people do, or what recurs.
  { roles: ['remark'], terms: `pays, spends, buys, earns, makes, gets, takes, renews, expires, recurring` },
  // Talk about earlier messages.
  { roles: ['nonPayment'], terms: `logged, you added, you recorded, you wrote, duplicate, duplicated` },
  // Opinions, which may or may not follow a purchase.
  { roles: ['remark'], terms: `too much, overpriced, no way, not worth it, craving, fancy a, my dream, long overdue` },
  // Estimates and appraisals of an offer.
  { roles: ['nonPayment'], terms: `can be, could be, may be, may cost, seems, sounds, sounds like` },
  // Refusals.
  {
    roles: ['nonPayment'],
    terms: `too expensive, too pricey, too steep, no thanks, hard pass, left it, left them, so i left, walked out,
      put them back, out of my budget, out of stock, sold out, can't afford, cant afford, couldn't afford,
      not going, didn't take it, didn't take them`,
  },
  // Wishes and allocations.
  {
    roles: ['nonPayment'],
    terms: `wishlist, wish list, in my cart, in the cart, in my basket, tempting, undecided, can't decide, cant decide,
      haven't decided, havent decided, budgeting, budgeted, allocate, allocated, earmarked, set aside, setting aside,
      putting aside`,
  },
  // Money that has yet to move.
  {
    roles: ['nonPayment'],
    terms: `overdue, outstanding, payable, arrears, deadline, coming up, on hold, still processing, awaiting,
      not now, not this month, another time, some day, postponed`,
  },
  { roles: ['hedge'], terms: `on its way, eventually, end of the month, end of month` },
  {
    roles: ['bound'],
    terms: `under, over, below, above, from, up to, at least, at most, less than, more than, as low as, as high as,
      as much as, short, behind, still, coming, keep, save, have, has`,
  },
  {
    roles: ['boundSuffix'],
    terms: `short, behind, to spare, or less, or more, and up, off, needed, coming, if, still to pay, left to pay`,
  },
  { roles: ['frequency'], terms: `daily, weekly, monthly, yearly, annually` },
  { roles: ['postponement'], terms: `later` },
  { roles: ['counterfactual'], terms: `would have, would've, could have, could've, should have` },
];
