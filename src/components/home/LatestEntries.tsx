import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Transaction } from '../../../domain/transaction';
import type { HomeSummary } from '../../services/home/homeSummary';
import { TransactionRow } from '../common/TransactionRow';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface LatestEntriesProps {
  entries: HomeSummary['latestEntries'];
  onOpenEntry: (transaction: Transaction) => void;
  onSeeAll: () => void;
  onRestore: () => void;
}

export function LatestEntries({ entries, onOpenEntry, onSeeAll, onRestore }: LatestEntriesProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = entries.length === 0;

  return (
    <>
      <SectionHeader
        title={t('home.latest')}
        action={isEmpty ? undefined : { label: t('common.seeAll'), onPress: onSeeAll }}
      />
      <ListGroup>
        {isEmpty && (
          <EmptyState
            isCompact
            title={t('home.empty.title')}
            message={t('home.empty.message')}
            action={{ label: t('home.empty.restore'), onPress: onRestore }}
          />
        )}
        {entries.map((entry) => (
          <TransactionRow key={entry.transaction.id} {...entry} onPress={onOpenEntry} />
        ))}
      </ListGroup>
    </>
  );
}
