import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Sheet } from '../../components/ui/Sheet';
import { spacing } from '../../theme/tokens';
import { PlayingCard } from '../games/cards/PlayingCard';
import { useSeatName } from '../games/table/seats';
import { TableLabel } from '../games/table/TableLabel';
import { listPlays } from './round';
import type { Trick } from './types';

/** Opens the previous trick, in play order. */
export function LastTrickButton({ trick }: { trick: Trick }): ReactElement {
  const { t } = useTranslation('baloot');
  const getSeatName = useSeatName();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="history" label={t('lastTrick')} variant="raised" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('lastTrick')}>
        <View style={styles.plays}>
          {listPlays(trick).map(({ card, seat }) => (
            <View key={card} style={styles.play}>
              <PlayingCard card={card} width={68} isHighlighted={seat === trick.winner} />
              <TableLabel label={getSeatName(seat)} tone={seat === trick.winner ? 'gold' : 'dark'} />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  plays: { flexDirection: 'row', paddingVertical: spacing.md },
  play: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
