import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CoinAmount } from '../../../components/gifts/CoinAmount';
import { Avatar } from '../../../components/ui/Avatar';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { describeSupporter, type Supporter } from './describeSupporter';
import { Podium, PODIUM_SIZE } from './Podium';

/** The first three supporters on a podium, and the others in rows. */
export function Leaderboard({ supporters }: { supporters: readonly Supporter[] }): ReactElement {
  return (
    <View role="list">
      <Podium supporters={supporters} />
      {supporters.slice(PODIUM_SIZE).map((supporter, index) => (
        <SupporterRow key={supporter.member.id} supporter={supporter} rank={PODIUM_SIZE + index + 1} />
      ))}
    </View>
  );
}

function SupporterRow({ supporter, rank }: { supporter: Supporter; rank: number }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="listitem" aria-label={describeSupporter(supporter, rank)} style={styles.row}>
      <Text variant="bodySmall" weight="bold" color="textTertiary" align="center" style={styles.rank}>
        {rank}
      </Text>
      <Avatar member={supporter.member} size={40} />
      <MemberName
        member={supporter.member}
        variant="body"
        weight="medium"
        numberOfLines={2}
        style={styles.name}
      />
      <CoinAmount coins={supporter.coins} variant="bodySmall" weight="bold" />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  rank: { minWidth: 20 },
  name: { flex: 1 },
}));
