import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/ui/Menu';
import { askConfirmation, showToast } from '../../components/ui/overlays';
import { useApi } from '../../services/api/ApiProvider';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useApiMutation } from '../../services/api/mutations';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { endSession } from '../../services/session/session';
import { useIsOnline } from '../../utils/useIsOnline';

export function DeleteAccountRow(): ReactElement {
  const { t } = useTranslation('auth');
  const api = useApi();
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const deleteAccount = useApiMutation({
    mutationFn: () => api.request('delete', '/me'),
    onSuccess: () => {
      endSession(adapters);
      showToast(t('deletion.done'));
    },
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      icon: 'account-remove-outline',
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  };

  return (
    <MenuRow
      icon="account-remove-outline"
      title={t('deletion.action')}
      subtitle={t('deletion.subtitle')}
      isDestructive
      isDisabled={!isOnline || deleteAccount.isPending}
      onPress={confirmDeletion}
    />
  );
}
