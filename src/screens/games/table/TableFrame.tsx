import type { ReactElement, ReactNode } from 'react';
import { useKeepAwake } from '../../../services/native/useKeepAwake';
import { useEffectOnChange } from '../useGameEffects';
import { getMatchOutcome, MatchResult } from './MatchResult';
import { PlayerBar } from './PlayerBar';
import { useTable } from './TableContext';
import { TableScaffold, type TableScaffoldProps } from './TableScaffold';

interface TableFrameProps extends TableScaffoldProps {
  /** One line under whose turn it is. */
  hint?: string;
  /** Up to two buttons beside the microphone, such as a `PhraseButton`. */
  actions?: ReactNode;
}

/** The frame of a match. Below `children` it shows the viewer's seat, and at the end the result. */
export function TableFrame({ hint, actions, children, ...scaffoldProps }: TableFrameProps): ReactElement {
  const { state } = useTable();
  const isFinished = state.table.status === 'finished';
  useKeepAwake();
  useEffectOnChange('turn', state.turn?.seat === state.ownSeat ? state.turn.number : null);
  useEffectOnChange(getMatchOutcome(state) === 'lost' ? 'loss' : 'win', isFinished ? state.matchIndex : null);
  return (
    <TableScaffold {...scaffoldProps}>
      {children}
      {isFinished ? <MatchResult /> : <PlayerBar hint={hint} actions={actions} />}
    </TableScaffold>
  );
}
