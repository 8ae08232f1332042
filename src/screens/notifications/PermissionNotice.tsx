import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/ui/EmptyState';
import { PermissionGuidance } from '../../components/ui/PermissionGuidance';
import { useNotificationPermission, useRequestNotificationPermission } from './queries';

/** Explains why notifications need the permission, while the app does not have it. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const notice = {
    isInline: true,
    icon: 'bell-off-outline',
    title: t('permission.title'),
    message: t('permission.message'),
  } as const;

  if (permission === 'undetermined') {
    return (
      <EmptyState {...notice} action={{ label: t('permission.enable'), onPress: requestPermission.mutate }} />
    );
  }
  return permission === 'denied' ? <PermissionGuidance {...notice} /> : null;
}
