import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CoinAmount } from '../../../components/gifts/CoinAmount';
import { Icon } from '../../../components/ui/Icon';
import { MemberName } from '../../../components/ui/MemberName';
import { SaduBand } from '../../../components/ui/Sadu';
import { Text } from '../../../components/ui/Text';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { gold, green, medalColors } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { describeSupporter, type Supporter } from './describeSupporter';
import { RankedAvatar } from './RankedAvatar';

/** In reading order, with the first rank in the middle. */
const STEPS = [
  { rank: 2, avatarSize: 52, height: 48, color: green[700] },
  { rank: 1, avatarSize: 68, height: 64, color: gold[900] },
  { rank: 3, avatarSize: 52, height: 38, color: green[700] },
] as const;

export const PODIUM_SIZE = STEPS.length;

export function Podium({ supporters }: { supporters: readonly Supporter[] }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.steps}>
        {STEPS.map((step) => (
          <Step key={step.rank} step={step} supporter={supporters[step.rank - 1]} />
        ))}
      </View>
      <SaduBand height={16} opacity={0.35} />
    </View>
  );
}

function Step({ step, supporter }: { step: (typeof STEPS)[number]; supporter?: Supporter }): ReactElement {
  const { LinearGradient } = useAdapters();
  const { colors } = useTheme();
  const styles = useStyles();
  const { rank, avatarSize, height } = step;
  const medalColor = medalColors[rank - 1];
  return (
    <View
      accessible={!!supporter}
      aria-hidden={!supporter}
      role="listitem"
      aria-label={supporter && describeSupporter(supporter, rank)}
      style={styles.step}
    >
      {rank === 1 && <Icon name="crown" size={26} color="goldAccent" />}
      {supporter ? (
        <>
          <RankedAvatar member={supporter.member} rank={rank} size={avatarSize} />
          <MemberName member={supporter.member} variant="bodySmall" numberOfLines={1} style={styles.name} />
          <CoinAmount coins={supporter.coins} variant="bodySmall" weight="bold" />
        </>
      ) : (
        <View style={[styles.vacancy, { width: avatarSize, height: avatarSize }]}>
          <Icon name="account-outline" size={24} color="textTertiary" />
        </View>
      )}
      <View style={[styles.block, { minHeight: height, borderColor: medalColor }]}>
        <LinearGradient
          colors={[step.color, colors.surface]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Text
          variant={rank === 1 ? 'display' : 'title'}
          maxFontSizeMultiplier={1.2}
          style={{ color: medalColor }}
        >
          {rank}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  step: { flex: 1, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.xs },
  vacancy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
    borderColor: colors.outline,
  },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginTop: spacing.sm,
    borderTopWidth: 2,
    borderTopStartRadius: radii.row,
    borderTopEndRadius: radii.row,
  },
}));
