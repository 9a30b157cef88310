import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryBoundary } from '../common/QueryBoundary';
import { ScrollContent } from './ScrollContent';

interface EntriesBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A `QueryBoundary` whose loading and error states scroll. The loaded `EntryList` has its own scroll view. */
export function EntriesBoundary<Data>(props: EntriesBoundaryProps<Data>): ReactNode {
  const content = <QueryBoundary {...props} />;
  return props.query.isSuccess ? content : <ScrollContent>{content}</ScrollContent>;
}
