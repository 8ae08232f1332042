import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { LayerName, Scene } from '../scene/scene';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

interface ScenePathProps extends Pick<
  PathProps,
  'fill' | 'fillRule' | 'stroke' | 'strokeOpacity' | 'strokeWidth'
> {
  scene: SharedValue<Scene>;
  /** A layer's name, or the index of the actor whose body to draw. */
  source: LayerName | number;
}

/** A path whose data follows the scene on the UI thread, without a React render. */
export function ScenePath({ scene, source, ...pathProps }: ScenePathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const { layers, actors } = scene.get();
    return { d: (typeof source === 'number' ? actors[source]?.body : layers[source]) || EMPTY_PATH };
  });
  return <AnimatedPath {...pathProps} strokeLinejoin="round" animatedProps={animatedProps} />;
}
