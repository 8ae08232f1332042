import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { Text } from '../../../components/ui/Text';
import { radii, spacing } from '../../../theme/tokens';
import { PLAYER_INDEX } from '../engine/arena';
import { ACTOR_STYLES, arenaPalette } from '../palette';
import type { Viewport } from '../scene/camera';
import type { Scene } from '../scene/scene';
import { drawDiamond } from '../scene/shapes';
import { ScenePath } from './ScenePath';
import { useActorName } from './useActorName';

const TILE_SIZE = 56;
/** The floor scrolls more slowly than the arena, which suggests depth and is independent of the zoom. */
const FLOOR_PARALLAX = 0.7;
const LABEL_WIDTH = 140;
const LABEL_OFFSET = 36;
const FOOD_LAYERS = [
  { name: 'dates', color: arenaPalette.date },
  { name: 'ivoryFood', color: arenaPalette.ivory },
  { name: 'goldFood', color: arenaPalette.gold },
  { name: 'mintFood', color: arenaPalette.mint },
] as const;
/** A translucent stroke gives food its glow without more path data. */
const GLOW = { strokeWidth: 9, strokeOpacity: 0.14 };

interface ArenaViewProps {
  scene: SharedValue<Scene>;
  viewport: Viewport;
}

/** A fixed set of views and paths that draws any scene. */
export function ArenaView({ scene, viewport }: ArenaViewProps): ReactElement {
  return (
    <View aria-hidden style={styles.arena}>
      <Floor scene={scene} viewport={viewport} />
      <Svg {...viewport} style={styles.origin}>
        <ScenePath
          scene={scene}
          source="wall"
          fill={arenaPalette.outside}
          fillRule="evenodd"
          stroke={arenaPalette.wall}
          strokeWidth={4}
        />
        {FOOD_LAYERS.map(({ name, color }) => (
          <ScenePath key={name} scene={scene} source={name} fill={color} stroke={color} {...GLOW} />
        ))}
        <ScenePath scene={scene} source="tongues" fill="none" stroke={arenaPalette.tongue} strokeWidth={2} />
        {ACTOR_STYLES.map(({ fill, stroke }, index) => (
          <ScenePath key={fill} scene={scene} source={index} fill={fill} stroke={stroke} strokeWidth={2.5} />
        ))}
        <ScenePath scene={scene} source="patterns" fill={arenaPalette.pattern} />
        <ScenePath scene={scene} source="whites" fill="white" />
        <ScenePath scene={scene} source="pupils" fill={arenaPalette.ink} />
      </Svg>
      {ACTOR_STYLES.map(({ fill }, index) => (
        <ActorLabel key={fill} scene={scene} actorIndex={index} />
      ))}
    </View>
  );
}

function drawFloor(width: number, height: number): string {
  let path = '';
  for (let x = 0; x < width + TILE_SIZE; x += TILE_SIZE) {
    for (let y = 0; y < height + TILE_SIZE; y += TILE_SIZE) {
      path += drawDiamond({ x, y }, 0, TILE_SIZE / 2);
    }
  }
  return path;
}

/** A static pattern, one tile larger than the viewport, that moves by less than a tile. */
function Floor({ scene, viewport }: ArenaViewProps): ReactElement {
  const width = viewport.width + TILE_SIZE;
  const height = viewport.height + TILE_SIZE;
  const scrollStyle = useAnimatedStyle(() => {
    const { x, y } = scene.get().camera;
    return {
      transform: [
        { translateX: (-x * FLOOR_PARALLAX) % TILE_SIZE },
        { translateY: (-y * FLOOR_PARALLAX) % TILE_SIZE },
      ],
    };
  });
  return (
    <Animated.View style={[styles.origin, scrollStyle]}>
      <Svg width={width} height={height}>
        <Path d={drawFloor(width, height)} fill={arenaPalette.floorPattern} />
      </Svg>
    </Animated.View>
  );
}

function ActorLabel({ scene, actorIndex }: { scene: SharedValue<Scene>; actorIndex: number }): ReactElement {
  const getActorName = useActorName();
  const isPlayer = actorIndex === PLAYER_INDEX;
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = scene.get().actors[actorIndex]?.labelPosition ?? { x: -LABEL_WIDTH, y: 0 };
    return { transform: [{ translateX: x - LABEL_WIDTH / 2 }, { translateY: y - LABEL_OFFSET }] };
  });
  return (
    <Animated.View style={[styles.origin, styles.labelFrame, positionStyle]}>
      <View style={[styles.label, isPlayer && styles.playerLabel]}>
        <Text variant="micro" weight="bold" color={isPlayer ? 'onGold' : 'text'} maxFontSizeMultiplier={1.2}>
          {getActorName(actorIndex)}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  arena: { flex: 1, overflow: 'hidden', pointerEvents: 'none', backgroundColor: arenaPalette.floor },
  origin: { position: 'absolute', left: 0, top: 0 },
  labelFrame: { width: LABEL_WIDTH, alignItems: 'center' },
  label: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tag,
    backgroundColor: arenaPalette.panel,
  },
  playerLabel: { backgroundColor: arenaPalette.gold },
});
