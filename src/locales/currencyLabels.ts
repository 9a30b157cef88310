import type { Language } from '../../domain/text';
import { CURRENCY_NAMES } from './currencyNames';

const INTERNATIONAL_SYMBOLS: Readonly<Record<string, string>> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  CNY: 'CN¥',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NGN: '₦',
  NZD: 'NZ$',
  PHP: '₱',
  TRY: '₺',
  USD: '$',
  VND: '₫',
};

const ARABIC_SYMBOLS: Readonly<Record<string, string>> = {
  AED: 'د.إ',
  BHD: 'د.ب',
  DJF: 'ف.ج',
  DZD: 'د.ج',
  EGP: 'ج.م',
  IQD: 'د.ع',
  JOD: 'د.أ',
  KMF: 'ف.ق',
  KWD: 'د.ك',
  LBP: 'ل.ل',
  LYD: 'د.ل',
  MAD: 'د.م',
  MRU: 'أ.م',
  OMR: 'ر.ع',
  QAR: 'ر.ق',
  SAR: 'ر.س',
  SDG: 'ج.س',
  SOS: 'ش.ص',
  SYP: 'ل.س',
  TND: 'د.ت',
  YER: 'ر.ي',
};

/** Returns the ISO code for a currency without a widely recognized symbol. */
export function getCurrencySymbol(currency: string, language: Language): string {
  return (language === 'ar' ? ARABIC_SYMBOLS[currency] : undefined) ?? INTERNATIONAL_SYMBOLS[currency] ?? currency;
}

export function getCurrencyName(currency: string, language: Language): string {
  return CURRENCY_NAMES[currency]?.[language] ?? currency;
}
