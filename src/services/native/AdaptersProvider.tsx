import { createContext, useContext } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Adapters } from './adapters';

const AdaptersContext = createContext<Adapters | null>(null);

export function AdaptersProvider({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactElement {
  return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
}

export function useAdapters(): Adapters {
  const adapters = useContext(AdaptersContext);
  if (adapters === null) {
    throw new Error('useAdapters requires an AdaptersProvider ancestor');
  }
  return adapters;
}
