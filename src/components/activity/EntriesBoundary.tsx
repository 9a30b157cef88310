import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryBoundary } from '../common/QueryBoundary';
import { ScrollContent } from './ScrollContent';

interface EntriesBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** A `QueryBoundary` for a screen that does not scroll, because its `EntryList` does. */
export function EntriesBoundary<Data>(props: EntriesBoundaryProps<Data>): ReactNode {
  const content = <QueryBoundary {...props} />;
  return props.query.isSuccess ? content : <ScrollContent>{content}</ScrollContent>;
}
