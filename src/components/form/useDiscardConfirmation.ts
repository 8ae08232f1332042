import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '../ui/overlays';

/**
 * Asks before a form that keeps no draft is left with unsaved changes.
 * Call the returned function after a save, before navigating away.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSaved.current ||
      (await askConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isSaved.current = true;
  };
}
