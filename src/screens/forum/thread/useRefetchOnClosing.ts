import { useEffect } from 'react';
import { useNow } from '../../../utils/useNow';
import type { Topic } from '../topic';

/** Fetches the results of a poll, or the answer of a riddle, whose closing time passes while it is open. */
export function useRefetchOnClosing(topic: Topic | undefined, refetch: () => Promise<unknown>): void {
  const now = useNow();
  const isOverdue = topic?.closesAt !== undefined && !topic.isClosed && new Date(topic.closesAt) <= now;
  // `now` repeats the request each minute, in case the device's clock is ahead of the server's.
  useEffect(() => {
    if (isOverdue) {
      refetch();
    }
  }, [isOverdue, now, refetch]);
}
