import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addMonths, type Month } from '../../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Pressable } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useChromeFontScaleLimit } from '../ui/useChromeFontScaleLimit';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  month: Month;
  onChange: (month: Month) => void;
}

function MonthGrid({ month, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const styles = useStyles();
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonths(`${year}-01`, index));

  return (
    <>
      <View style={styles.yearRow}>
        <IconButton icon="chevron-back" label={t('common.previousYear')} onPress={() => setYear(year - 1)} />
        <Text variant="section">{year}</Text>
        <IconButton icon="chevron-forward" label={t('common.nextYear')} onPress={() => setYear(year + 1)} />
      </View>
      <View style={styles.grid}>
        {months.map((option) => (
          <Button
            key={option}
            label={formatMonth(option, 'shortName')}
            accessibilityLabel={formatMonth(option)}
            variant={option === month ? 'primary' : 'neutral'}
            size="small"
            onPress={() => onChange(option)}
            style={styles.cell}
          />
        ))}
      </View>
    </>
  );
}

/** Steps one month with its arrows; its label opens a grid of months. */
export function MonthPicker({ month, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const styles = useStyles();
  const fontScaleLimit = useChromeFontScaleLimit();
  const [isGridVisible, setIsGridVisible] = useState(false);

  return (
    <View style={styles.pill}>
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        variant="textNeutral"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Pressable
        accessibilityLabel={formatMonth(month)}
        accessibilityHint={t('common.chooseMonth')}
        onPress={() => setIsGridVisible(true)}
        style={styles.label}
      >
        <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={fontScaleLimit}>
          {formatMonth(month, 'shortNameAndYear')}
        </Text>
      </Pressable>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        variant="textNeutral"
        onPress={() => onChange(addMonths(month, 1))}
      />
      <Sheet isVisible={isGridVisible} title={t('common.chooseMonth')} onClose={() => setIsGridVisible(false)}>
        <MonthGrid
          month={month}
          onChange={(selectedMonth) => {
            onChange(selectedMonth);
            setIsGridVisible(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { minWidth: 60, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginHorizontal: -6 },
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexBasis: '30%', flexGrow: 1 },
}));
