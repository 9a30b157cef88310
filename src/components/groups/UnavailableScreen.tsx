import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../common/QueryBoundary';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SkeletonList } from '../ui/Skeleton';

interface UnavailableScreenProps {
  title: string;
  query: UseQueryResult;
  /** What no longer exists when the query's data is null. */
  subject: 'detail' | 'expense';
}

/** The loading state, the error state, and the state of a group or an expense that was deleted. */
export function UnavailableScreen({ title, query, subject }: UnavailableScreenProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const missingState = (
    <EmptyState
      title={t(`groups.${subject}.missingTitle`)}
      message={t(`groups.${subject}.missingMessage`)}
      action={{ label: t('common.back'), onPress: goBack }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={title} onBack={goBack} />}>
      <QueryBoundary query={query}>{(data) => (data === null ? missingState : <SkeletonList />)}</QueryBoundary>
    </Screen>
  );
}
