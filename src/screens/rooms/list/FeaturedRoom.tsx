import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarStack } from '../../../components/ui/AvatarStack';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { RoomThumbnail } from '../RoomBackdrop';

const MAX_AVATAR_COUNT = 4;

export function FeaturedRoom({
  room,
  onEnter,
}: {
  room: Schemas['Room'];
  onEnter: () => void;
}): ReactElement {
  const { t } = useTranslation('rooms');
  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Tag tone="translucent" icon="waveform" label={t('list.busiest')} />
          <Text role="heading" variant="headline" color="onHero" numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="bodySmall" color="onHeroSecondary" numberOfLines={2}>
            {room.subject || t('list.hostedBy', { name: room.owner.displayName })}
          </Text>
        </View>
        <RoomThumbnail name={room.background} size={92} />
      </View>
      <View style={styles.row}>
        <View style={styles.attendance}>
          <AvatarStack members={room.speakers.slice(0, MAX_AVATAR_COUNT)} />
          <Text variant="caption" color="onHero">
            {t('counts.listeners', { count: room.listenerCount })}
          </Text>
        </View>
        <Button
          variant="paper"
          size="small"
          label={t('list.enter')}
          accessibilityLabel={joinDetails([t('list.enter'), room.name])}
          onPress={onEnter}
          style={styles.button}
        />
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  attendance: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  button: { minWidth: 92 },
});
