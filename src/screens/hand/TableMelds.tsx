import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { DirectionView } from '../../components/ui/DirectionView';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { joinDetails } from '../../utils/text';
import { useCardName } from '../games/cards/cardCodes';
import { CardFan } from '../games/cards/CardFan';
import { tablePalette } from '../games/palette';
import { useSeatName } from '../games/table/seats';
import { TableLabel, TableText } from '../games/table/TableLabel';
import { getFace } from './arrangement';
import type { HandView } from './types';
import type { DropTargets } from './useDropTargets';
import type { TurnActions } from './useTurnActions';

/** Cards shrink once the table holds more melds than this. */
const MAX_LARGE_MELD_COUNT = 4;
const LARGE_CARD_WIDTH = 40;
const SMALL_CARD_WIDTH = 29;

interface TableMeldsProps {
  view: HandView;
  actions: TurnActions;
  dropTargets: DropTargets;
  /** The card that is selected or dragged. The melds that take it light up. */
  activeCard?: string;
  isCompact: boolean;
}

/** The melds on the table, in one row for each player who has opened. */
export function TableMelds({
  view,
  actions,
  dropTargets,
  activeCard,
  isCompact,
}: TableMeldsProps): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const getSeatName = useSeatName();
  const getCardName = useCardName();
  const seats = [...new Set(view.melds.map((meld) => meld.seat))];
  const cardWidth =
    isCompact || view.melds.length > MAX_LARGE_MELD_COUNT ? SMALL_CARD_WIDTH : LARGE_CARD_WIDTH;

  function renderMeld(cards: string[], meldIndex: number): ReactElement {
    const faces = cards.map(getFace);
    const isTarget = actions.listLayOffs(activeCard, meldIndex).length > 0;
    return (
      <View key={meldIndex} ref={dropTargets.register(meldIndex)} collapsable={false}>
        <Touchable
          aria-label={t('tableMeld', { cards: joinDetails(faces.map(getCardName)) })}
          disabled={!isTarget}
          onPress={() => activeCard && actions.layOffCard(activeCard, meldIndex)}
          style={[styles.meld, isTarget && styles.target]}
        >
          <DirectionView direction="ltr">
            <CardFan cards={faces} cardWidth={cardWidth} spacing={0.56} stepDegrees={0} />
          </DirectionView>
        </Touchable>
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label={t('tableMelds')}
      ref={dropTargets.register('melds')}
      collapsable={false}
      style={styles.area}
    >
      <ScrollView contentContainerStyle={styles.content} persistentScrollbar>
        {seats.map((seat) => (
          <View key={seat} style={[styles.row, isCompact && styles.compactRow]}>
            {isCompact ? (
              <TableText variant="micro" color="onHero">
                {getSeatName(seat)}
              </TableText>
            ) : (
              <View style={styles.owner}>
                <TableLabel label={getSeatName(seat)} tone={seat === view.seat ? 'action' : 'dark'} />
              </View>
            )}
            <View style={styles.melds}>
              {view.melds.map((meld, meldIndex) => meld.seat === seat && renderMeld(meld.cards, meldIndex))}
            </View>
          </View>
        ))}
        {seats.length === 0 && (
          <TableText variant="bodySmall" color="onHero" align="center" numberOfLines={2}>
            {t('emptyTable', { value: view.requiredValue })}
          </TableText>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  area: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxs, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  compactRow: { flexDirection: 'column', alignItems: 'flex-start', gap: 0 },
  owner: { width: 70, alignItems: 'center' },
  melds: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxs },
  meld: { padding: spacing.xxs, borderRadius: radii.tag },
  target: { backgroundColor: colors.goldAccent, boxShadow: tablePalette.highlightShadow },
}));
