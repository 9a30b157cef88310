import type { TermTable } from '../termTable';

export const ENGLISH_CONVERSATION: TermTable = [
  {
    roles: ['split'],
    terms: `split, splitting, splits, spilt, divide, divided, divvy, divvy up, split a bill, went dutch, go dutch,
      share it, share the cost, shared equally, share equally`,
  },
  { roles: ['weakSplit'], terms: `shared, share, sharing, equally, evenly` },
  {
    roles: ['halves'],
    terms: `fifty fifty, half and half, halves, the two of us, us two, both of us, halfsies, in half, half each,
      down the middle`,
  },
  {
    roles: ['unequalShare'],
    terms: `unevenly, unequally, pays more, pays less, pays double, owes more, the rest is, two thirds, had more`,
  },
  { roles: ['self'], terms: `i, me, myself, i've, ive, mine` },
  { roles: ['payerPronoun'], terms: `he, she, him, her, himself, herself` },
  { roles: ['us'], terms: `us` },
  {
    roles: ['everyone'],
    terms: `everyone, everybody, every one, all, all of us, us all, the group, whole group, the gang, the guys,
      the others, the rest, everyone else, the house, the flat, everything, roommates, flatmates, housemates`,
  },
  { roles: ['amongMarker'], terms: `between, among, amongst, btw, btwn, b/w, across` },
  { roles: ['withMarker'], terms: `with, w/, w` },
  {
    roles: ['exceptMarker'],
    terms: `except, except for, excluding, exclude, but, but not, not, minus, without, apart from, other than,
      besides, leave out, leaving out, skip`,
  },
  {
    roles: ['absence'],
    terms: `wasn't there, was not there, didn't come, didn't eat, didn't go, didn't join, didn't have any,
      didn't drink, is out, was away, isn't included, not included, is excluded, doesn't pay, sat out`,
  },
  { roles: ['payVerb', 'payerPrefix'], terms: `paid by, covered by, paid for by, bought by` },
  { roles: ['headCount'], terms: `ways, way, of us, people` },
  {
    roles: ['repayment'],
    terms: `back, paid back, paid me back, pay me back, paying me back, pays me back, repaid, settled, settled up,
      squared up, returned, reimbursed, owed`,
  },
  { roles: ['transferVerb'], terms: `paid back, repaid` },
  {
    roles: ['undo'],
    terms: `undo, delete, remove, cancel, erase, revert, scratch that, never mind, nevermind, take that back,
      forget that, take it back, ignore that, scrap that`,
  },
  {
    roles: ['edit'],
    terms: `make that, make it, change, make the, update, edit, correct, fix that, fix it, should be,
      should have been, i meant, should've been, put it under, put that under, put it in, put that in, file it under,
      move it, move that, mark it, mark that, mark as, recategorize, categorize, switch it, exclude that, exclude it,
      include it, count it`,
  },
  { roles: ['workCost'], terms: `exclude that, exclude it` },
  { roles: ['determiner'], terms: `make the` },
  { roles: ['copula'], terms: `should be, should have been, should've been` },
  { roles: ['newEntry'], terms: `forgot, also, and also, forgot to log, forgot to add, forgot to mention` },
  { roles: ['backReference'], terms: `that was, it was, that one was, last one was, this was` },
  { roles: ['copula'], terms: `that was, it was, that is, that one was, last one was, this was` },
  {
    roles: ['remaining'],
    terms: `left, remaining, remain, remains, balance, bal, allowance, over budget, on track, how am i doing`,
  },
  {
    roles: ['affordability'],
    terms: `afford, can i spend, could i spend, can i buy, can i get, do i have enough, enough for, ok to spend,
      okay to spend, room for, can i still spend`,
  },
  {
    roles: ['budget', 'statement'],
    terms: `budget, limit, daily cap, spending cap, spending limit, savings goal, saving goal`,
  },
  { roles: ['budget', 'remaining'], terms: `my budget, daily budget, daily limit, daily allowance` },
  {
    roles: ['budgetChange'],
    terms: `set, reset, adjust, raise, increase, lower, reduce, decrease, create, make, change, update, edit`,
  },
  { roles: ['savings'], terms: `saved, savings, saving, put away` },
  { roles: ['savings', 'question'], terms: `did i save` },
  { roles: ['debt'], terms: `owe, owes, owed, owing, debts, who pays, settle up, balances` },
  {
    roles: ['appCommand'],
    terms: `search, find, list, export, show me, alert me, notify me, warn me`,
  },
  { roles: ['report'], terms: `show, show me, summary, report, breakdown, overview, stats` },
  {
    roles: ['greeting'],
    terms: `hi, hii, hello, hey, heya, hiya, yo, howdy, good morning, good afternoon, good evening, good night, sup,
      what's up, whats up, how are you, how's it going, salam, bye, goodbye`,
  },
  {
    roles: ['thanks'],
    terms: `thanks, thank you, thx, ty, cheers, appreciate it, thanks a lot, perfect, awesome, cool`,
  },
  {
    roles: ['help'],
    terms: `help, what can you do, how does this work, how do i, how does it work, who are you, what are you,
      what do you do, how to use, instructions`,
  },
  { roles: ['partOfAmount', 'stopword'], terms: `of it, of that` },
  { roles: ['selfObject'], terms: `paid me back, pay me back, paying me back, pays me back` },
  { roles: ['givenName'], terms: `will, bill, may, april, june, august, jan, ross, ola, bob, ginger, jordan` },
  { roles: ['presentReference'], terms: `it's, that's, that is, it is` },
];
