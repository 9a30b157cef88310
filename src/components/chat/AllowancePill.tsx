import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BudgetLevel } from '../../../domain/budget';
import { createAmount } from '../../../domain/money';
import { removeInvisibleCharacters } from '../../../domain/text';
import { useBudgetStatus } from '../../hooks/useBudgetStatus';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Badge } from '../ui/Badge';
import { Pressable } from '../ui/Pressable';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';

const TONE_BY_LEVEL: Record<BudgetLevel, Tone> = {
  green: 'positive',
  amber: 'warning',
  stopSpending: 'negative',
  overBudget: 'negative',
};
/** Larger amounts do not fit the header of a 320 pt screen in full. */
const MIN_COMPACT_AMOUNT = createAmount(10_000);
/** On a narrow screen, a medium badge with a longer label truncates the header's status. */
const MAX_MEDIUM_LABEL_LENGTH = 12;

export function AllowancePill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const { isNarrow } = useWindowSizeClass();
  const fontScaleLimit = useChromeFontScaleLimit();
  const { data: status, isError } = useBudgetStatus();
  if (isError || status?.kind !== 'active') return null;

  const magnitude = Math.abs(status.remainingToday);
  const amount = formatAmount(magnitude, {
    symbol: 'short',
    trimZeros: true,
    compact: magnitude >= MIN_COMPACT_AMOUNT,
  });
  const todayLabel = t(status.remainingToday < 0 ? 'chat.allowance.overspent' : 'chat.allowance.remaining', { amount });
  const label = status.level === 'overBudget' ? t('chat.allowance.overBudget') : todayLabel;
  const isSmall = isNarrow && removeInvisibleCharacters(label).length > MAX_MEDIUM_LABEL_LENGTH;

  return (
    <Pressable
      accessibilityLabel={label}
      accessibilityHint={t('chat.allowance.hint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Home' })}
      style={styles.target}
    >
      <Badge
        label={label}
        tone={TONE_BY_LEVEL[status.level]}
        size={isSmall ? 'small' : 'medium'}
        maxFontSizeMultiplier={fontScaleLimit}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
