import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import type { Schemas } from '../../../services/api/types';
import { useCurrentUser } from '../../../services/session/currentUser';
import { useRoomStore } from '../../../store/room';
import { modes } from '../modes';
import { findSeat } from '../roles';
import { useIsHost, useIsJoined, useRoomCommand } from '../session/hooks';
import { openSheet } from '../sheets/sheetStore';
import { ContestCard } from './ContestCard';
import { StageCard } from './StageCard';
import { TurnTimer } from './TurnTimer';

/** The timer of a discussion or the state of a contest. Chat mode has no card. */
export function ModeCard({ details }: { details: Schemas['RoomDetails'] }): ReactElement | null {
  const { mode, turn, contest } = details;
  if (contest) {
    return <ContestCard contest={contest} turn={turn} />;
  }
  if (turn?.userId) {
    return <DiscussionTurnCard turn={turn} speakerId={turn.userId} />;
  }
  return mode === 'chat' ? null : <IdleCard mode={mode} />;
}

function IdleCard({ mode }: { mode: 'discussion' | 'contest' }): ReactElement {
  const { t } = useTranslation('rooms');
  const isHost = useIsHost();
  const isJoined = useIsJoined();
  const isContest = mode === 'contest';
  return (
    <StageCard>
      <IconDisc {...modes[mode]} size={44} />
      <Text variant="bodySmall" weight="bold" style={styles.fill}>
        {t(isContest ? 'contest.idle' : 'turn.openFloor')}
      </Text>
      {isHost && (
        <Button
          size="small"
          label={t(isContest ? 'contest.setUp' : 'turn.give')}
          isDisabled={!isJoined}
          onPress={() => openSheet({ name: isContest ? 'contest' : 'turn' })}
        />
      )}
    </StageCard>
  );
}

function DiscussionTurnCard({
  turn,
  speakerId,
}: {
  turn: Schemas['RoomTurn'];
  speakerId: string;
}): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const isHost = useIsHost();
  const isJoined = useIsJoined();
  const isOwnTurn = useCurrentUser().id === speakerId;
  const name = useRoomStore((state) => findSeat(state, speakerId)?.member?.displayName ?? '');
  return (
    <StageCard>
      <TurnTimer turn={turn} size={56} />
      <Text aria-live="polite" variant="bodySmall" weight="bold" style={styles.fill}>
        {isOwnTurn ? t('turn.own') : t('turn.current', { name })}
      </Text>
      {(isHost || isOwnTurn) && (
        <Button
          size="small"
          variant="outlined"
          label={t('turn.end')}
          isDisabled={!isJoined}
          onPress={() => sendCommand('turn.end')}
        />
      )}
    </StageCard>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
