import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Svg } from 'react-native-svg';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { TableText } from '../../games/table/TableLabel';
import { useEffectOnChange, useGameSettings } from '../../games/useGameEffects';
import { PLAYER_INDEX } from '../engine/arena';
import { arenaPalette } from '../palette';
import { MINIMAP_SIZE } from '../scene/scene';
import { ScenePath } from './ScenePath';
import { useActorName } from './useActorName';
import { useSharedState, type GameLoop } from './useGameLoop';

/** The buttons, score, minimap and live ranking above the arena. */
export function Hud({ loop, onPause }: { loop: GameLoop; onPause: () => void }): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isSoundEnabled, toggleSound } = useGameSettings();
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
      <View style={styles.panels}>
        <View style={styles.panel}>
          <Svg width={MINIMAP_SIZE} height={MINIMAP_SIZE}>
            <ScenePath scene={loop.scene} source="minimapView" fill="none" stroke={arenaPalette.wall} />
            <ScenePath scene={loop.scene} source="minimapBots" fill={arenaPalette.mint} />
            <ScenePath scene={loop.scene} source="minimapPlayer" fill={arenaPalette.gold} />
          </Svg>
        </View>
        <Ranking loop={loop} />
      </View>
    </View>
  );
}

/** Shows the score, and plays the effects of what raised it. */
function Score({ loop }: { loop: GameLoop }): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const score = useSharedState(loop.score, 0);
  useEffectOnChange('eat', useSharedState(loop.mealCount, 0));
  useEffectOnChange('defeat', useSharedState(loop.defeatCount, 0));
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

function Ranking({ loop }: { loop: GameLoop }): ReactElement {
  const { t } = useTranslation('arcade');
  const styles = useStyles();
  const getActorName = useActorName();
  const rows = useSharedState(loop.ranking, []);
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
