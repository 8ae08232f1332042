import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhraseButton } from '../games/table/PhraseButton';
import { useTable } from '../games/table/TableContext';
import { TableFrame } from '../games/table/TableFrame';
import { useEffectOnChange } from '../games/useGameEffects';
import { Board } from './Board';
import { CallPanel } from './CallPanel';
import { HandFan } from './HandFan';
import { LastTrickButton } from './LastTrickButton';
import { PlayOptions } from './PlayOptions';
import { getRoundIndex, isAuction } from './round';
import { ScaledArea } from './ScaledArea';
import { ScorePill } from './ScorePill';
import { ScoreSheetButton } from './ScoreSheetButton';
import type { BalootView } from './types';
import { useCardSelection } from './useCardSelection';

const MIN_AUCTION_BOARD_HEIGHT = 250;
const MIN_BOARD_HEIGHT = 320;

export function BalootTable(): ReactElement | null {
  const { view } = useTable().state;
  return view?.game === 'baloot' ? <BalootMatch view={view} /> : null;
}

function BalootMatch({ view }: { view: BalootView }): ReactElement {
  const { t } = useTranslation('baloot');
  const { status } = useTable().state.table;
  const selection = useCardSelection(view);
  const { selectedCard, pressCard, playCard } = selection;
  const roundIndex = getRoundIndex(view);

  useEffectOnChange('deal', view.phase === 'roundOver' ? null : `${roundIndex}:${isAuction(view)}`);
  useEffectOnChange('call', view.calls.length || null);
  useEffectOnChange('card', view.trick.cards.at(-1) ?? view.lastTrick?.cards.at(-1) ?? null);

  function getHint(): string | undefined {
    if (view.legalCards.length > 0) {
      return t(selectedCard ? 'hints.playSelected' : 'hints.selectCard');
    }
    if (view.phase === 'playing' && view.contract?.buyer === view.seat) {
      return t('hints.buyer');
    }
    return view.dealer === view.seat ? t('hints.dealer') : undefined;
  }

  return (
    <TableFrame
      title={<ScorePill view={view} />}
      headerAction={<ScoreSheetButton view={view} />}
      hint={getHint()}
      actions={
        <>
          {view.lastTrick && <LastTrickButton trick={view.lastTrick} />}
          <PhraseButton />
        </>
      }
    >
      <ScaledArea minHeight={isAuction(view) ? MIN_AUCTION_BOARD_HEIGHT : MIN_BOARD_HEIGHT}>
        <Board view={view} onPlay={selectedCard ? () => playCard(selectedCard) : undefined} />
      </ScaledArea>
      {status === 'playing' && (
        <>
          {isAuction(view) ? <CallPanel view={view} /> : <PlayOptions view={view} selection={selection} />}
          <HandFan
            key={roundIndex}
            cards={view.hand}
            legalCards={view.legalCards}
            selectedCard={selectedCard}
            onPressCard={pressCard}
            onThrowCard={playCard}
          />
        </>
      )}
    </TableFrame>
  );
}
