import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useRoomStore } from '../../../store/room';
import { createStyles } from '../../../theme/createStyles';
import { SeatView } from './SeatView';

/** Four seats a row. While a contest fills the stage, the seats of the others form one compact row. */
export function SeatGrid(): ReactElement {
  const styles = useStyles();
  const seats = useRoomStore((state) => state.seats);
  const contestants = useRoomStore((state) => state.details?.contest?.contestants);

  if (contestants) {
    const otherSeats = seats.filter((seat) => !contestants.some(({ id }) => id === seat.userId));
    return (
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.compactRow}>
        {otherSeats.map((seat) => (
          <View key={seat.index} style={styles.compactCell}>
            <SeatView seat={seat} avatarSize={46} isCompact />
          </View>
        ))}
      </ScrollView>
    );
  }
  const isLarge = seats.length <= 8;
  return (
    <View style={styles.grid}>
      {seats.map((seat) => (
        <View key={seat.index} style={[styles.cell, isLarge ? styles.largeCell : styles.smallCell]}>
          <SeatView seat={seat} avatarSize={isLarge ? 64 : 52} isCompact={false} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.md },
  cell: { width: '25%', paddingTop: spacing.md },
  // The height includes a gift total, so that a first gift moves nothing.
  largeCell: { minHeight: 124 },
  smallCell: { minHeight: 112 },
  compactRow: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  compactCell: { width: 66 },
}));
