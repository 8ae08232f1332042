import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { HeroCard } from '../../components/ui/HeroCard';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { StackHeader } from '../../components/ui/StackHeader';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../services/session/currentUser';
import { lightTints } from '../../theme/colors';
import { radii, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { useIsOnline } from '../../utils/useIsOnline';
import { GAME_TINTS, GameArt } from './GameArt';
import { LeaderboardRow } from './LeaderboardRow';
import { useBestScore, useLeaderboard } from './queries';

const ART_SIZE = 96;

/** One game's page: the personal best, the way into a run, and this week's leaderboard. */
export function ArcadeScreen({ route, navigation }: ScreenProps<'Arcade'>): ReactElement {
  const { game } = route.params;
  const { t } = useTranslation('arcade');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const bestScore = useBestScore(game);
  const leaderboard = useLeaderboard(game);
  return (
    <Screen header={<StackHeader title={t(`${game}.title`)} />}>
      {!isOnline && <OfflineBanner />}
      <ScrollContent onRefresh={leaderboard.refetch}>
        <HeroCard style={styles.hero}>
          <View style={styles.summary}>
            <View style={styles.best}>
              <Text color="onHeroSecondary">{t(bestScore > 0 ? 'bestScore' : 'noBestScore')}</Text>
              <Text testID="best-score" variant="display" color="onHeroGold">
                {bestScore > 0 ? formatNumber(bestScore) : t(`${game}.tagline`)}
              </Text>
            </View>
            <View style={[styles.art, { backgroundColor: lightTints[GAME_TINTS[game]].fill }]}>
              <Svg width={ART_SIZE} height={ART_SIZE} viewBox="0 0 100 100">
                <GameArt game={game} />
              </Svg>
            </View>
          </View>
          <Button
            label={t('play')}
            variant="gold"
            size="large"
            onPress={() => navigation.navigate('ArcadeRun', { game })}
          />
        </HeroCard>
        <SectionHeader title={t('leaderboard.title')} />
        <QueryView
          isInline
          query={leaderboard}
          isEmpty={({ entries }) => entries.length === 0}
          empty={{
            icon: 'trophy-outline',
            title: t('leaderboard.emptyTitle'),
            message: t('leaderboard.emptyMessage'),
          }}
        >
          {({ entries, ownScore }) => (
            <Card isPadded={false}>
              {entries.map((entry, index) => (
                <LeaderboardRow key={entry.member.id} {...entry} rank={index + 1} />
              ))}
              {ownScore > 0 && !entries.some(({ member }) => member.id === user.id) && (
                <LeaderboardRow member={user} score={ownScore} />
              )}
            </Card>
          )}
        </QueryView>
        <Text variant="caption" color="textTertiary" align="center">
          {t('leaderboard.reset')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  best: { flex: 1 },
  art: { borderRadius: radii.card },
});
