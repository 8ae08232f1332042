import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import { applyCacheUpdates } from './cacheUpdates';
import type { CacheUpdate } from './cacheUpdates';
import { invalidateQueries } from './queryKeys';
import type { QuerySelector } from './queryKeys';

export type Mutation<Data = void, Variables = void> = UseMutationResult<Data, Error, Variables>;

interface MutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** The queries that the mutation makes stale. */
  invalidates?: readonly QuerySelector[];
  onSuccess?: (data: Data, variables: Variables) => void;
  onError?: (error: Error, variables: Variables) => void;
}

/** A write that refetches the queries in `invalidates` after it succeeds. */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  invalidates = [],
  onSuccess,
  onError,
}: MutationOptions<Data, Variables>): Mutation<Data, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => mutationFn(variables),
    onSuccess: (data, variables) => {
      onSuccess?.(data, variables);
      // Not awaited: a refetch can unmount the caller, which would drop the callbacks passed to mutate.
      invalidateQueries(queryClient, invalidates);
    },
    onError,
  });
}

interface CreateOptions<Data, Variables> extends Omit<MutationOptions<Data, Variables>, 'mutationFn'> {
  /** Must send `headers` with its request. */
  mutationFn: (variables: Variables, headers: { 'Idempotency-Key': string }) => Promise<Data>;
}

/**
 * A write that creates a resource. Attempts with equal variables share one Idempotency-Key until one
 * succeeds, so a retry after a lost response creates nothing twice.
 */
export function useCreateMutation<Data, Variables = void>({
  mutationFn,
  ...options
}: CreateOptions<Data, Variables>): Mutation<Data, Variables> {
  const lastAttempt = useRef<{ serializedVariables: string; key: string } | null>(null);
  return useApiMutation({
    ...options,
    mutationFn: async (variables: Variables) => {
      const serializedVariables = JSON.stringify([variables]);
      if (lastAttempt.current?.serializedVariables !== serializedVariables) {
        lastAttempt.current = { serializedVariables, key: createUuid() };
      }
      const data = await mutationFn(variables, { 'Idempotency-Key': lastAttempt.current.key });
      lastAttempt.current = null;
      return data;
    },
  });
}

interface OptimisticOptions<Data, Variables> extends MutationOptions<Data, Variables> {
  getUpdates: (variables: Variables) => CacheUpdate[];
}

/** A write that changes the cache at once and rolls the change back if it fails. */
export function useOptimisticMutation<Data, Variables = void>({
  mutationFn,
  getUpdates,
  ...options
}: OptimisticOptions<Data, Variables>): Mutation<Data, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    mutationFn: async (variables: Variables) => {
      const updates = getUpdates(variables);
      // A refetch in flight would overwrite the optimistic data with older data.
      await Promise.all(
        updates.map(({ queryKey }) =>
          queryClient.cancelQueries({ queryKey, predicate: (query) => query.state.data !== undefined }),
        ),
      );
      const rollBack = applyCacheUpdates(queryClient, updates);
      try {
        return await mutationFn(variables);
      } catch (error) {
        rollBack();
        throw error;
      }
    },
  });
}
