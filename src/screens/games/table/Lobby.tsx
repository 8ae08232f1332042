import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { CardFan } from '../cards/CardFan';
import { tableGames } from '../tableGames';
import { Felt } from './Felt';
import { InviteCard } from './InviteCard';
import { LobbySeat } from './LobbySeat';
import { MicrophoneButton } from './MicrophoneButton';
import { isSeatEmpty } from './seats';
import { useTable } from './TableContext';
import { TableText } from './TableLabel';
import { TableScaffold, TableTitle } from './TableScaffold';

export function Lobby(): ReactElement {
  const { state, canAct, sendCommand } = useTable();
  const { table, ownSeat } = state;
  const { t } = useTranslation('games');
  const { t: translateGame } = useTranslation(table.game);
  const isViewerHost = table.seats[ownSeat]?.userId === table.hostId;
  const emptySeats = table.seats.filter(isSeatEmpty);
  const [firstEmptySeat] = emptySeats;
  const showcaseCard = tableGames[table.game].showcase?.cards.at(-1);
  return (
    <TableScaffold
      title={
        <TableTitle
          title={t('lobby.title', { game: translateGame('title') })}
          subtitle={translateGame('goal')}
        />
      }
      headerAction={<MicrophoneButton />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.table}>
          <Felt style={styles.felt}>
            {showcaseCard && <CardFan cards={[null, null, showcaseCard]} cardWidth={50} spacing={0.36} />}
            <TableText variant="subtitle" style={styles.count}>
              {t('lobby.seatCount', {
                filled: table.seats.length - emptySeats.length,
                total: table.seats.length,
              })}
            </TableText>
            <TableText>{t('missingPlayers', { count: emptySeats.length })}</TableText>
          </Felt>
          {table.seats.map((seat) => (
            <LobbySeat key={seat.index} seat={seat} isViewerHost={isViewerHost} />
          ))}
        </View>
        <InviteCard isViewerHost={isViewerHost} />
      </ScrollView>
      <View style={styles.actions}>
        {isViewerHost && firstEmptySeat && (
          <Button
            label={t('lobby.addBot')}
            icon="robot-outline"
            variant="outlined"
            isDisabled={!canAct}
            onPress={() => sendCommand('table.addBot', { seat: firstEmptySeat.index })}
          />
        )}
        {isViewerHost ? (
          <Button
            label={t('lobby.start')}
            icon={firstEmptySeat ? 'lock-outline' : 'play'}
            variant="gold"
            size="large"
            isDisabled={!canAct || !!firstEmptySeat}
            onPress={() => sendCommand('table.start', {})}
          />
        ) : (
          <Text color="textSecondary" align="center">
            {t('lobby.waitingForHost')}
          </Text>
        )}
      </View>
    </TableScaffold>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter, paddingBottom: 0 },
  table: { flexGrow: 1, minHeight: 390 },
  felt: { position: 'absolute', top: 36, bottom: 70, left: 26, right: 26 },
  count: { marginTop: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
