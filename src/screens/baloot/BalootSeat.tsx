import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { CardFan } from '../games/cards/CardFan';
import { SeatAvatar } from '../games/table/SeatAvatar';
import { getSeatPosition, useSeatName } from '../games/table/seats';
import { SeatSlot } from '../games/table/SeatSlot';
import { SpeechBubble } from '../games/table/SpeechBubble';
import { useTable } from '../games/table/TableContext';
import { TableLabel, TableText } from '../games/table/TableLabel';
import type { Seat } from '../games/types';
import { getSpeech } from './callLabels';
import type { BalootView } from './types';

/** Another player: their face-down hand, avatar, name and roles. */
export function BalootSeat({ seat, view }: { seat: Seat; view: BalootView }): ReactElement {
  const { t } = useTranslation(['baloot', 'games']);
  const name = useSeatName()(seat.index);
  const position = getSeatPosition(seat.index, view.seat);
  const isPartner = position === 'top';
  const isBuyer = view.phase === 'playing' && view.contract?.buyer === seat.index;
  const hiddenCards = Array.from({ length: view.handCounts[seat.index] ?? 0 }, () => null);
  return (
    <SeatSlot position={position}>
      <CardFan cards={hiddenCards} cardWidth={20} spacing={0.26} stepDegrees={9} style={styles.hand} />
      <SeatAvatar seat={seat} />
      <View style={[styles.labels, isPartner && styles.labelRow]}>
        <TableLabel label={name} style={styles.name}>
          {isPartner && <TableText color="action">{t('games:seat.partner')}</TableText>}
        </TableLabel>
        {seat.isBot && <TableLabel label={t('games:seat.bot')} tone={seat.userId ? 'gold' : 'dark'} />}
        {isBuyer && <TableLabel label={t('buyer')} tone="action" />}
        {view.dealer === seat.index && !isBuyer && <TableLabel label={t('dealer')} tone="gold" />}
      </View>
    </SeatSlot>
  );
}

/** A seat's call, announcement or quick phrase. */
export function SeatSpeech({
  seatIndex,
  view,
}: {
  seatIndex: number;
  view: BalootView;
}): ReactElement | null {
  const { t } = useTranslation('baloot');
  const { t: translateGames } = useTranslation('games');
  const { phrase } = useTable();
  const position = getSeatPosition(seatIndex, view.seat);
  const speech =
    phrase?.seat === seatIndex
      ? { text: translateGames(`phrases.${phrase.phrase}`), cards: [] }
      : getSpeech(t, view, seatIndex);
  if (!speech) {
    return null;
  }
  return (
    <SpeechBubble
      text={speech.text}
      tail={position === 'right' ? 'right' : 'left'}
      style={[styles.speech, styles[position]]}
    >
      {speech.cards.length > 0 && (
        <CardFan cards={speech.cards} cardWidth={30} spacing={0.56} stepDegrees={0} />
      )}
    </SpeechBubble>
  );
}

const styles = StyleSheet.create({
  hand: { marginBottom: -18 },
  labels: { alignItems: 'center', gap: spacing.xxs, marginTop: spacing.xxs, maxWidth: '100%' },
  labelRow: { flexDirection: 'row', justifyContent: 'center', width: 240, maxWidth: 240 },
  name: { flexShrink: 1 },
  speech: { position: 'absolute' },
  top: { top: spacing.xxl, left: '50%', marginLeft: 36 },
  left: { bottom: '50%', marginBottom: 44, left: 40 },
  right: { bottom: '50%', marginBottom: 44, right: 40 },
  bottom: { bottom: spacing.sm, right: spacing.xxl },
});
