import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { useRoomStore } from '../../../store/room';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { formatNumber } from '../../../utils/numbers';
import { openSheet } from '../sheets/sheetStore';

export function RoomHeader({ details }: { details: Schemas['RoomDetails'] }): ReactElement {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const seatCount = useRoomStore((state) => state.seats.length);
  const listenerCount = useRoomStore((state) => state.listenerCount);
  const summary = t('room.summary', {
    visibility: t(`visibility.${details.visibility}`),
    seats: t('counts.seats', { count: seatCount }),
  });

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton icon="chevron-down" label={t('room.minimise')} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text role="heading" variant="subtitle" numberOfLines={1}>
          {details.name}
        </Text>
        <IconLabel
          icon={details.visibility === 'public' ? 'earth' : 'lock-outline'}
          label={summary}
          numberOfLines={1}
        />
      </View>
      <Touchable
        aria-label={t('counts.listeners', { count: listenerCount })}
        onPress={() => openSheet({ name: 'listeners' })}
        style={styles.listeners}
      >
        <Icon name="headphones" size={18} color="action" />
        <Text variant="bodySmall" weight="bold">
          {formatNumber(listenerCount)}
        </Text>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={t('room.options')}
        onPress={() => openSheet({ name: 'options' })}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  listeners: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
