import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DirectionView } from '../../components/ui/DirectionView';
import { createStyles } from '../../theme/createStyles';
import { SeatAvatar } from '../games/table/SeatAvatar';
import { useSeatName } from '../games/table/seats';
import { SpeechBubble } from '../games/table/SpeechBubble';
import { useTable } from '../games/table/TableContext';
import { TableText } from '../games/table/TableLabel';
import type { HandView } from './types';

/** From left to right, as distances from the viewer's seat: the next player sits on the right. */
const SEAT_OFFSETS = [3, 2, 1];

/** The other three seats, and the quick phrase that anyone is saying. */
export function Opponents({ view, isCompact }: { view: HandView; isCompact: boolean }): ReactElement {
  const { t } = useTranslation(['hand', 'games']);
  const styles = useStyles();
  const { state, phrase } = useTable();
  const getSeatName = useSeatName();
  return (
    <DirectionView direction="ltr" style={styles.row}>
      {SEAT_OFFSETS.map((offset) => {
        const index = (view.seat + offset) % view.players.length;
        const seat = state.table.seats[index];
        const { cardCount = 0, openingValue = 0 } = view.players[index] ?? {};
        return (
          <DirectionView key={index} style={[styles.seat, state.turn?.seat === index && styles.acting]}>
            {seat && <SeatAvatar seat={seat} size={isCompact ? 26 : 36} />}
            <View style={styles.texts}>
              <TableText weight="bold">{getSeatName(index)}</TableText>
              <TableText variant="micro" color="textSecondary">
                {t('cardCount', { count: cardCount })}
              </TableText>
              {!isCompact && (
                <TableText variant="micro" color={openingValue ? 'action' : 'textSecondary'}>
                  {openingValue ? t('opened', { value: openingValue }) : t('notOpened')}
                </TableText>
              )}
            </View>
          </DirectionView>
        );
      })}
      {phrase && (
        <View style={styles.phrase}>
          <SpeechBubble tail="right" text={t(`games:phrases.${phrase.phrase}`)}>
            <TableText color="onGold">{getSeatName(phrase.seat)}</TableText>
          </SpeechBubble>
        </View>
      )}
    </DirectionView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: {
    zIndex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
  },
  seat: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.xxs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  acting: { borderColor: colors.goldAccent },
  texts: { flex: 1 },
  phrase: { position: 'absolute', top: '100%', width: '100%', alignItems: 'center', pointerEvents: 'none' },
}));
