import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createAmount } from '../../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { getCurrencyName } from '../../locales/currencyLabels';
import { formatAmount } from '../../locales/formatAmount';
import { CurrencyPicker } from '../common/CurrencyPicker';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ListRow } from '../ui/ListRow';

const EXAMPLE_AMOUNT = createAmount(100);

export function CurrencyRow(): ReactNode {
  const { t } = useTranslation();
  const { language, currency } = useFormatters();
  const updateSettings = useUpdateSettings();
  const [openModal, setOpenModal] = useState<'picker' | 'warning' | null>(null);
  // Both currencies are kept, so that the warning's text does not change while it closes.
  const [change, setChange] = useState({ from: currency, to: currency });

  function formatExample(exampleCurrency: string): string {
    return formatAmount(EXAMPLE_AMOUNT, { language, currency: exampleCurrency, trimZeros: true });
  }

  function openPicker(): void {
    setChange({ from: currency, to: currency });
    setOpenModal('picker');
  }

  function confirmChange(): void {
    setOpenModal(null);
    updateSettings.mutate({ currency: change.to });
  }

  return (
    <>
      <ListRow icon="cash-outline" title={t('common.currency')} value={currency} onPress={openPicker} />
      <CurrencyPicker
        isVisible={openModal === 'picker'}
        value={currency}
        onSelect={(selectedCurrency) => setChange({ from: currency, to: selectedCurrency })}
        onClose={() => setOpenModal(null)}
        onHidden={() => setOpenModal(change.to === currency ? null : 'warning')}
      />
      <ConfirmDialog
        isVisible={openModal === 'warning'}
        title={t('settings.currencyChange.title', { currency: getCurrencyName(change.to, language) })}
        message={t('settings.currencyChange.message', {
          before: formatExample(change.from),
          after: formatExample(change.to),
        })}
        confirmLabel={t('settings.currencyChange.confirm')}
        onConfirm={confirmChange}
        onCancel={() => setOpenModal(null)}
      />
    </>
  );
}
