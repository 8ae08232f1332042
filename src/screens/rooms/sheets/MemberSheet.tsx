import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '../../../components/member/FollowButton';
import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { MemberName } from '../../../components/ui/MemberName';
import { askConfirmation } from '../../../components/ui/overlays';
import { Tag } from '../../../components/ui/Tag';
import { openTarget } from '../../../navigation/links';
import type { Schemas } from '../../../services/api/types';
import { useCurrentUser } from '../../../services/session/currentUser';
import { useRoomStore } from '../../../store/room';
import { spacing } from '../../../theme/tokens';
import { findSeat, getRole, hasAuthorityOver } from '../roles';
import { openGiftTray } from '../session/gifts';
import { useIsJoined, useOwnRole, useRoomCommand } from '../session/hooks';
import { useInviteToSeat } from './AudienceSheets';
import { RoomSheet, SheetActions, type SheetAction } from './RoomSheet';
import { closeSheet } from './sheetStore';
import { useModerationRows } from './useModerationRows';

interface MemberSheetProps {
  member: Schemas['Member'];
  /** The chat message through which the card was opened. */
  messageId?: string;
}

function useHostActions({ id: userId, displayName }: Schemas['Member']): SheetAction[] {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const inviteToSeat = useInviteToSeat();
  const ownRole = useOwnRole();
  const isDisabled = !useIsJoined();
  const role = useRoomStore((state) => getRole(state, userId));
  const seat = useRoomStore((state) => findSeat(state, userId));
  if (!hasAuthorityOver(ownRole, role)) {
    return [];
  }

  const isModerator = role === 'moderator';
  const kickMember = async (): Promise<void> => {
    const title = t('member.kick');
    const message = t('member.kickMessage', { name: displayName });
    if (
      await askConfirmation({
        title,
        message,
        confirmLabel: title,
        isDestructive: true,
        icon: 'account-remove-outline',
      })
    ) {
      await sendCommand('room.kick', { userId });
    }
  };
  const actions: (SheetAction | false)[] = [
    !!seat && {
      title: t(seat.muted ? 'member.unmute' : 'member.mute'),
      icon: seat.muted ? 'microphone-outline' : 'microphone-off',
      onPress: () => sendCommand('seat.mute', { userId, muted: !seat.muted }),
    },
    seat
      ? {
          title: t('member.remove'),
          icon: 'arrow-down',
          onPress: () => sendCommand('seat.remove', { userId }),
        }
      : {
          title: t('member.invite'),
          icon: 'microphone-plus',
          timing: 'afterClosing',
          onPress: () => inviteToSeat(userId),
        },
    ownRole === 'owner' && {
      title: t(isModerator ? 'member.dismiss' : 'member.appoint'),
      icon: isModerator ? 'shield-off-outline' : 'shield-star-outline',
      onPress: () => sendCommand('room.setModerator', { userId, isModerator: !isModerator }),
    },
    {
      title: t('member.kick'),
      icon: 'account-remove-outline',
      isDestructive: true,
      timing: 'afterClosing',
      onPress: kickMember,
    },
  ];
  return actions.filter((action) => action !== false).map((action) => ({ ...action, isDisabled }));
}

export function MemberSheet({ member, messageId }: MemberSheetProps): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const hostActions = useHostActions(member);
  const isDisabled = !useIsJoined();
  const isSelf = useCurrentUser().id === member.id;
  const role = useRoomStore((state) => getRole(state, member.id));
  const seat = useRoomStore((state) => findSeat(state, member.id));
  const canReceiveGift = !isSelf && (seat !== undefined || role === 'owner');
  const { reportRow, blockRow, reportSheet } = useModerationRows({
    author: member,
    target: messageId
      ? { targetType: 'chatMessage', targetId: messageId }
      : { targetType: 'user', targetId: member.id },
  });

  return (
    <RoomSheet>
      <View style={styles.identity}>
        <Avatar member={member} size={80} />
        <MemberName member={member} variant="title" numberOfLines={2} />
        <View style={styles.row}>
          <Tag tone={role === 'owner' ? 'gold' : 'green'} label={t(`member.${role}`)} />
          <Tag
            tone="blue"
            icon="star-four-points-outline"
            label={t('member.reputation', { total: member.reputation })}
          />
        </View>
      </View>
      <View style={styles.buttons}>
        {canReceiveGift && (
          <Button
            size="small"
            variant="gold"
            icon="gift"
            label={t('member.gift')}
            isDisabled={isDisabled}
            onPress={() => closeSheet(() => openGiftTray(member.id))}
            style={styles.button}
          />
        )}
        <FollowButton member={member} style={styles.button} />
        <Button
          size="small"
          variant="soft"
          label={t('member.profile')}
          onPress={() => closeSheet(() => openTarget({ targetType: 'user', targetId: member.id }))}
          style={styles.button}
        />
      </View>
      <SheetActions
        actions={[
          ...hostActions,
          isSelf &&
            !!seat && {
              isDisabled,
              title: t('seat.leave'),
              icon: 'arrow-down',
              onPress: () => sendCommand('seat.leave'),
            },
        ]}
      />
      <SheetActions
        actions={[
          reportRow && { ...reportRow, title: t(messageId ? 'member.reportMessage' : 'member.report') },
          blockRow,
        ]}
      />
      {reportSheet}
    </RoomSheet>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
