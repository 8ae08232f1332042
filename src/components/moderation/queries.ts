import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../services/api/ApiProvider';
import { useApiMutation, useCreateMutation } from '../../services/api/mutations';
import type { Mutation } from '../../services/api/mutations';
import type { Schemas } from '../../services/api/types';
import { showErrorToast } from '../form/showErrors';
import { showToast } from '../ui/overlays';

/** What is reported: `targetType`, `targetId`, and any field that its feature adds. */
export type ReportTarget = Omit<Schemas['ReportInput'], 'reason' | 'note'>;

export function useCreateReport(): Mutation<Schemas['ResourceReference'], Schemas['ReportInput']> {
  const api = useApi();
  return useCreateMutation({
    mutationFn: (body: Schemas['ReportInput'], headers) => api.request('post', '/reports', { body, headers }),
  });
}

interface BlockChange {
  memberId: string;
  isBlocked: boolean;
}

export function useSetBlocked(onSuccess?: () => void): Mutation<void, BlockChange> {
  const { t } = useTranslation('moderation');
  const api = useApi();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ memberId, isBlocked }: BlockChange) =>
      api.request(isBlocked ? 'put' : 'delete', '/users/{id}/block', { params: { path: { id: memberId } } }),
    onSuccess: (_data, { isBlocked }) => {
      showToast(t(isBlocked ? 'block.done' : 'block.undone'));
      onSuccess?.();
      // A block changes what every list and search returns.
      queryClient.invalidateQueries();
    },
    onError: showErrorToast,
  });
}
