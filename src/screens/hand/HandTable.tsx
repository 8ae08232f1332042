import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { showToast } from '../../components/ui/overlays';
import { spacing } from '../../theme/tokens';
import { Felt } from '../games/table/Felt';
import { PhraseButton } from '../games/table/PhraseButton';
import { useTable } from '../games/table/TableContext';
import { TableFrame } from '../games/table/TableFrame';
import { TableTitle } from '../games/table/TableScaffold';
import { useEffectOnChange } from '../games/useGameEffects';
import { LayOffSheet } from './LayOffSheet';
import { MeldPanel } from './MeldPanel';
import { Opponents } from './Opponents';
import { Piles } from './Piles';
import { Rack } from './Rack';
import { RoundSummary } from './RoundSummary';
import { ScoreSheetButton } from './ScoreSheetButton';
import { TableMelds } from './TableMelds';
import type { HandView, Point } from './types';
import { useArrangement } from './useArrangement';
import { useDropTargets } from './useDropTargets';
import { useTurnActions } from './useTurnActions';

/** A window shorter than this gets smaller cards. */
const MIN_REGULAR_HEIGHT = 720;
const CARD_WIDTHS = { regular: 54, compact: 40 };

export function HandTable(): ReactElement | null {
  const { view } = useTable().state;
  return view?.game === 'hand' ? <HandMatch view={view} /> : null;
}

function HandMatch({ view }: { view: HandView }): ReactElement {
  const { t } = useTranslation('hand');
  const { table, turn } = useTable().state;
  const arrangement = useArrangement(view);
  const actions = useTurnActions(view, arrangement);
  const dropTargets = useDropTargets();
  const [draggedCard, setDraggedCard] = useState<string>();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const cardWidth = CARD_WIDTHS[isCompact ? 'compact' : 'regular'];
  const { groups, selectedCards, takenCard } = arrangement;
  const activeCard = draggedCard ?? (selectedCards.length === 1 ? selectedCards[0] : undefined);
  const result = view.phase === 'roundOver' ? view.sheet.at(-1) : undefined;
  const isPlaying = table.status === 'playing';
  // A short screen needs the rack's space for the round's result.
  const isRackVisible = isPlaying && !(result && isCompact);

  useEffectOnChange('deal', arrangement.dealKey);
  useEffectOnChange('call', view.melds.length || null);
  useEffectOnChange('card', view.players.map((player) => player.cardCount).join());

  function getHint(): string {
    if (turn?.seat !== view.seat) {
      return t(result ? 'hints.nextRound' : 'hints.arrange');
    }
    if (takenCard) {
      return t('hints.meldTakenCard');
    }
    if (view.phase === 'draw') {
      return t(actions.canTakeDiscard ? 'hints.drawOrTake' : 'hints.draw');
    }
    if (actions.canMeld) {
      return t('hints.meld');
    }
    return t(view.legalLayOffs.length > 0 ? 'hints.layOff' : 'hints.discard');
  }

  function dropOnTable(card: string, pointer: Point): void {
    const isOverMelds = dropTargets.containsPoint('melds', pointer);
    const isOverPiles = dropTargets.containsPoint('piles', pointer);
    const meldIndex = view.melds.findIndex((_, index) => dropTargets.containsPoint(index, pointer));
    const group = groups.find(({ cards }) => cards.includes(card));
    if (isOverPiles && card === takenCard) {
      arrangement.returnDiscard();
    } else if (isOverPiles && actions.canDiscard) {
      actions.discardCard(card);
    } else if (isOverMelds && actions.listLayOffs(card, meldIndex).length > 0) {
      actions.layOffCard(card, meldIndex);
    } else if (isOverMelds && group && actions.canMeld) {
      // An opening, or a move that takes the discard, needs its groups together.
      actions.layGroups(view.requiredValue > 0 || takenCard ? groups : [group]);
    } else if (isOverMelds && actions.canDiscard) {
      showToast(t('hints.invalidDrop'), 'info');
    }
  }

  const boardProps = { view, actions, dropTargets, activeCard, isCompact };
  return (
    <TableFrame
      title={
        <TableTitle
          title={t('tableTitle')}
          subtitle={t('round', { number: view.roundNumber, total: view.roundCount })}
        />
      }
      headerAction={<ScoreSheetButton view={view} />}
      hint={getHint()}
      actions={
        actions.canMeld ? (
          <Button
            label={t('actions.meld')}
            variant="gold"
            size="small"
            onPress={() => actions.layGroups(groups)}
          />
        ) : (
          <PhraseButton />
        )
      }
    >
      {isPlaying && <Opponents view={view} isCompact={isCompact} />}
      <Felt cornerRadius={30} style={styles.felt}>
        <View style={[StyleSheet.absoluteFill, isCompact && styles.compactBoard]}>
          <TableMelds {...boardProps} />
          <Piles {...boardProps} arrangement={arrangement} cardWidth={cardWidth} />
          {result && <RoundSummary view={view} result={result} />}
        </View>
      </Felt>
      {isRackVisible && (
        <>
          {!result && <MeldPanel view={view} arrangement={arrangement} actions={actions} />}
          <Rack
            arrangement={arrangement}
            cardWidth={cardWidth}
            onDragChange={setDraggedCard}
            onDropOnTable={dropOnTable}
          />
        </>
      )}
      <LayOffSheet actions={actions} />
    </TableFrame>
  );
}

const styles = StyleSheet.create({
  compactBoard: { flexDirection: 'row' },
  felt: { flex: 1, marginHorizontal: spacing.sm, marginTop: spacing.xs },
});
