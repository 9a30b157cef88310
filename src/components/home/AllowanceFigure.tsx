import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActiveBudgetStatus } from '../../../domain/budget';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';
import { HeroAmount } from '../common/HeroAmount';
import { Icon } from '../ui/Icon';
import { Mascot } from '../ui/Mascot';
import { Pressable } from '../ui/Pressable';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { useWindowSizeClass } from '../ui/useWindowSizeClass';
import { createAllowanceView, LEVEL_COLORS } from './allowanceView';

interface AllowanceFigureProps {
  status: ActiveBudgetStatus;
  onPress: () => void;
}

export function AllowanceFigure({ status, onPress }: AllowanceFigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const view = createAllowanceView(status, t, formatAmount);
  const { isNarrow } = useWindowSizeClass();
  const color = LEVEL_COLORS[status.level];
  const isExceeded = color === 'negative';

  const headline = (
    <View style={styles.headlineRow}>
      <Text
        variant={isExceeded ? 'label' : 'caption'}
        color={isExceeded ? 'negative' : 'textSecondary'}
        style={styles.headline}
      >
        {view.headline}
      </Text>
      {view.qualifier ? (
        <Text variant="caption" color="textSecondary">
          {view.qualifier}
        </Text>
      ) : null}
      <Icon name="information-circle-outline" size={15} color="textSecondary" />
    </View>
  );

  return (
    <Pressable
      accessibilityLabel={[view.headline, formatAmount(view.amount), view.caption, view.monthCaption].join(', ')}
      accessibilityHint={t('home.allowance.hint')}
      hitSlop={SPACING.gutter}
      onPress={onPress}
      style={styles.content}
    >
      <View>
        {isNarrow && headline}
        <View style={styles.figureRow}>
          <View style={styles.figure}>
            {!isNarrow && headline}
            <HeroAmount amount={view.amount} color={isExceeded ? 'negative' : 'text'} />
          </View>
          <Mascot mood={view.mood} size={isNarrow ? 54 : 66} isAnimated />
        </View>
      </View>
      <ProgressBar progress={view.progress} color={color} label={t('home.allowance.bar')} />
      <View style={styles.captions}>
        <Text variant="caption" color="textSecondary">
          {view.caption}
        </Text>
        <Text variant="caption" weight="medium">
          {view.monthCaption}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, marginVertical: -2 },
  figureRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginBottom: -SPACING.xs },
  figure: { flex: 1 },
  headlineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  headline: { flexShrink: 1 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
