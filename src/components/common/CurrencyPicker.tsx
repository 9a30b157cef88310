import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '../../../domain/text';
import { useFormatters } from '../../hooks/useFormatters';
import { getCurrencyName, getCurrencySymbol } from '../../locales/currencyLabels';
import { CURRENCY_NAMES } from '../../locales/currencyNames';
import { ListPicker, OptionList, type PickerOption } from '../ui/ListPicker';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'SAR', 'AED', 'EGP', 'KWD', 'QAR', 'BHD', 'OMR', 'JOD', 'MAD'];

interface CurrencyListProps {
  value: string;
  onSelect: (currency: string) => void;
}

interface CurrencyPickerProps extends CurrencyListProps {
  isVisible: boolean;
  onClose: () => void;
  onHidden?: () => void;
}

function listCurrencyOptions(firstCurrency: string, language: Language): PickerOption[] {
  const codes = new Set([firstCurrency, ...COMMON_CURRENCIES, ...Object.keys(CURRENCY_NAMES)]);
  return Array.from(codes, (code) => ({
    value: code,
    label: getCurrencyName(code, language),
    detail: code,
    keywords: LANGUAGES.map((other) => `${getCurrencyName(code, other)} ${getCurrencySymbol(code, other)}`).join(' '),
  }));
}

/** The list without a sheet. The initial value stays first, so that a selection does not reorder the rows. */
export function CurrencyList(listProps: CurrencyListProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const [initialValue] = useState(listProps.value);

  return (
    <OptionList
      {...listProps}
      options={listCurrencyOptions(initialValue, language)}
      searchPlaceholder={t('common.searchCurrencies')}
    />
  );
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
