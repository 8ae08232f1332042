import { useCallback, useState } from 'react';

import { useDraftStorage } from './useDraftStorage';

/** `useState` for a composer's text, kept under `draftKey`. Setting an empty text deletes the draft. */
export function useTextDraft(draftKey: string): [string, (text: string) => void] {
  const [textByKey, setTextByKey] = useState<Record<string, string>>({});
  // Text that was typed before the draft loaded takes precedence.
  const { saveDraft, clearDraft } = useDraftStorage<string>(draftKey, (draft) =>
    setTextByKey((current) => ({ [draftKey]: current[draftKey] ?? draft })),
  );

  const setText = useCallback(
    (text: string) => {
      setTextByKey({ [draftKey]: text });
      if (text === '') {
        clearDraft();
      } else {
        saveDraft(text);
      }
    },
    [draftKey, saveDraft, clearDraft],
  );

  return [textByKey[draftKey] ?? '', setText];
}
