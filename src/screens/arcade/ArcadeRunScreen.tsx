import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../components/ui/Screen';
import { DirectionView } from '../../components/ui/DirectionView';
import type { ScreenProps } from '../../navigation/types';
import { DarkThemeProvider } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { usePlayEffect } from '../games/useGameEffects';
import type { RunResult } from './engine/run';
import { arcadeGames, type ArcadeGame } from './games';
import { useBestScore, useQueueRun } from './queries';
import { ArenaView } from './run/ArenaView';
import { BoostButton, Joystick, SteeringArea } from './run/Controls';
import { GameOverCard } from './run/GameOverCard';
import { Hud } from './run/Hud';
import { Instructions } from './run/Instructions';
import { RunCard } from './run/RunCard';
import { useGameLoop } from './run/useGameLoop';

export function ArcadeRunScreen({ route }: ScreenProps<'ArcadeRun'>): ReactElement {
  const [runIndex, setRunIndex] = useState(0);
  return (
    <DarkThemeProvider>
      <Screen isAvoidingKeyboard={false}>
        <Run
          key={runIndex}
          game={route.params.game}
          isReplay={runIndex > 0}
          onReplay={() => setRunIndex(runIndex + 1)}
        />
      </Screen>
    </DarkThemeProvider>
  );
}

interface RunProps {
  game: ArcadeGame;
  isReplay: boolean;
  onReplay: () => void;
}

function Run({ game, isReplay, onReplay }: RunProps): ReactElement {
  const { t } = useTranslation('arcade');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const playEffect = usePlayEffect();
  const queueRun = useQueueRun();
  const [previousBestScore] = useState(useBestScore(game));
  const [phase, setPhase] = useState<'hint' | 'playing' | 'paused'>(
    isReplay || previousBestScore > 0 ? 'playing' : 'hint',
  );
  const [result, setResult] = useState<RunResult | null>(null);

  function finishRun(finalResult: RunResult): void {
    const { score, durationMs } = finalResult;
    setResult(finalResult);
    playEffect(score > previousBestScore ? 'win' : 'loss');
    if (score > 0) {
      queueRun({ game, score, durationMs, endedAt: new Date().toISOString() });
    }
  }

  const viewport = { width, height };
  const isRunning = phase === 'playing' && !result;
  const loop = useGameLoop({ game, viewport, isRunning, onEnd: finishRun });
  const play = (): void => setPhase('playing');
  const pause = (): void => setPhase('paused');

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const unsubscribers = [
      focusManager.subscribe((isFocused) => !isFocused && setPhase('paused')),
      navigation.addListener('blur', () => setPhase('paused')),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [isRunning, navigation]);
  // Going back pauses and then ends the run, so that its score is never dropped.
  usePreventRemove(phase !== 'hint' && !result, isRunning ? pause : loop.endRun);

  return (
    <>
      <SteeringArea loop={loop}>
        <ArenaView scene={loop.scene} viewport={viewport} />
      </SteeringArea>
      <Hud loop={loop} onPause={pause} />
      <DirectionView direction="ltr" style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
        {arcadeGames[game].hasBoost && <BoostButton loop={loop} />}
        <Joystick loop={loop} />
      </DirectionView>
      {phase === 'hint' && (
        <RunCard
          icon="gamepad-variant-outline"
          title={t('hint.title')}
          primaryAction={{ label: t('hint.start'), onPress: play }}
          secondaryAction={{ label: t('exit'), onPress: navigation.goBack }}
        >
          <Instructions game={game} />
        </RunCard>
      )}
      {phase === 'paused' && !result && (
        <RunCard
          icon="pause-circle-outline"
          title={t('pause.title')}
          primaryAction={{ label: t('pause.resume'), onPress: play }}
          secondaryAction={{ label: t('pause.end'), onPress: loop.endRun }}
        >
          <Instructions game={game} />
        </RunCard>
      )}
      {result && (
        <GameOverCard
          game={game}
          result={result}
          previousBestScore={previousBestScore}
          onReplay={onReplay}
          onExit={navigation.goBack}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});
