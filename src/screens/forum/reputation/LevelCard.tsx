import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeroCard } from '../../../components/ui/HeroCard';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatPoints, getLevel, getNextLevel } from './levels';

/** A member's points and level, and the distance to the next level. */
export function LevelCard({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  const level = getLevel(points);
  const nextLevel = getNextLevel(points);
  const progressText = nextLevel
    ? t('reputation.nextLevel', {
        points: t('counts.points', { count: nextLevel.minPoints - points }),
        level: t(`levels.${nextLevel.name}`),
      })
    : t('reputation.highestLevel');
  return (
    <HeroCard caption={t('reputation.points')} style={styles.card}>
      <View style={styles.row}>
        <Text variant="display" color="onHero">
          {formatPoints(points)}
        </Text>
        <Tag icon="star-four-points" tone="gold" label={t(`levels.${level.name}`)} />
      </View>
      <ProgressBar
        progress={nextLevel ? (points - level.minPoints) / (nextLevel.minPoints - level.minPoints) : 1}
        label={progressText}
        color="onHeroGold"
        style={styles.track}
      />
      <Text variant="caption" color="onHeroSecondary">
        {progressText}
      </Text>
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  track: { marginVertical: spacing.xs, backgroundColor: colors.translucent },
}));
