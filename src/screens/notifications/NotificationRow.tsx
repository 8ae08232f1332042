import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { IconDisc } from '../../components/ui/IconDisc';
import { Text } from '../../components/ui/Text';
import { openTarget } from '../../navigation/links';
import { createStyles } from '../../theme/createStyles';
import { formatTimeAgo } from '../../utils/relativeTime';
import { joinDetails } from '../../utils/text';
import { getCategoryAppearance } from './categories';
import type { Notification } from './queries';

export function NotificationRow({
  notification,
  now,
}: {
  notification: Notification;
  now: Date;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { id, actor, title, body, read, targetType, targetId, itemId } = notification;
  const timeAgo = formatTimeAgo(notification.createdAt, now);

  return (
    <Card
      accessibilityLabel={joinDetails([!read && t('unread'), title, body, timeAgo])}
      onPress={() => openTarget({ targetType, targetId, itemId, notificationId: read ? undefined : id })}
      style={[styles.row, !read && styles.unreadRow]}
    >
      {actor ? (
        <Avatar member={actor} size={48} />
      ) : (
        <IconDisc {...getCategoryAppearance(notification.category)} />
      )}
      <View style={styles.texts}>
        <Text weight={read ? 'medium' : 'bold'} numberOfLines={2}>
          {title}
        </Text>
        {!!body && (
          <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {body}
          </Text>
        )}
        <Text variant="caption" color={read ? 'textTertiary' : 'action'}>
          {timeAgo}
        </Text>
      </View>
      {!read && <View style={styles.unreadDot} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  unreadRow: { backgroundColor: colors.surfaceRaised, borderColor: colors.actionSoft },
  texts: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    marginEnd: spacing.xs,
    borderRadius: 5,
    backgroundColor: colors.action,
  },
}));
