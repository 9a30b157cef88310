import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Language } from '../../../domain/text';
import { DirectionRoot } from '../../theme/DirectionRoot';
import { RADII } from '../../theme/tokens';
import { QueryBoundary } from '../common/QueryBoundary';
import { Skeleton } from '../ui/Skeleton';

interface CardQueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** The card's usual height, reserved while it loads. */
  height: number;
  /** The message's language, which sets the card's direction. */
  language: Language;
  children: (data: Data) => ReactNode;
}

export function CardQueryBoundary<Data>({
  query,
  height,
  language,
  children,
}: CardQueryBoundaryProps<Data>): ReactNode {
  return (
    <QueryBoundary query={query} fallback={<Skeleton height={height} radius={RADII.card} />} isCompact>
      {(data) => <DirectionRoot isRtl={language === 'ar'}>{children(data)}</DirectionRoot>}
    </QueryBoundary>
  );
}
