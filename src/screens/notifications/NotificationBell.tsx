import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui/IconButton';
import { useUnreadCount } from './queries';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      label={t('title')}
      count={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
