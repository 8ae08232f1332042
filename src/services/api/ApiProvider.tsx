import { createContext, useContext } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';

import type { Api } from './createApi';

const ApiContext = createContext<Api | null>(null);

export function ApiProvider({ api, children }: PropsWithChildren<{ api: Api }>): ReactElement {
  return <ApiContext value={api}>{children}</ApiContext>;
}

export function useApi(): Api {
  const api = useContext(ApiContext);
  if (api === null) {
    throw new Error('useApi requires an ApiProvider ancestor');
  }
  return api;
}
