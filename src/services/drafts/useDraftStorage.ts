import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { logError } from '../../utils/logError';
import { useAccountStorage } from '../session/accountStorage';

export interface DraftStorage<Value> {
  /** False until the stored draft, if any, has been passed to `onRestore`. */
  isRestored: boolean;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Keeps a JSON value under `draftKey` across restarts, until sign-out. A null key stores nothing. */
export function useDraftStorage<Value>(
  draftKey: string | null,
  onRestore: (value: Value) => void,
): DraftStorage<Value> {
  const storage = useAccountStorage();
  const storageKey = draftKey === null ? null : `draft.${draftKey}`;
  const [restoredKey, setRestoredKey] = useState<string | null>(null);
  const restoreValue = useEffectEvent(onRestore);

  useEffect(() => {
    if (storageKey === null) {
      return undefined;
    }
    let isCurrent = true;
    storage
      .getItem(storageKey)
      .then((json) => isCurrent && json !== null && restoreValue(JSON.parse(json)))
      .catch((error) => logError(`restoring ${storageKey}`, error))
      .finally(() => isCurrent && setRestoredKey(storageKey));
    return () => {
      isCurrent = false;
    };
  }, [storage, storageKey]);

  const writeDraft = useCallback(
    (json: string | null) => {
      if (storageKey !== null) {
        const write = json === null ? storage.removeItem(storageKey) : storage.setItem(storageKey, json);
        write.catch((error) => logError(`writing ${storageKey}`, error));
      }
    },
    [storage, storageKey],
  );

  return {
    isRestored: restoredKey === storageKey,
    saveDraft: useCallback((value) => writeDraft(JSON.stringify(value)), [writeDraft]),
    clearDraft: useCallback(() => writeDraft(null), [writeDraft]),
  };
}
