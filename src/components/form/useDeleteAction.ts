import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../utils/useIsOnline';
import type { SheetAction } from '../ui/ActionSheet';
import { askConfirmation } from '../ui/overlays';

interface DeleteActionOptions {
  label: string;
  /** The title and message of the confirmation. */
  title: string;
  message: string;
  onConfirm: () => void;
}

/** Returns a menu action that asks before it deletes, and is disabled offline. */
export function useDeleteAction({ label, title, message, onConfirm }: DeleteActionOptions): SheetAction {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmDeletion = async (): Promise<void> => {
    if (
      await askConfirmation({
        title,
        message,
        confirmLabel: t('actions.delete'),
        icon: 'trash-can-outline',
        isDestructive: true,
      })
    ) {
      onConfirm();
    }
  };
  return {
    label,
    icon: 'trash-can-outline',
    isDestructive: true,
    isDisabled: !isOnline,
    onPress: confirmDeletion,
  };
}
