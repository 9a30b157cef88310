import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RADII } from '../../theme/tokens';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton } from '../ui/Skeleton';

interface CardQueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** The card's usual height, reserved while it loads. */
  height: number;
  children: (data: Data) => ReactNode;
}

export function CardQueryBoundary<Data>({ query, height, children }: CardQueryBoundaryProps<Data>): ReactNode {
  return (
    <QueryBoundary query={query} fallback={<Skeleton height={height} radius={RADII.card} />} isCompact>
      {children}
    </QueryBoundary>
  );
}
