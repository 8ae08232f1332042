import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/ui/Tag';
import type { Schemas } from '../../services/api/types';
import { spacing } from '../../theme/tokens';
import { useGameRecords } from './queries';

/** A member's wins, for their profile. It shows nothing until they have won a match. */
export function GameRecords({ userId }: { userId: string }): ReactElement | null {
  const records = useGameRecords(userId).data?.items.filter((record) => record.winCount > 0) ?? [];
  if (records.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {records.map((record) => (
        <RecordTag key={record.game} record={record} />
      ))}
    </View>
  );
}

function RecordTag({ record }: { record: Schemas['GameRecord'] }): ReactElement {
  const { t } = useTranslation('games');
  const { t: translateGame } = useTranslation(record.game);
  const wins = t('winCount', { count: record.winCount });
  const label = t('record', { game: translateGame('title'), wins, total: record.matchCount });
  return <Tag icon="trophy-outline" tone="gold" label={label} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
