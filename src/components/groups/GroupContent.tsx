import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SplitExpense } from '../../../domain/group';
import type { GroupOverview } from '../../../domain/groupOverview';
import { useCategories } from '../../hooks/useCategories';
import { SPACING } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { GradientOverlap } from '../ui/GradientHeader';
import { ListGroupItem } from '../ui/ListGroupItem';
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
  const { data: categories } = useCategories();
  const [tab, setTab] = useState(selectInitialTab(group));
  const { expenses, members } = group;

  const header = (
    <View style={styles.section}>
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
    <View style={[styles.section, tab === 'expenses' && styles.spacedSection]}>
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
        <ListGroupItem isFirst={index === 0} isLast={index === expenses.length - 1}>
          <SplitExpenseRow
            expense={item}
            members={members}
            category={categories?.find(({ id }) => id === item.categoryId)}
            onPress={onOpenExpense}
          />
        </ListGroupItem>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  section: { gap: SPACING.md, paddingBottom: SPACING.md },
  spacedSection: { paddingTop: SPACING.md },
});
