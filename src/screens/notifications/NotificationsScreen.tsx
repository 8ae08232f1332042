import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../utils/useIsOnline';
import { useNow } from '../../utils/useNow';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { useMarkAllRead, useNotificationPermission, useNotifications, useUnreadCount } from './queries';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation('notifications');
  const now = useNow();
  const isOnline = useIsOnline();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const permission = useNotificationPermission();
  const markAllRead = useMarkAllRead();

  const actions = (
    <>
      {unreadCount > 0 && (
        <IconButton
          icon="check-all"
          label={t('markAllRead')}
          isDisabled={!isOnline}
          onPress={markAllRead.mutate}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen header={<StackHeader title={t('title')} trailing={actions} />}>
      <PagedList
        query={notifications}
        header={permission === 'granted' ? undefined : <PermissionNotice />}
        getKey={(notification) => notification.id}
        renderItem={(notification) => <NotificationRow notification={notification} now={now} />}
        empty={{ icon: 'bell-outline', title: t('emptyTitle'), message: t('emptyMessage') }}
      />
    </Screen>
  );
}
