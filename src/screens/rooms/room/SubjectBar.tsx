import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { useRoomStore } from '../../../store/room';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { useIsHost } from '../session/hooks';
import { openSheet } from '../sheets/sheetStore';

/** The pinned subject, which a host edits by pressing it, and the room's gift total. */
export function SubjectBar({ details }: { details: Schemas['RoomDetails'] }): ReactElement | null {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const isHost = useIsHost();
  const giftCoins = useRoomStore((state) =>
    Object.values(state.giftCoinsByUser).reduce((sum, coins) => sum + coins, 0),
  );
  const { subject } = details;
  const hasSubjectPill = subject !== '' || isHost;
  if (!hasSubjectPill && giftCoins === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      {hasSubjectPill && (
        <Touchable
          role={isHost ? 'button' : 'note'}
          disabled={!isHost}
          hitSlop={6}
          onPress={() => openSheet({ name: 'subject' })}
          style={[styles.pill, styles.fill]}
        >
          <Icon name="pin-outline" size={16} color="goldText" />
          <Text variant="bodySmall" color={subject ? 'text' : 'textTertiary'} style={styles.fill}>
            {subject || t('room.pinSubject')}
          </Text>
        </Touchable>
      )}
      {giftCoins > 0 && (
        <View accessible aria-label={t('counts.giftCoins', { total: giftCoins })} style={styles.pill}>
          <Icon name="trophy-outline" size={16} color="goldText" />
          <Text variant="bodySmall" weight="bold" color="goldText">
            {formatNumber(giftCoins)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
}));
