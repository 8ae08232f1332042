import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { durations } from '../../theme/tokens';
import { CardFan } from '../games/cards/CardFan';
import { tablePalette } from '../games/palette';
import { useSeatName } from '../games/table/seats';
import { TableText } from '../games/table/TableLabel';
import { splitByTeam } from './round';
import { ScoreRow } from './ScoreRow';
import { TRICK_DISPLAY_MS } from './TrickCards';
import type { BalootView, RoundResult } from './types';

/** How the round ended and what it scored. It appears once the last trick has been collected. */
export function RoundSummary({ view }: { view: BalootView }): ReactElement | null {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const getSeatName = useSeatName();
  const { reveal } = view;
  const delayMs = view.lastTrick && !reveal ? TRICK_DISPLAY_MS + durations.slow : 0;
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withTiming(1, { duration: durations.normal }), ReduceMotion.Never));
  }, [delayMs, opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const result = view.sheet.at(-1);
  if (!result) {
    return null;
  }
  return (
    <Animated.View role="region" aria-label={t('summary.title')} style={[styles.overlay, animatedStyle]}>
      <View aria-live="polite" style={styles.card}>
        <TableText variant="title" color="goldText" align="center">
          {t(`outcomes.${result.outcome}`)}
        </TableText>
        {reveal && (
          <View style={styles.reveal}>
            <TableText color="textSecondary">
              {`${getSeatName(reveal.seat)}: ${t(result.contract ? 'calls.sawa' : 'calls.kawesh')}`}
            </TableText>
            <CardFan cards={reveal.cards} cardWidth={34} spacing={0.6} stepDegrees={0} />
          </View>
        )}
        {result.contract ? (
          <Scores result={result} ownSeat={view.seat} />
        ) : (
          <TableText color="textSecondary" align="center">
            {t('summary.redeal')}
          </TableText>
        )}
      </View>
    </Animated.View>
  );
}

function Scores({ result, ownSeat }: { result: RoundResult; ownSeat: number }): ReactElement {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const { us, them } = splitByTeam(result.teams, ownSeat);
  const listProjects = (team: typeof us): string =>
    team?.projects?.map((type) => t(`projects.${type}`)).join('\n') ?? '–';
  return (
    <>
      <ScoreRow us={t('us')} them={t('them')} variant="caption" />
      <ScoreRow us={us?.cardPoints} them={them?.cardPoints}>
        <TableText color="textSecondary">{t('summary.cardPoints')}</TableText>
      </ScoreRow>
      <ScoreRow us={listProjects(us)} them={listProjects(them)}>
        <TableText color="textSecondary">{t('summary.projects')}</TableText>
      </ScoreRow>
      <ScoreRow us={us?.score} them={them?.score} variant="headline" style={styles.total}>
        <TableText variant="bodySmall" weight="bold">
          {t('summary.score')}
        </TableText>
      </ScoreRow>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    top: 64,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  card: {
    width: 230,
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: tablePalette.rimLine,
    backgroundColor: colors.surface,
    boxShadow: tablePalette.tableShadow,
  },
  reveal: { alignItems: 'center', gap: spacing.xs },
  total: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
}));
