import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { GiftTarget } from '../../../components/gifts/GiftTarget';
import { FollowButton } from '../../../components/member/FollowButton';
import { Avatar } from '../../../components/ui/Avatar';
import { IconButton } from '../../../components/ui/IconButton';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { formatNumber } from '../../../utils/numbers';
import type { LiveStream } from '../queries';
import { PODIUM_SIZE } from '../supporters/Podium';
import { RankedAvatar } from '../supporters/RankedAvatar';
import { Pill } from './Pill';
import type { LiveSession } from './useLiveSession';

/** On a narrower screen the host's name needs the room of the supporters' avatars. */
const MIN_AVATARS_WIDTH = 360;

interface StreamHeaderProps {
  session: LiveSession;
  isMicrophoneMuted: boolean;
  onClose: () => void;
  onPressSupporters: () => void;
  onPressViewers: () => void;
}

export function StreamHeader({
  session: { store, isHost },
  isMicrophoneMuted,
  onClose,
  onPressSupporters,
  onPressViewers,
}: StreamHeaderProps): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const stream = useStore(store, (state) => state.stream);
  const viewerCount = useStore(store, (state) => state.viewerCount);
  const { supporters, diamonds } = useStore(store, (state) => state.ranking);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
      <View style={styles.row}>
        <View style={styles.start}>{stream && <HostBadge stream={stream} isHost={isHost} />}</View>
        {supporters.length > 0 && width / fontScale >= MIN_AVATARS_WIDTH && (
          <Touchable aria-hidden onPress={onPressSupporters} style={styles.supporters}>
            {supporters.slice(0, PODIUM_SIZE).map(({ member }, index) => (
              <RankedAvatar key={member.id} member={member} rank={index + 1} size={26} hasBadge />
            ))}
          </Touchable>
        )}
        <IconButton
          icon={isHost ? 'power' : 'close'}
          variant="scrim"
          label={t(isHost ? 'host.end' : 'room.leave')}
          onPress={onClose}
        />
      </View>
      {stream && (
        <View style={[styles.row, styles.wrapping]}>
          <Pill tone="live" icon="access-point" text={t('badge')} />
          <Pill
            icon="eye-outline"
            text={formatNumber(viewerCount)}
            label={t('viewerCount', { count: viewerCount })}
            onPress={onPressViewers}
          />
          {isHost && (
            <Pill
              icon="diamond-stone"
              text={formatNumber(diamonds)}
              label={t('room.diamonds', { total: diamonds })}
            />
          )}
          <View style={styles.start} />
          <Pill tone="gold" icon="trophy-outline" text={t('supporters.title')} onPress={onPressSupporters} />
        </View>
      )}
      {isMicrophoneMuted && (
        <View style={styles.row}>
          <Pill icon="microphone-off" text={t('host.microphoneMuted')} />
        </View>
      )}
    </View>
  );
}

function HostBadge({
  stream: { host, title },
  isHost,
}: {
  stream: LiveStream;
  isHost: boolean;
}): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.badge}>
      <Touchable
        aria-label={`${host.displayName}: ${title}`}
        onPress={() => navigation.navigate('Profile', { userId: host.id })}
        style={[styles.host, isHost && styles.hostAlone]}
      >
        <GiftTarget userId={host.id}>
          <Avatar member={host} size={36} />
        </GiftTarget>
        <View style={styles.names}>
          <MemberName member={host} variant="bodySmall" color="onHero" numberOfLines={1} />
          <Text variant="caption" color="onHeroSecondary" numberOfLines={1}>
            {title}
          </Text>
        </View>
      </Touchable>
      <FollowButton member={host} style={styles.followButton} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  start: { flex: 1, flexDirection: 'row' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: 26,
    backgroundColor: colors.scrimStrong,
  },
  host: { flexShrink: 1, minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  hostAlone: { paddingEnd: spacing.sm },
  names: { flexShrink: 1 },
  followButton: { paddingHorizontal: spacing.md, borderRadius: radii.pill },
  supporters: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
}));
