import { getCurrencyExponent } from './currency';

/** An integer number of thousandths of a major unit, in every currency: 4.50 is 4500. */
export type Amount = number;

export const AMOUNT_DECIMALS = 3;
const AMOUNT_SCALE = 10 ** AMOUNT_DECIMALS;
export const MAX_MAJOR_UNITS = 9_999_999_999;
export const MAX_AMOUNT: Amount = MAX_MAJOR_UNITS * AMOUNT_SCALE;

/** Converts through decimal text, because floating-point multiplication is inexact (4.35 * 100 !== 435). */
export function createAmount(majorUnits: number): Amount {
  const amount = Number(majorUnits.toFixed(AMOUNT_DECIMALS).replace('.', ''));
  if (!Number.isSafeInteger(amount)) throw new RangeError(`majorUnits=${majorUnits} is not a representable amount`);
  return amount;
}

export function toMajorUnits(amount: Amount): number {
  return amount / AMOUNT_SCALE;
}

/** Returns the smallest amount of the currency: 1000 for JPY, 10 for USD, 1 for KWD. */
export function getMinorUnit(currency: string): Amount {
  return 10 ** (AMOUNT_DECIMALS - getCurrencyExponent(currency));
}

/** Divides by a positive integer and rounds to the currency's exponent, with ties away from zero. */
export function divideAmount(amount: Amount, divisor: number, currency: string): Amount {
  const minorUnit = getMinorUnit(currency);
  const step = divisor * minorUnit;
  const remainder = Math.abs(amount) % step;
  const minorUnitCount = (Math.abs(amount) - remainder) / step + (remainder * 2 >= step ? 1 : 0);
  const magnitude = minorUnitCount * minorUnit;
  return amount < 0 ? 0 - magnitude : magnitude;
}

/** Rounds to the currency's exponent, with ties away from zero. */
export function roundAmount(amount: Amount, currency: string): Amount {
  return divideAmount(amount, 1, currency);
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Returns ungrouped, locale-independent text with the currency's decimals, such as "-1250.50". */
export function formatDecimal(amount: Amount, currency: string): string {
  return toMajorUnits(roundAmount(amount, currency)).toFixed(getCurrencyExponent(currency));
}

/** Like `formatDecimal`, without decimals that are all zero: "45" and "45.50". */
export function formatShortDecimal(amount: Amount, currency: string): string {
  return formatDecimal(amount, currency).replace(/\.0+$/, '');
}
