import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { askConfirmation, showToast } from '../../components/ui/overlays';
import { useApi } from '../../services/api/ApiProvider';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useApiMutation, useCreateMutation, type Mutation } from '../../services/api/mutations';
import type { Schemas } from '../../services/api/types';
import type { GameTable } from './types';

export const TABLE_QUERIES = ['/tables', '/me/table'] as const;

export function showGameError(error: unknown): void {
  showToast(getErrorMessage(error, 'games'), 'error');
}

export function useCurrentTable(): UseQueryResult<Schemas['CurrentGameTable']> {
  return useApi().useQuery('get', '/me/table');
}

export function useGameRecords(userId: string): UseQueryResult<Schemas['GameRecords']> {
  return useApi().useQuery('get', '/users/{id}/game-records', { params: { path: { id: userId } } });
}

/** A member has one seat at a time. Returns a function that asks before they abandon a match for another table. */
export function useConfirmTableChange(): (inviteCode?: string) => Promise<boolean> {
  const { t } = useTranslation('games');
  const { refetch } = useCurrentTable();
  return async (inviteCode) => {
    const table = (await refetch()).data?.table;
    if (table?.status !== 'playing' || table.inviteCode === inviteCode?.toUpperCase()) {
      return true;
    }
    return askConfirmation({
      title: t('leave.otherTableTitle'),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
  };
}

/** Creates a table and opens it. The result is null if the member chose to stay in their current match. */
export function useCreateTable(): Mutation<GameTable | null, Schemas['GameTableInput']> {
  const api = useApi();
  const navigation = useNavigation();
  const confirmTableChange = useConfirmTableChange();
  return useCreateMutation({
    mutationFn: async (body: Schemas['GameTableInput'], headers) =>
      (await confirmTableChange()) ? api.request('post', '/tables', { body, headers }) : null,
    invalidates: TABLE_QUERIES,
    onSuccess: (table) => table && navigation.navigate('Table', { tableId: table.id }),
    onError: showGameError,
  });
}

export function useJoinTable(onSuccess: (table: GameTable) => void): Mutation<GameTable, string> {
  const api = useApi();
  return useApiMutation({
    mutationFn: (inviteCode: string) => api.request('put', '/me/table', { body: { inviteCode } }),
    invalidates: TABLE_QUERIES,
    onSuccess,
  });
}

export function useLeaveTable(): Mutation {
  const api = useApi();
  return useApiMutation({
    mutationFn: async () => {
      await api.request('delete', '/me/table');
    },
    invalidates: [...TABLE_QUERIES, '/users/{id}/game-records'],
    onError: showGameError,
  });
}
