import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../components/form/showErrors';
import { ApiError } from '../../services/api/ApiError';
import { useApi } from '../../services/api/ApiProvider';
import { invalidateQueries } from '../../services/api/queryKeys';
import { useAccountStorage } from '../../services/session/accountStorage';
import { logError } from '../../utils/logError';
import { useIsOnline } from '../../utils/useIsOnline';
import { QUEUED_RUNS_KEY, RUN_KEY_PREFIX, useQueuedRuns, type QueuedRun } from './queries';

const RETRY_INTERVAL_MS = 30_000;

/** Reports whether the server refused the run itself, so that no retry can succeed. */
function isRunRefused(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 422);
}

/** Uploads the queued runs one at a time while the phone is online. It renders nothing. */
export function RunUploader(): null {
  const api = useApi();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [nextRun] = useQueuedRuns();

  const uploadRun = useEffectEvent(async ({ id, body }: QueuedRun): Promise<void> => {
    try {
      await api.request('post', '/arcade/runs', { body, headers: { 'Idempotency-Key': id } });
    } catch (error) {
      if (!isRunRefused(error)) {
        logError('upload arcade run', error);
        return;
      }
      showErrorToast(error);
    }
    // The scores are refetched first, so that the personal best never drops in between.
    await invalidateQueries(queryClient, ['/me/arcade-bests', '/arcade/leaderboard']);
    await storage.removeItem(RUN_KEY_PREFIX + id);
    await invalidateQueries(queryClient, [QUEUED_RUNS_KEY]);
  });

  useEffect(() => {
    if (!isOnline || !nextRun) {
      return undefined;
    }
    const attemptUpload = (): void => {
      uploadRun(nextRun).catch((error: unknown) => logError('dequeue arcade run', error));
    };
    attemptUpload();
    const timer = setInterval(attemptUpload, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline, nextRun]);
  return null;
}
