import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';

declare module '@tanstack/react-query' {
  interface Register {
    /** `hasErrorState` exempts a mutation from the general failure dialog. */
    mutationMeta: {hasErrorState?: boolean};
  }
}

function createQueryClient() {
  // The data is on the device: it needs no network and changes only through
  // the app's own mutations, which invalidate it.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
      },
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

export function QueryProvider({children}: {children: ReactNode}) {
  const [client] = useState(createQueryClient);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
