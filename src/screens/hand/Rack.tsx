import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DirectionView } from '../../components/ui/DirectionView';
import { spacing } from '../../theme/tokens';
import { TableLabel } from '../games/table/TableLabel';
import { listCards, type Group } from './arrangement';
import { RackCard } from './RackCard';
import {
  getOrderAfterDrop,
  getRowCount,
  getRowHeight,
  LABEL_HEIGHT,
  layOutRack,
  type Slot,
} from './rackLayout';
import type { Point } from './types';
import type { Arrangement } from './useArrangement';

const MAX_RACK_WIDTH = 480;
/** The distance from the rack up to the piles. */
const DEAL_DISTANCE = 150;

interface RackProps {
  arrangement: Arrangement;
  cardWidth: number;
  /** Receives the card that is being dragged, and then undefined. */
  onDragChange: (card?: string) => void;
  onDropOnTable: (card: string, pointer: Point) => void;
}

/** The player's cards in one or two rows, with a label on each group that forms a meld. */
export function Rack({ arrangement, cardWidth, onDragChange, onDropOnTable }: RackProps): ReactElement {
  const { t } = useTranslation('hand');
  const { cards, groups, selectedCards } = arrangement;
  const width = Math.min(useWindowDimensions().width - 2 * spacing.md, MAX_RACK_WIDTH);
  const slots = layOutRack(cards, groups, { width, cardWidth });
  const groupedCards = listCards(groups);

  function dropCard(dropped: Slot, pointer: Point): void {
    if (dropped.y < -cardWidth) {
      onDropOnTable(dropped.card, pointer);
    } else {
      arrangement.setOrder(getOrderAfterDrop(slots, dropped, cardWidth));
    }
  }

  return (
    <DirectionView direction="ltr" style={styles.area}>
      <View
        role="group"
        aria-label={t('ownCards')}
        style={{ width, height: getRowCount(cards.length) * getRowHeight(cardWidth) }}
      >
        {groups.map((group) => (
          <GroupLabel key={group.cards[0]} group={group} slots={slots} cardWidth={cardWidth} />
        ))}
        {slots.map((slot, index) => (
          <RackCard
            key={`${arrangement.dealKey}:${slot.card}`}
            slot={slot}
            index={index}
            width={cardWidth}
            origin={{ x: (width - cardWidth) / 2, y: -DEAL_DISTANCE }}
            isGrouped={groupedCards.includes(slot.card)}
            isSelected={selectedCards.includes(slot.card)}
            onPress={() => arrangement.toggleCard(slot.card)}
            onDragChange={onDragChange}
            onDrop={dropCard}
          />
        ))}
      </View>
    </DirectionView>
  );
}

function GroupLabel({
  group,
  slots,
  cardWidth,
}: {
  group: Group;
  slots: Slot[];
  cardWidth: number;
}): ReactElement {
  const { t } = useTranslation('hand');
  const groupSlots = slots.filter((slot) => group.cards.includes(slot.card));
  const { x = 0, y = 0 } = groupSlots[0] ?? {};
  const width = (groupSlots.at(-1)?.x ?? x) + cardWidth - x;
  return (
    <View style={[styles.label, { width, transform: [{ translateX: x }, { translateY: y - LABEL_HEIGHT }] }]}>
      <TableLabel
        tone="gold"
        label={t(`groups.${group.meld.kind}`, { value: group.meld.value })}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { zIndex: 2, alignItems: 'center', marginBottom: spacing.xs },
  label: {
    position: 'absolute',
    start: 0,
    top: 0,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pill: { paddingVertical: 0 },
});
