import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { MemberName } from '../../components/ui/MemberName';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Schemas } from '../../services/api/types';
import { useCurrentUser } from '../../services/session/currentUser';
import type { TintName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { formatNumber } from '../../utils/numbers';

const MEDAL_TINTS: Partial<Record<number, TintName>> = { 1: 'gold', 2: 'slate', 3: 'clay' };

interface LeaderboardRowProps {
  member: Omit<Schemas['Member'], 'reputation'>;
  score: number;
  /** Omitted for the viewer's own row below the listed ranks. */
  rank?: number;
}

export function LeaderboardRow({ member, score, rank }: LeaderboardRowProps): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const { tints } = useTheme();
  const navigation = useNavigation();
  const isOwn = member.id === useCurrentUser().id;
  const medalTint = rank === undefined ? undefined : MEDAL_TINTS[rank];
  return (
    <Touchable
      onPress={() => navigation.navigate('Profile', { userId: member.id })}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.rank, medalTint && { backgroundColor: tints[medalTint].fill }]}>
        <Text variant="bodySmall" weight="bold">
          {rank === undefined ? '…' : formatNumber(rank)}
        </Text>
      </View>
      <Avatar member={member} size={40} />
      <View style={styles.name}>
        <MemberName member={member} />
      </View>
      {isOwn && <Tag label={t('you')} tone="action" style={styles.tag} />}
      <Text variant="subtitle" color={rank === 1 ? 'goldText' : 'text'}>
        {formatNumber(score)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  ownRow: { backgroundColor: colors.surfaceRaised },
  rank: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  name: { flex: 1 },
  tag: { alignSelf: 'center' },
}));
