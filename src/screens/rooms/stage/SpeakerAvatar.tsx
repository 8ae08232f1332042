import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn, ZoomOut } from 'react-native-reanimated';

import { GiftTarget } from '../../../components/gifts/GiftTarget';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { SpeakingRing } from '../../../components/voice/SpeakingRing';
import type { Schemas } from '../../../services/api/types';
import { useRoomStore } from '../../../store/room';
import type { ColorRole } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { getRole, type RoomRole } from '../roles';
import { useVoiceState, type VoiceState } from '../session/hooks';
import { reactions, useReactionStore } from '../session/reactions';

interface Badge {
  icon: IconName;
  fill: ColorRole;
  color: ColorRole;
}

const VOICE_BADGES: Partial<Record<VoiceState, Badge>> = {
  speaking: { icon: 'waveform', fill: 'action', color: 'onAction' },
  muted: { icon: 'microphone-off', fill: 'errorSoft', color: 'error' },
  reconnecting: { icon: 'wifi-off', fill: 'warningSoft', color: 'warning' },
};

const ROLE_BADGES: Partial<Record<RoomRole, Badge>> = {
  owner: { icon: 'crown', fill: 'goldAccent', color: 'onGold' },
  moderator: { icon: 'shield-star', fill: 'surfaceRaised', color: 'action' },
};

/** An avatar with the member's speaking ring, microphone state, role and latest reaction. */
export function SpeakerAvatar({ member, size }: { member: Schemas['Member']; size: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const voiceState = useVoiceState(member.id);
  const role = useRoomStore((state) => getRole(state, member.id));
  const reaction = useReactionStore((state) =>
    state.visible.filter(({ userId }) => userId === member.id).at(-1),
  );

  const renderBadge = (badge: Badge | undefined, position: 'top' | 'bottom'): ReactElement | undefined =>
    badge && (
      <View style={[styles.badge, styles[position], { backgroundColor: colors[badge.fill] }]}>
        <Icon name={badge.icon} size={13} color={badge.color} />
      </View>
    );

  return (
    <GiftTarget userId={member.id}>
      {voiceState === 'speaking' && <SpeakingRing />}
      <Avatar
        member={member}
        size={size}
        style={[styles.avatar, voiceState === 'reconnecting' && styles.dimmed]}
      />
      {reaction && (
        <Animated.View entering={ZoomIn} exiting={ZoomOut} style={styles.reaction}>
          <Icon
            name={reactions[reaction.reaction].icon}
            color={reactions[reaction.reaction].color}
            size={size * 0.6}
          />
        </Animated.View>
      )}
      {renderBadge(ROLE_BADGES[role], 'top')}
      {renderBadge(VOICE_BADGES[voiceState], 'bottom')}
    </GiftTarget>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    position: 'absolute',
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.canvas,
  },
  top: { top: -5, start: -5 },
  bottom: { bottom: -4, end: -4 },
  avatar: { boxShadow: `0 0 0 2px ${colors.translucent}` },
  dimmed: { opacity: 0.45 },
  reaction: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
  },
}));
