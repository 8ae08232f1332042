import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useDraftStorage } from './useDraftStorage';
import type { DraftStorage } from './useDraftStorage';

/**
 * Restores a form's values from `draftKey`, and saves them after each edit. The values must be JSON.
 * Call `clearDraft` after a successful submission. A null key, as for an edit form, keeps no draft.
 */
export function useFormDraft<Values extends FieldValues>(
  draftKey: string | null,
  { getValues, reset, subscribe }: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'subscribe'>,
): Pick<DraftStorage<Values>, 'isRestored' | 'clearDraft'> {
  const { isRestored, saveDraft, clearDraft } = useDraftStorage<Values>(draftKey, (draft) =>
    reset({ ...getValues(), ...draft }, { keepDefaultValues: true }),
  );

  useEffect(() => {
    if (!isRestored) {
      return undefined;
    }
    let savedJson = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      // The callback also runs for changes of form state, which must not bring back a cleared draft.
      callback: ({ values }) => {
        if (JSON.stringify(values) !== savedJson) {
          savedJson = JSON.stringify(values);
          saveDraft(values);
        }
      },
    });
  }, [isRestored, getValues, subscribe, saveDraft]);

  return { isRestored, clearDraft };
}
