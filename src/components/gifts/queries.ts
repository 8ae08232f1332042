import type { UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../services/api/ApiProvider';
import type { QuerySelector } from '../../services/api/queryKeys';
import type { Schemas } from '../../services/api/types';

/** The queries that any change of a balance makes stale. */
export const WALLET_QUERIES: readonly QuerySelector[] = ['/wallet', '/wallet/transactions'];

export function useWallet({ isEnabled = true } = {}): UseQueryResult<Schemas['Wallet']> {
  return useApi().useQuery('get', '/wallet', undefined, { enabled: isEnabled });
}

export function useGiftCatalogue({ isEnabled = true } = {}): UseQueryResult<Schemas['GiftPage']> {
  return useApi().useQuery('get', '/gifts', undefined, { enabled: isEnabled });
}
