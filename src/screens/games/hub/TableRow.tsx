import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../../components/ui/AvatarStack';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { useIsOnline } from '../../../utils/useIsOnline';
import { getFirstName, isSeatEmpty } from '../table/seats';
import type { GameTable } from '../types';

/** An open table to join or, with `isOwn`, the member's table to return to. */
export function TableRow({ table, isOwn = false }: { table: GameTable; isOwn?: boolean }): ReactElement {
  const { t } = useTranslation('games');
  const { t: translateGame } = useTranslation(table.game);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const members = table.seats.flatMap((seat) => seat.member ?? []);
  const hostName = getFirstName(members.find((member) => member.id === table.hostId)?.displayName ?? '');
  const title = isOwn ? t('hub.ownTable') : t('hub.invitation', { name: hostName });
  const action = t(isOwn ? 'hub.return' : 'hub.join');
  const status =
    table.status === 'waiting'
      ? t('missingPlayers', { count: table.seats.filter(isSeatEmpty).length })
      : t(`hub.status.${table.status}`);
  return (
    <Card style={styles.row}>
      <AvatarStack members={members} />
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="bold" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {joinDetails([translateGame('title'), status])}
        </Text>
      </View>
      <Button
        label={action}
        accessibilityLabel={`${action}: ${title}`}
        variant={isOwn ? 'gold' : 'primary'}
        size="small"
        isDisabled={!isOnline}
        onPress={() =>
          isOwn
            ? navigation.navigate('Table', { tableId: table.id })
            : navigation.navigate('JoinTable', { inviteCode: table.inviteCode })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
