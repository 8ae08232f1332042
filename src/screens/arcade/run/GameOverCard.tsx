import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatDuration, formatNumber } from '../../../utils/numbers';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { RunResult } from '../engine/run';
import type { ArcadeGame } from '../games';
import { ACTOR_STYLES } from '../palette';
import { RunCard } from './RunCard';

interface GameOverCardProps {
  game: ArcadeGame;
  result: RunResult;
  previousBestScore: number;
  onReplay: () => void;
  onExit: () => void;
}

export function GameOverCard({
  game,
  result,
  previousBestScore,
  onReplay,
  onExit,
}: GameOverCardProps): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { score, elimination } = result;
  const isNewBest = score > previousBestScore;
  const winnerIndex = elimination?.winnerIndex ?? null;
  const winnerName = winnerIndex === null ? null : ACTOR_STYLES[winnerIndex]?.name;
  const statistics = [
    { label: t('bestScore'), value: formatNumber(Math.max(score, previousBestScore)) },
    { label: t('gameOver.duration'), value: formatDuration(Math.round(result.durationMs / 1000)) },
    { label: t('gameOver.defeatCount'), value: formatNumber(result.defeatCount) },
  ];
  return (
    <RunCard
      icon={isNewBest ? 'trophy' : 'flag-checkered'}
      title={t(isNewBest ? 'gameOver.newBest' : 'gameOver.title')}
      primaryAction={{ label: t('gameOver.replay'), icon: 'restart', onPress: onReplay }}
      secondaryAction={{ label: t('leaderboard.title'), onPress: onExit }}
    >
      <View>
        <Text testID="final-score" variant="display" color="goldText" align="center" style={styles.score}>
          {formatNumber(score)}
        </Text>
        {elimination && (
          <Text color="textSecondary" align="center">
            {winnerName ? t(`${game}.endedBy`, { name: t(`botNames.${winnerName}`) }) : t('gameOver.hitWall')}
          </Text>
        )}
      </View>
      <View style={styles.statistics}>
        {statistics.map(({ label, value }) => (
          <View key={label} style={styles.statistic}>
            <Text variant="subtitle" align="center">
              {value}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {label}
            </Text>
          </View>
        ))}
      </View>
      {!isOnline && score > 0 && <Banner icon="cloud-upload-outline" title={t('gameOver.queued')} />}
    </RunCard>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  score: { fontSize: 52, lineHeight: 64 },
  statistics: {
    flexDirection: 'row',
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surfaceRaised,
  },
  statistic: { flex: 1 },
}));
