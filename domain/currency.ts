import { data as isoCurrencies } from 'currency-codes';
import { z } from 'zod';

/** Amounts are stored as thousandths, so units with four decimals (CLF, UYW) are not supported. */
const MAX_CURRENCY_EXPONENT = 3;

const EXPONENT_BY_CODE: ReadonlyMap<string, number> = new Map(
  isoCurrencies.filter(({ digits }) => digits <= MAX_CURRENCY_EXPONENT).map(({ code, digits }) => [code, digits])
);

export function isCurrencyCode(code: string): boolean {
  return EXPONENT_BY_CODE.has(code);
}

export const currencyCodeSchema = z.string().refine(isCurrencyCode, 'must be an ISO 4217 currency code');

/** Returns the ISO 4217 number of decimals: 0 for JPY, 2 for USD, 3 for KWD. */
export function getCurrencyExponent(currency: string): number {
  const exponent = EXPONENT_BY_CODE.get(currency);
  if (exponent === undefined) throw new RangeError(`currency=${currency} is not a supported ISO 4217 code`);
  return exponent;
}
