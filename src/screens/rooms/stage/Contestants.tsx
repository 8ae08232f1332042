import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Icon } from '../../../components/ui/Icon';
import { MemberName } from '../../../components/ui/MemberName';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { useCurrentUser } from '../../../services/session/currentUser';
import { useRoomStore } from '../../../store/room';
import { createStyles } from '../../../theme/createStyles';
import { useIsJoined, useRoomCommand } from '../session/hooks';
import { openSheet } from '../sheets/sheetStore';
import { SpeakerAvatar } from './SpeakerAvatar';
import { TurnTimer } from './TurnTimer';

export interface ContestProps {
  contest: Schemas['Contest'];
  turn?: Schemas['RoomTurn'];
}

/** Two contestants who face each other across the timer. */
export function ContestDuel({ contest, turn }: ContestProps): ReactElement {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const { contestants, voteCounts, phase } = contest;
  return (
    <>
      <View style={styles.duel}>
        {contestants.map((member, index) => (
          <Fragment key={member.id}>
            {index === 1 && (
              <View style={styles.center}>
                {turn ? (
                  <TurnTimer turn={turn} size={76} />
                ) : (
                  <Icon name="sword-cross" size={32} color="textTertiary" />
                )}
              </View>
            )}
            <Touchable
              aria-label={member.displayName}
              onPress={() => openSheet({ name: 'member', member })}
              style={styles.duelist}
            >
              <SpeakerAvatar member={member} size={68} />
              <MemberName member={member} style={styles.duelistName} />
              {phase === 'turns' && (
                <Text variant="caption" color="textSecondary">
                  {t(turn?.userId === member.id ? 'contest.performing' : 'contest.waiting')}
                </Text>
              )}
            </Touchable>
          </Fragment>
        ))}
      </View>
      <View style={styles.tally}>
        {voteCounts.map((count, index) => (
          <Text key={index} variant="bodySmall" weight="bold" color={index === 0 ? 'goldText' : 'action'}>
            {t('counts.votes', { count })}
          </Text>
        ))}
      </View>
      <View style={styles.shares}>
        {voteCounts.map((count, index) => (
          <View
            key={index}
            style={[styles.share, index === 0 && styles.firstShare, { flexGrow: count * 100 + 1 }]}
          />
        ))}
      </View>
      <View style={styles.row}>
        {contestants.map((member) => (
          <VoteButton key={member.id} contest={contest} member={member} style={styles.fill} />
        ))}
      </View>
    </>
  );
}

export function ContestantList({ contest, turn }: ContestProps): ReactElement[] {
  const { t } = useTranslation('rooms');
  const styles = useStyles();
  const totalCount = contest.voteCounts.reduce((sum, count) => sum + count, 0);
  return contest.contestants.map((member, index) => {
    const count = contest.voteCounts[index] ?? 0;
    const votes = t('counts.votes', { count });
    const isPerforming = turn?.userId === member.id;
    return (
      <View key={member.id} style={[styles.row, styles.listRow]}>
        <Touchable aria-label={member.displayName} onPress={() => openSheet({ name: 'member', member })}>
          <SpeakerAvatar member={member} size={44} />
        </Touchable>
        <View style={styles.fill}>
          <MemberName member={member} color={isPerforming ? 'goldText' : 'text'} />
          <ProgressBar
            progress={count / Math.max(totalCount, 1)}
            label={votes}
            color="goldAccent"
            height={6}
          />
          <Text variant="caption" color="textSecondary">
            {isPerforming ? `${t('contest.performing')} · ${votes}` : votes}
          </Text>
        </View>
        <VoteButton contest={contest} member={member} />
      </View>
    );
  });
}

interface VoteButtonProps extends ContestProps {
  member: Schemas['Member'];
  style?: StyleProp<ViewStyle>;
}

function VoteButton({ contest, member, style }: VoteButtonProps): ReactElement | null {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const isJoined = useIsJoined();
  const ownId = useCurrentUser().id;
  const votedForId = useRoomStore((state) => state.votedForId);
  const styles = useStyles();
  if (contest.phase === 'finished' || contest.contestants.some(({ id }) => id === ownId)) {
    return null;
  }
  if (votedForId === member.id) {
    return (
      <View style={[styles.voted, style]}>
        <Icon name="check" size={18} color="onGold" />
        <Text variant="bodySmall" weight="bold" color="onGold">
          {t('contest.voted')}
        </Text>
      </View>
    );
  }

  const castVote = async (): Promise<void> => {
    useRoomStore.setState({ votedForId: member.id });
    if (!(await sendCommand('contest.vote', { userId: member.id }))) {
      useRoomStore.setState({ votedForId: null });
    }
  };
  return (
    <Button
      size="small"
      variant="outlined"
      label={t('contest.vote')}
      accessibilityLabel={t('contest.voteFor', { name: member.displayName })}
      isDisabled={!isJoined || votedForId !== null}
      onPress={castVote}
      style={style}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  listRow: { paddingVertical: spacing.xxs },
  fill: { flex: 1 },
  duel: { flexDirection: 'row', paddingTop: spacing.sm },
  duelist: { flex: 1, alignItems: 'center' },
  duelistName: { marginTop: spacing.sm, maxWidth: '100%' },
  center: { width: 84, height: 76, alignItems: 'center', justifyContent: 'center' },
  tally: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -spacing.xs },
  shares: { flexDirection: 'row', gap: spacing.xxs, marginBottom: spacing.xs },
  share: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.action },
  firstShare: { backgroundColor: colors.goldAccent },
  voted: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.goldAccent,
  },
}));
