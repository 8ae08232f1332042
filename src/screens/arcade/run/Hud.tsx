import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { TableText } from '../../games/table/TableLabel';
import { useGameSettings, usePlayEffect, type GameEffect } from '../../games/useGameEffects';
import { PLAYER_INDEX } from '../engine/arena';
import type { RankingRow } from '../engine/run';
import { arenaPalette } from '../palette';
import { MINIMAP_SIZE } from '../scene/minimap';
import { useActorName } from './useActorName';
import type { GameLoop, HudState } from './useGameLoop';

/** Mirrors the HUD's shared value in React state, so that only the calling component renders. */
function useHudState({ hud, initialHudState }: GameLoop): HudState {
  const [state, setState] = useState(initialHudState);
  useAnimatedReaction(
    () => hud.get(),
    (current) => scheduleOnRN(setState, current),
  );
  return state;
}

/** Plays `effect` whenever `count` rises, without a render. */
function useEffectOnIncrease(effect: GameEffect, count: SharedValue<number>): void {
  const playEffect = usePlayEffect();
  useAnimatedReaction(
    () => count.get(),
    (current, previous) => {
      if (previous !== null && current > previous) {
        scheduleOnRN(playEffect, effect);
      }
    },
  );
}

/** The buttons, score, minimap and live ranking above the arena. */
export function Hud({ loop, onPause }: { loop: GameLoop; onPause: () => void }): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSoundEnabled, toggleSound } = useGameSettings();
  useEffectOnIncrease('eat', loop.mealCount);
  useEffectOnIncrease('defeat', loop.defeatCount);
  return (
    <View style={[styles.hud, { top: insets.top + 6 }]}>
      <View style={styles.header}>
        <IconButton icon="pause" variant="raised" label={t('pause.action')} onPress={onPause} />
        <Score loop={loop} />
        <IconButton
          icon={isSoundEnabled ? 'volume-high' : 'volume-off'}
          variant="raised"
          label={t(isSoundEnabled ? 'mute' : 'unmute')}
          onPress={toggleSound}
        />
      </View>
      <Panels loop={loop} />
    </View>
  );
}

function Panels({ loop }: { loop: GameLoop }): ReactElement {
  const styles = useStyles();
  const { minimap, ranking } = useHudState(loop);
  return (
    <View style={styles.panels}>
      <View style={styles.panel}>
        <Svg width={MINIMAP_SIZE} height={MINIMAP_SIZE}>
          <Path d={minimap.view} fill="none" stroke={arenaPalette.wall} />
          <Path d={minimap.bots} fill={arenaPalette.mint} />
          <Path d={minimap.player} fill={arenaPalette.gold} />
        </Svg>
      </View>
      <Ranking rows={ranking} />
    </View>
  );
}

function Score({ loop }: { loop: GameLoop }): ReactElement {
  const { score } = useHudState(loop);
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  return (
    <View style={styles.score}>
      <TableText variant="bodySmall" color="textSecondary">
        {t('score')}
      </TableText>
      <TableText testID="score" variant="headline" color="goldText">
        {formatNumber(score)}
      </TableText>
    </View>
  );
}

function Ranking({ rows }: { rows: RankingRow[] }): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const getActorName = useActorName();
  return (
    <View style={[styles.panel, styles.ranking]}>
      <View style={styles.row}>
        <Icon name="trophy-outline" size={14} color="goldText" />
        <TableText variant="micro" weight="bold" color="goldText">
          {t('ranking')}
        </TableText>
      </View>
      {rows.map(({ rank, actorIndex, score }, rowIndex) => {
        const isPlayer = actorIndex === PLAYER_INDEX;
        const textProps = { variant: 'micro', color: isPlayer ? 'goldText' : 'textSecondary' } as const;
        return (
          <View key={rowIndex} style={[styles.row, isPlayer && styles.playerRow]}>
            <TableText {...textProps}>{formatNumber(rank)}</TableText>
            <TableText {...textProps} numberOfLines={1} style={styles.name}>
              {getActorName(actorIndex)}
            </TableText>
            <TableText {...textProps}>{formatNumber(score)}</TableText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hud: {
    position: 'absolute',
    start: spacing.gutter,
    end: spacing.gutter,
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  score: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 140,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: arenaPalette.wall,
    backgroundColor: arenaPalette.panel,
  },
  panels: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  panel: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: arenaPalette.panel,
  },
  ranking: { width: 152, padding: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.tag,
  },
  playerRow: { backgroundColor: colors.surfaceRaised },
  name: { flex: 1 },
}));
