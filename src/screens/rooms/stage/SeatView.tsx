import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { IconLabel } from '../../../components/ui/IconLabel';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { useCurrentUser } from '../../../services/session/currentUser';
import { useRoomStore } from '../../../store/room';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { getGivenName } from '../../../utils/text';
import {
  useIsHost,
  useIsJoined,
  useOwnRequest,
  useOwnSeat,
  useRoomCommand,
  useVoiceState,
} from '../session/hooks';
import { openSheet } from '../sheets/sheetStore';
import { SpeakerAvatar } from './SpeakerAvatar';

interface SeatViewProps {
  seat: Schemas['RoomSeat'];
  avatarSize: number;
  /** Leaves out the gift total. */
  isCompact: boolean;
}

export const SeatView = memo(function Seat(props: SeatViewProps): ReactElement {
  const { member } = props.seat;
  return member ? <OccupiedSeat {...props} member={member} /> : <EmptySeat {...props} />;
});

function OccupiedSeat({
  seat,
  member,
  avatarSize,
  isCompact,
}: SeatViewProps & { member: Schemas['Member'] }): ReactElement {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const voiceState = useVoiceState(member.id);
  const giftCoins = useRoomStore((state) => state.giftCoinsByUser[member.id] ?? 0);
  const name = useCurrentUser().id === member.id ? t('you') : member.displayName;
  return (
    <Touchable
      aria-label={t('seat.memberLabel', {
        number: seat.index + 1,
        name,
        state: t(`seat.${voiceState}`),
      })}
      onPress={() => openSheet({ name: 'member', member })}
      style={styles.seat}
    >
      <SpeakerAvatar member={member} size={avatarSize} />
      <MemberName
        member={{ ...member, displayName: getGivenName(name) }}
        variant={isCompact ? 'caption' : 'bodySmall'}
        weight={isCompact ? 'regular' : 'bold'}
        style={styles.caption}
      />
      {!isCompact && giftCoins > 0 && (
        <IconLabel icon="gift-outline" label={formatNumber(giftCoins)} variant="caption" color="goldText" />
      )}
    </Touchable>
  );
}

function EmptySeat({ seat: { index, locked }, avatarSize }: SeatViewProps): ReactElement {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const sendCommand = useRoomCommand();
  const isJoined = useIsJoined();
  const isHost = useIsHost();
  const isSeated = useOwnSeat() !== undefined;
  const request = useOwnRequest();
  const isRequested = !locked && request?.kind === 'request' && request.index === index;
  const state = locked ? 'locked' : isRequested ? 'requested' : 'free';

  const handlePress = (): void => {
    if (isHost) {
      openSheet({ name: 'emptySeat', index });
    } else if (isRequested) {
      sendCommand('seat.cancel');
    } else {
      sendCommand(isSeated ? 'seat.take' : 'seat.request', { index });
    }
  };

  return (
    <Touchable
      aria-label={t('seat.label', { number: index + 1, state: t(`seat.${state}`) })}
      disabled={!isJoined || (locked && !isHost)}
      onPress={handlePress}
      style={styles.seat}
    >
      <View style={[styles.circle, styles[state], { width: avatarSize, height: avatarSize }]}>
        <Icon name={EMPTY_SEAT_ICONS[state]} size={avatarSize * 0.38} color={EMPTY_SEAT_COLORS[state]} />
      </View>
      <Text
        variant="caption"
        color={isRequested ? 'goldText' : 'textSecondary'}
        numberOfLines={1}
        style={styles.caption}
      >
        {t(`seat.${state}`)}
      </Text>
    </Touchable>
  );
}

const EMPTY_SEAT_ICONS = { free: 'plus', locked: 'lock-outline', requested: 'hand-back-right' } as const;
const EMPTY_SEAT_COLORS = { free: 'action', locked: 'textTertiary', requested: 'goldText' } as const;

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  seat: { alignItems: 'center', paddingHorizontal: spacing.xxs },
  // The backing keeps a name legible over the moon and the lit walls of a background.
  caption: {
    marginTop: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, borderWidth: 1 },
  free: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.surfaceRaised },
  requested: { borderColor: colors.goldAccent, backgroundColor: colors.warningSoft },
  locked: { borderColor: colors.translucent, backgroundColor: colors.surface },
}));
