import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow, ChipSelect } from '../../../components/ui/ChipRow';
import { Field } from '../../../components/ui/Field';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useRoomStore } from '../../../store/room';
import { formatDuration, formatNumber } from '../../../utils/numbers';
import { getSpeakers } from '../roles';
import { useIsJoined, useRoomCommand } from '../session/hooks';
import { RoomSheet } from './RoomSheet';
import { closeSheet } from './sheetStore';

const TURN_DURATIONS_SECONDS = [30, 60, 120, 180, 300];
const DEFAULT_TURN_SECONDS = 120;
const ROUND_COUNTS = [1, 2, 3, 4, 5];
const MIN_CONTESTANT_COUNT = 2;

function DurationField({
  value,
  onChange,
}: {
  value: number;
  onChange: (seconds: number) => void;
}): ReactElement {
  const { t } = useTranslation('rooms');
  const options = TURN_DURATIONS_SECONDS.map((seconds) => ({
    value: seconds,
    label: formatDuration(seconds),
  }));
  return (
    <Field label={t('turn.duration')}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function TurnSheet(): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const isJoined = useIsJoined();
  const speakers = useRoomStore(useShallow(getSpeakers));
  const [userId, setUserId] = useState('');
  const [durationSeconds, setDurationSeconds] = useState(DEFAULT_TURN_SECONDS);
  const isValid = speakers.some(({ id }) => id === userId);

  const startTurn = async (): Promise<void> => {
    if (await sendCommand('turn.start', { userId, durationSeconds })) {
      closeSheet();
    }
  };
  return (
    <RoomSheet
      title={t('turn.give')}
      footer={
        <Button
          icon="timer-outline"
          label={t('turn.start')}
          isDisabled={!isJoined || !isValid}
          onPress={startTurn}
        />
      }
    >
      <Field label={t('turn.speaker')} hint={t(speakers.length === 0 ? 'turn.noSpeakers' : 'turn.hint')}>
        <ChipSelect
          isWrapping
          options={speakers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={userId}
          onChange={setUserId}
        />
      </Field>
      <DurationField value={durationSeconds} onChange={setDurationSeconds} />
    </RoomSheet>
  );
}

export function ContestSheet(): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  const isJoined = useIsJoined();
  const speakers = useRoomStore(useShallow(getSpeakers));
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [roundCount, setRoundCount] = useState(1);
  const [turnSeconds, setTurnSeconds] = useState(DEFAULT_TURN_SECONDS);
  const contestantIds = chosenIds.filter((chosenId) => speakers.some(({ id }) => id === chosenId));

  const toggleContestant = (id: string): void =>
    setChosenIds(
      chosenIds.includes(id) ? chosenIds.filter((chosenId) => chosenId !== id) : [...chosenIds, id],
    );
  const startContest = async (): Promise<void> => {
    if (await sendCommand('contest.start', { contestantIds, roundCount, turnSeconds })) {
      closeSheet();
    }
  };
  return (
    <RoomSheet
      title={t('contest.setUp')}
      footer={
        <Button
          variant="gold"
          icon="trophy-outline"
          label={t('contest.start')}
          isDisabled={!isJoined || contestantIds.length < MIN_CONTESTANT_COUNT}
          onPress={startContest}
        />
      }
    >
      <Field label={t('contest.contestants')} hint={t('contest.needsTwo')}>
        <ChipRow isWrapping>
          {speakers.map(({ id, displayName }) => (
            <Chip
              key={id}
              label={displayName}
              isSelected={chosenIds.includes(id)}
              onPress={() => toggleContestant(id)}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label={t('contest.rounds')}>
        <SegmentedControl
          options={ROUND_COUNTS.map((count) => ({ value: count, label: formatNumber(count) }))}
          value={roundCount}
          onChange={setRoundCount}
        />
      </Field>
      <DurationField value={turnSeconds} onChange={setTurnSeconds} />
    </RoomSheet>
  );
}
