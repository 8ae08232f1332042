import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../components/ui/AvatarStack';
import { Card } from '../../../components/ui/Card';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { modes } from '../modes';
import { RoomThumbnail } from '../RoomBackdrop';

const MAX_AVATAR_COUNT = 3;

export function RoomCard({ room, onPress }: { room: Schemas['Room']; onPress: () => void }): ReactElement {
  const { t } = useTranslation('rooms');
  const host = t('list.hostedBy', { name: room.owner.displayName });
  const listeners = t('counts.listeners', { count: room.listenerCount });
  const seats = t('counts.occupiedSeats', {
    occupied: room.speakers.length,
    seats: t('counts.seats', { count: room.seatCount }),
  });

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={joinDetails([room.name, host, listeners, seats])}
      style={styles.card}
    >
      <RoomThumbnail name={room.background} size={80} />
      <View style={styles.fill}>
        <View style={styles.row}>
          <Text weight="bold" numberOfLines={2} style={styles.fill}>
            {room.name}
          </Text>
          {room.visibility === 'private' ? (
            <Tag tone="blue" icon="lock-outline" label={t('list.private')} />
          ) : (
            <Tag tone={modes[room.mode].tint} label={t(`modes.${room.mode}`)} />
          )}
        </View>
        <View style={[styles.row, styles.hostRow]}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {host}
          </Text>
          <AvatarStack members={room.speakers.slice(0, MAX_AVATAR_COUNT)} size={26} />
        </View>
        <View style={styles.facts}>
          <IconLabel icon="headphones" label={listeners} />
          <IconLabel icon="microphone-outline" label={seats} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hostRow: { minHeight: 32 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
