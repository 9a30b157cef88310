import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '../ui/ErrorState';
import { SkeletonList } from '../ui/Skeleton';

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Shown during the first load. */
  fallback?: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** A failed refresh shows the error state too, because an outdated figure would mislead. */
export function QueryBoundary<Data>({
  query,
  fallback = <SkeletonList />,
  isCompact,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={() => void query.refetch()} isCompact={isCompact} />;
  return query.isPending ? fallback : children(query.data);
}
