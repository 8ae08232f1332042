import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { SpeakingRing } from '../../../components/voice/SpeakingRing';
import type { ColorRole } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import type { Seat } from '../types';
import { useTable } from './TableContext';
import { TimerRing } from './TimerRing';

type SeatStatus = 'disconnected' | 'speaking' | 'muted';

const RING_GAP = 12;

const STATUS_BADGES: Record<SeatStatus, { icon: IconName; color: ColorRole; fill: ColorRole }> = {
  disconnected: { icon: 'wifi-off', color: 'warning', fill: 'warningSoft' },
  speaking: { icon: 'waveform', color: 'onAction', fill: 'action' },
  muted: { icon: 'microphone-off', color: 'error', fill: 'errorSoft' },
};

function useSeatStatus(seat: Seat): SeatStatus | null {
  const { state, voice } = useTable();
  if (!seat.userId) {
    return null;
  }
  if (!seat.isConnected) {
    return 'disconnected';
  }
  if (seat.isMuted) {
    return seat.index === state.ownSeat ? null : 'muted';
  }
  return voice.speakingUserIds.includes(seat.userId) ? 'speaking' : null;
}

/** A seat's member, bot or vacancy, with the turn timer, the speaking ring and a status badge. */
export function SeatAvatar({ seat, size = 48 }: { seat: Seat; size?: number }): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { colors } = useTheme();
  const { state, turnEndsAtMs } = useTable();
  const status = useSeatStatus(seat);
  const square = { width: size, height: size };
  return (
    <View style={[styles.center, square]}>
      {status === 'speaking' && <SpeakingRing />}
      {state.turn?.seat === seat.index && (
        <TimerRing size={size + RING_GAP} endsAtMs={turnEndsAtMs} durationMs={state.turn.durationMs} />
      )}
      {seat.member ? (
        <Avatar member={seat.member} size={size} style={styles.avatar} />
      ) : (
        <View style={[styles.center, styles.disc, !seat.isBot && styles.vacant, square]}>
          <Icon
            name={seat.isBot ? 'robot-outline' : 'account-plus-outline'}
            size={size * 0.5}
            color="action"
          />
        </View>
      )}
      {status && (
        <View
          accessible
          role="img"
          aria-label={t(`seat.status.${status}`, { name: seat.member?.displayName })}
          style={[styles.center, styles.badge, { backgroundColor: colors[STATUS_BADGES[status].fill] }]}
        >
          <Icon name={STATUS_BADGES[status].icon} size={13} color={STATUS_BADGES[status].color} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  center: { alignItems: 'center', justifyContent: 'center' },
  avatar: { borderWidth: 2, borderColor: colors.canvas },
  disc: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
  },
  vacant: { borderStyle: 'dashed', borderColor: colors.textSecondary, backgroundColor: colors.surface },
  badge: {
    position: 'absolute',
    bottom: -4,
    left: -4,
    width: 23,
    height: 23,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.canvas,
  },
}));
