import type { TermTable } from '../termTable';

export const ENGLISH_REMARKS: TermTable = [
  // Hedges.
  {
    roles: ['remark'],
    terms: `maybe, probably, prob, probs, prolly, perhaps, possibly, likely, hopefully, could, can be, may be, may cost,
      seems, looks like, sounds, sounds like, if only, i bet, ideally, at worst, worst case, at best, not sure`,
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
  { roles: ['remark'], terms: `logged, you added, you recorded, you wrote, duplicate, duplicated` },
  // Opinions that leave open whether it was bought.
  {
    roles: ['remark'],
    terms: `too expensive, too pricey, too much, too steep, overpriced, no way, no thanks, hard pass, not worth it,
      left it, left them, so i left, walked out, put them back, out of my budget, out of stock, sold out`,
  },
  // Wishes and allocations.
  {
    roles: ['remark'],
    terms: `wishlist, wish list, in my cart, in the cart, in my basket, craving, tempting, fancy a, my dream, undecided, budgeting, budgeted, allocate,
      allocated, earmarked, set aside, setting aside, putting aside`,
  },
  // Money that has yet to move.
  {
    roles: ['remark'],
    terms: `overdue, outstanding, payable, arrears, deadline, coming up, on its way, on hold,
      still processing, awaiting, not now, not this month, another time, some day, eventually,
      postponed, end of the month, end of month`,
  },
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
  { roles: ['contrast'], terms: `but, although` },
  { roles: ['postponement'], terms: `later` },
];
