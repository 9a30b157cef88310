import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '../../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { getCurrencyName, getCurrencySymbol } from '../../locales/currencyLabels';
import { CURRENCY_NAMES } from '../../locales/currencyNames';
import { ListPicker, type PickerOption } from '../ui/ListPicker';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'SAR', 'AED', 'EGP', 'KWD', 'QAR', 'BHD', 'OMR', 'JOD', 'MAD'];

interface CurrencyPickerProps {
  value: string;
  onSelect: (currency: string) => void;
  isVisible: boolean;
  onClose: () => void;
  onHidden?: () => void;
}

/** Returns `firstCurrency`, then the common currencies, then the rest by code. */
export function listCurrencyOptions(firstCurrency: string, language: Language): PickerOption[] {
  const codes = new Set([firstCurrency, ...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]);
  return Array.from(codes, (code) => ({
    value: code,
    label: getCurrencyName(code, language),
    detail: code,
    keywords: LANGUAGES.map((other) => `${getCurrencyName(code, other)} ${getCurrencySymbol(code, other)}`).join(' '),
  }));
}

export function CurrencyPicker(pickerProps: CurrencyPickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();

  return (
    <ListPicker
      {...pickerProps}
      title={t('common.currency')}
      options={listCurrencyOptions(pickerProps.value, language)}
      searchPlaceholder={t('common.searchCurrencies')}
    />
  );
}
