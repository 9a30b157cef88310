import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SplitExpense } from '../../../domain/group';
import type { GroupOverview } from '../../../domain/groupOverview';
import { useCategories } from '../../hooks/useCategories';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { RADII, SPACING } from '../../theme/tokens';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { GradientOverlap } from '../ui/GradientHeader';
import { LIST_ROW_INSET } from '../ui/ListRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BalanceList } from './BalanceList';
import { GroupActions } from './GroupActions';
import { GroupBalanceCard } from './GroupBalanceCard';
import { MemberList } from './MemberList';
import { SplitExpenseRow } from './SplitExpenseRow';
import { TransferList } from './TransferList';

const TABS = ['balances', 'expenses', 'members'] as const;
type GroupTab = (typeof TABS)[number];

function selectInitialTab({ members, expenses }: GroupOverview): GroupTab {
  if (expenses.length > 0) return 'balances';
  return members.length > 1 ? 'expenses' : 'members';
}

interface GroupContentProps {
  group: GroupOverview;
  onOpenExpense: (expense: SplitExpense) => void;
  onDeleted: () => void;
}

/** One virtualized list. Its items are the expenses, and everything else is its header and footer. */
export function GroupContent({ group, onOpenExpense, onDeleted }: GroupContentProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const styles = useStyles();
  const { data: categories } = useCategories();
  const [tab, setTab] = useState(selectInitialTab(group));
  const { expenses, members } = group;

  const header = (
    <View style={styles.header}>
      <GradientOverlap>
        <GroupBalanceCard group={group} />
      </GradientOverlap>
      <TransferList group={group} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`groups.detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );

  const footer = (
    <View style={[styles.footer, tab === 'expenses' && styles.spacedFooter]}>
      {tab === 'balances' && <BalanceList breakdowns={group.breakdowns} />}
      {tab === 'members' && <MemberList group={group} />}
      {tab === 'expenses' && expenses.length === 0 && (
        <EmptyState isCompact title={t('groups.detail.noExpenses')} message={t('groups.detail.noExpensesMessage')} />
      )}
      <GroupActions group={group} onDeleted={onDeleted} />
    </View>
  );

  return (
    <FlashList
      data={tab === 'expenses' ? expenses : []}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={[styles.item, index === 0 && styles.firstItem, index === expenses.length - 1 && styles.lastItem]}>
          {index > 0 && <Divider inset={LIST_ROW_INSET} />}
          <SplitExpenseRow
            expense={item}
            members={members}
            category={categories?.find(({ id }) => id === item.categoryId)}
            language={language}
            onPress={onOpenExpense}
          />
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.md },
  spacedFooter: { paddingTop: SPACING.md },
  item: {
    marginHorizontal: SPACING.gutter,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastItem: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
