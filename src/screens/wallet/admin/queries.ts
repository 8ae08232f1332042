import type { UseQueryResult } from '@tanstack/react-query';

import type { Gift } from '../../../components/gifts/gift';
import { useApi } from '../../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation, type Mutation } from '../../../services/api/mutations';
import { NOT_PERSISTED } from '../../../services/api/queryCache';
import type { QuerySelector } from '../../../services/api/queryKeys';
import type { Schemas } from '../../../services/api/types';
import { useCursorList, type CursorList } from '../../../services/api/useCursorList';
import type { Transaction } from '../queries';

const CATALOGUE_QUERIES: readonly QuerySelector[] = ['/gifts', '/admin/gifts'];

export function useManagedGifts(): UseQueryResult<Schemas['GiftPage']> {
  return useApi().useQuery('get', '/admin/gifts');
}

export function useCreateGift(): Mutation<Gift, Schemas['GiftInput']> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: Schemas['GiftInput'], headers) =>
      api.request('post', '/admin/gifts', { body, headers }),
    invalidates: CATALOGUE_QUERIES,
  });
}

export function useUpdateGift(): Mutation<Gift, Schemas['GiftUpdate'] & { giftId: string }> {
  const api = useApi();
  return useApiMutation({
    mutationFn: ({ giftId, ...body }) =>
      api.request('patch', '/admin/gifts/{giftId}', { params: { path: { giftId } }, body }),
    invalidates: CATALOGUE_QUERIES,
  });
}

export function useMemberSearch(searchText: string): CursorList<Schemas['ManagedMember']> {
  return useCursorList(
    '/admin/members',
    { params: { query: { q: searchText || undefined } } },
    { meta: NOT_PERSISTED },
  );
}

export function useMemberWallet(userId: string): UseQueryResult<Schemas['MemberWallet']> {
  return useApi().useQuery(
    'get',
    '/admin/members/{id}/wallet',
    { params: { path: { id: userId } } },
    { meta: NOT_PERSISTED },
  );
}

export function useMemberTransactions(userId: string): CursorList<Transaction> {
  return useCursorList(
    '/admin/members/{id}/wallet/transactions',
    { params: { path: { id: userId } } },
    { meta: NOT_PERSISTED },
  );
}
