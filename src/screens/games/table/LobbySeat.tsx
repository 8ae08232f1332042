import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { askConfirmation } from '../../../components/ui/overlays';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { tableGames } from '../tableGames';
import type { Seat } from '../types';
import { SeatAvatar } from './SeatAvatar';
import { getSeatPosition, isSeatEmpty, useSeatName } from './seats';
import { SeatSlot } from './SeatSlot';
import { useTable } from './TableContext';
import { TableLabel } from './TableLabel';

const AVATAR_SIZE = 60;

/** In the lobby seat 0 stays at the bottom, so that a player who changes seats sees themselves move. */
export function LobbySeat({ seat, isViewerHost }: { seat: Seat; isViewerHost: boolean }): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { state, canAct, sendCommand } = useTable();
  const { table, ownSeat } = state;
  const name = useSeatName()(seat.index);
  const isHost = seat.userId === table.hostId;
  const isPartner = tableGames[table.game].hasPartners && getSeatPosition(seat.index, ownSeat) === 'top';

  async function clearSeat(): Promise<void> {
    const confirmation = { title: t('lobby.removeTitle', { name }), confirmLabel: t('lobby.removeConfirm') };
    if (seat.isBot || (await askConfirmation({ ...confirmation, isDestructive: true }))) {
      await sendCommand('table.clearSeat', { seat: seat.index });
    }
  }

  function getRole(): string {
    if (isPartner) {
      return t('seat.partner');
    }
    if (isSeatEmpty(seat)) {
      return t('lobby.sitHere');
    }
    return t(isHost ? 'seat.host' : seat.isBot ? 'seat.bot' : 'seat.ready');
  }

  const avatar = <SeatAvatar seat={seat} size={AVATAR_SIZE} />;
  return (
    <SeatSlot position={getSeatPosition(seat.index, 0, table.seats.length)}>
      <View>
        {isSeatEmpty(seat) ? (
          <Touchable
            aria-label={t('lobby.sitAt', { number: seat.index + 1 })}
            disabled={!canAct}
            onPress={() => sendCommand('table.sit', { seat: seat.index })}
          >
            {avatar}
          </Touchable>
        ) : (
          avatar
        )}
        {isHost && (
          <View style={[styles.corner, styles.crown]}>
            <Icon name="crown" size={14} color="onGold" />
          </View>
        )}
        {isViewerHost && !isHost && !isSeatEmpty(seat) && (
          <IconButton
            icon="close"
            label={t('lobby.remove', { name })}
            size={26}
            isDisabled={!canAct}
            onPress={clearSeat}
            style={styles.corner}
          />
        )}
      </View>
      <TableLabel label={name} />
      <TableLabel label={getRole()} tone={isPartner ? 'action' : isHost ? 'gold' : 'dark'} />
    </SeatSlot>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  corner: { position: 'absolute', top: -4, right: -4 },
  crown: {
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.goldAccent,
  },
}));
