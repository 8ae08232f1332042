import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { showErrorToast } from '../../components/form/showErrors';
import { useApi } from '../../services/api/ApiProvider';
import { NOT_PERSISTED } from '../../services/api/queryCache';
import type { Schemas } from '../../services/api/types';
import type { KeyValueStorage } from '../../services/native/storage';
import { useAccountStorage } from '../../services/session/accountStorage';
import type { ArcadeGame } from './games';

export const QUEUED_RUNS_KEY = ['queuedArcadeRuns'];
/** Each run has its own storage item, so that queueing and uploading never overwrite each other. */
export const RUN_KEY_PREFIX = 'arcadeRun.';

/** A run that the server has not confirmed. `id` is its Idempotency-Key. */
export interface QueuedRun {
  id: string;
  body: Schemas['ArcadeRunInput'];
}

async function readQueuedRuns(storage: KeyValueStorage): Promise<QueuedRun[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(RUN_KEY_PREFIX));
  const items = await Promise.all(keys.map((key) => storage.getItem(key)));
  return items.flatMap((item) => (item === null ? [] : [JSON.parse(item) as QueuedRun]));
}

export function useQueuedRuns(): QueuedRun[] {
  const storage = useAccountStorage();
  const query = useQuery({
    queryKey: QUEUED_RUNS_KEY,
    queryFn: () => readQueuedRuns(storage),
    networkMode: 'always',
    meta: NOT_PERSISTED,
  });
  return query.data ?? [];
}

/** Returns a function that stores a finished run for `RunUploader` to send. */
export function useQueueRun(): (body: Schemas['ArcadeRunInput']) => void {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  return (body) => {
    const run: QueuedRun = { id: createUuid(), body };
    storage
      .setItem(RUN_KEY_PREFIX + run.id, JSON.stringify(run))
      .then(() => queryClient.invalidateQueries({ queryKey: QUEUED_RUNS_KEY }))
      .catch(showErrorToast);
  };
}

/** Returns the member's best score, including runs that have not been uploaded, or 0. */
export function useBestScore(game: ArcadeGame): number {
  const uploadedScore = useApi().useQuery('get', '/me/arcade-bests').data?.[game] ?? 0;
  const queuedScores = useQueuedRuns().map(({ body }) => (body.game === game ? body.score : 0));
  return Math.max(uploadedScore, ...queuedScores);
}

export function useLeaderboard(game: ArcadeGame): UseQueryResult<Schemas['ArcadeLeaderboard']> {
  return useApi().useQuery('get', '/arcade/leaderboard', { params: { query: { game } } });
}
