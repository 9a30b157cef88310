import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Language } from '../../../domain/text';
import { useSplitExpenseDetail } from '../../hooks/groups/useSplitExpenseDetail';
import { useCategories } from '../../hooks/useCategories';
import { useDatabaseMutation } from '../../hooks/useDatabaseMutation';
import type { SplitExpenseDetail } from '../../services/groups/groupViews';
import { deleteSplitExpense } from '../../services/groups/splitExpenses';
import { SplitExpenseRow } from '../groups/SplitExpenseRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { CardQueryBoundary } from './CardQueryBoundary';
import { GroupLinkRow } from './GroupLinkRow';
import { ShareList } from './ShareList';

function LoggedSplitCard({ expense, group, language }: SplitExpenseDetail & { language: Language }): ReactNode {
  const { t } = useTranslation(undefined, { lng: language });
  const navigation = useNavigation();
  const { data: categories } = useCategories();
  const undo = useDatabaseMutation(deleteSplitExpense);

  function openEditor(): void {
    navigation.navigate('EditSplitExpense', { groupId: group.id, splitExpenseId: expense.id });
  }

  return (
    <ListGroup>
      <SplitExpenseRow
        expense={expense}
        members={group.members}
        category={categories?.find(({ id }) => id === expense.categoryId)}
        language={language}
        isSelfShareShown={false}
        onPress={openEditor}
      />
      <ShareList split={expense} members={group.members} language={language} />
      <GroupLinkRow groupId={group.id} groupName={group.name} language={language} />
      <View style={styles.actions}>
        <Button
          label={t('common.edit')}
          icon="create-outline"
          variant="text"
          size="small"
          onPress={openEditor}
          style={styles.action}
        />
        <Button
          label={t('common.undo')}
          icon="arrow-undo-outline"
          variant="textNeutral"
          size="small"
          onPress={() => undo.mutate(expense.id)}
          style={styles.action}
        />
      </View>
    </ListGroup>
  );
}

export function SplitExpenseCard({ id, language }: { id: string; language: Language }): ReactNode {
  const { t } = useTranslation(undefined, { lng: language });

  return (
    <CardQueryBoundary query={useSplitExpenseDetail(id)} height={270} language={language}>
      {(detail) =>
        detail === null ? (
          <Banner tone="neutral" icon="arrow-undo-outline" message={t('groupChat.card.removed')} />
        ) : (
          <LoggedSplitCard {...detail} language={language} />
        )
      }
    </CardQueryBoundary>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' }, action: { flex: 1 } });
