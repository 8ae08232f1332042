import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { PhraseButton } from '../games/table/PhraseButton';
import { SeatAvatar } from '../games/table/SeatAvatar';
import { useSeatName } from '../games/table/seats';
import { SpeechBubble } from '../games/table/SpeechBubble';
import { useTable } from '../games/table/TableContext';
import { TableFrame } from '../games/table/TableFrame';
import { TableLabel } from '../games/table/TableLabel';
import { TableTitle } from '../games/table/TableScaffold';
import type { Seat } from '../games/types';
import { useEffectOnChange } from '../games/useGameEffects';
import { Board } from './Board';
import { getMarkName, Mark } from './Mark';

function Player({ seat }: { seat: Seat }): ReactElement {
  const { t } = useTranslation('games');
  const { phrase } = useTable();
  const getSeatName = useSeatName();
  return (
    <View style={styles.player}>
      <SeatAvatar seat={seat} size={56} />
      <TableLabel label={getSeatName(seat.index)}>
        <Mark seat={seat.index} size={14} />
      </TableLabel>
      {phrase?.seat === seat.index && (
        <SpeechBubble text={t(`phrases.${phrase.phrase}`)} tail="left" style={styles.phrase} />
      )}
    </View>
  );
}

function TicTacToeMatch({ view }: { view: Schemas['TicTacToeView'] }): ReactElement {
  const { t } = useTranslation('tictactoe');
  const { seats, status } = useTable().state.table;
  const score = { own: seats[view.seat]?.winCount, other: seats[1 - view.seat]?.winCount };
  useEffectOnChange('card', view.cells.filter((seat) => seat >= 0).length || null);
  return (
    <TableFrame
      title={<TableTitle title={t('title')} subtitle={t('score', score)} />}
      hint={t('hint', { mark: t(`marks.${getMarkName(view.seat)}`) })}
      actions={<PhraseButton />}
    >
      {status === 'playing' && (
        <View style={styles.players}>
          {seats.map((seat) => (
            <Player key={seat.index} seat={seat} />
          ))}
        </View>
      )}
      <Board view={view} />
    </TableFrame>
  );
}

export function TicTacToeTable(): ReactElement | null {
  const { view } = useTable().state;
  return view?.game === 'tictactoe' ? <TicTacToeMatch view={view} /> : null;
}

const styles = StyleSheet.create({
  players: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.gutter,
    paddingTop: spacing.xl,
    zIndex: 1,
  },
  player: { flex: 1, alignItems: 'center', gap: spacing.sm },
  phrase: { position: 'absolute', top: -spacing.lg },
});
