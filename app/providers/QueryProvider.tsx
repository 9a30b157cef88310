import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { showToast } from '../../src/components/ui/toast';
import { useSession } from '../../src/hooks/useSession';
import { i18n } from '../../src/locales/i18n';

/** Queries read the local database: they run offline, are not retried, and go stale only through a commit. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(_error, _variables, _context, mutation) {
        if (!mutation.meta?.hasOwnErrorMessage) showToast({ type: 'error', message: i18n.t('common.errors.save') });
      },
    }),
  });
}

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const { database } = useSession();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    // The timeout lets the writer queue its next step, such as sending a message, ahead of the screens' queries.
    const unsubscribe = database.subscribe(() => setTimeout(() => queryClient.invalidateQueries()));
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [database, queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
