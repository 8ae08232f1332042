import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';
import { CARD_ASPECT_RATIO, useCardName } from '../games/cards/cardCodes';
import { PlayingCard } from '../games/cards/PlayingCard';
import { tablePalette } from '../games/palette';
import { TableLabel, TableText } from '../games/table/TableLabel';
import { getFace } from './arrangement';
import type { HandView } from './types';
import type { Arrangement } from './useArrangement';
import type { DropTargets } from './useDropTargets';
import type { TurnActions } from './useTurnActions';

interface PilesProps {
  view: HandView;
  arrangement: Arrangement;
  actions: TurnActions;
  dropTargets: DropTargets;
  /** The card that is selected or dragged. */
  activeCard?: string;
  cardWidth: number;
  /** Stands beside the melds instead of below them, without captions. */
  isCompact: boolean;
}

/** The stock and the discard pile. Each lights up while it can be used. */
export function Piles({
  view,
  arrangement,
  actions,
  dropTargets,
  activeCard,
  cardWidth,
  isCompact,
}: PilesProps): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const getCardName = useCardName();
  const topFace = view.topDiscard && !arrangement.takenCard ? getFace(view.topDiscard) : null;
  const size = { width: cardWidth, height: cardWidth * CARD_ASPECT_RATIO };

  function getDiscardPileAction(): { label: string; onPress?: () => void } {
    if (arrangement.takenCard) {
      return { label: t('piles.returnDiscard'), onPress: arrangement.returnDiscard };
    }
    if (actions.canDiscard && activeCard) {
      return { label: t('piles.discardHere'), onPress: () => actions.discardCard(activeCard) };
    }
    const card = topFace ? getCardName(topFace) : t('piles.empty');
    return actions.canTakeDiscard
      ? { label: t('piles.takeDiscard', { card }), onPress: arrangement.takeDiscard }
      : { label: t('piles.topDiscard', { card }) };
  }
  const { label, onPress } = getDiscardPileAction();

  return (
    <View
      ref={dropTargets.register('piles')}
      collapsable={false}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      {!isCompact && (
        <View style={styles.caption}>
          <TableText variant="bodySmall" weight="bold" color="onHero">
            {t('piles.stock')}
          </TableText>
          <TableText color="onHero">{t('cardCount', { count: view.stockCount })}</TableText>
        </View>
      )}
      <Touchable
        aria-label={t('piles.draw')}
        disabled={!actions.canDraw}
        onPress={actions.drawCard}
        style={[styles.pile, actions.canDraw && styles.usable]}
      >
        <PlayingCard card={null} width={cardWidth} style={styles.lowerCard} />
        <PlayingCard card={null} width={cardWidth} />
        {isCompact && <TableLabel label={formatNumber(view.stockCount)} style={styles.stockCount} />}
      </Touchable>
      <Touchable
        aria-label={label}
        disabled={!onPress}
        onPress={onPress}
        style={[styles.pile, onPress && styles.usable]}
      >
        {topFace ? (
          <PlayingCard card={topFace} width={cardWidth} />
        ) : (
          <View style={[styles.vacant, size]}>
            <Icon name={arrangement.takenCard ? 'undo' : 'fire'} size={24} color="onHeroGold" />
          </View>
        )}
      </Touchable>
      {!isCompact && (
        <View style={[styles.caption, styles.discardCaption]}>
          <Icon name="fire" size={18} color="goldAccent" />
          <TableText variant="bodySmall" weight="bold" color="onHero">
            {t('piles.discardPile')}
          </TableText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: tablePalette.stitch,
    backgroundColor: tablePalette.dimmed,
  },
  compactRow: { gap: 0, borderTopWidth: 0 },
  stockCount: { position: 'absolute', bottom: 0, alignSelf: 'center' },
  caption: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  discardCaption: { flexDirection: 'row', gap: spacing.xxs },
  pile: { padding: 3, borderRadius: radii.tag },
  usable: { backgroundColor: colors.goldAccent, boxShadow: tablePalette.highlightShadow },
  lowerCard: { position: 'absolute', top: 3, start: 3, transform: [{ rotate: '5deg' }] },
  vacant: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag - 2,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tablePalette.rimLine,
    backgroundColor: tablePalette.label,
  },
}));
