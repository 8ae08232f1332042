import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, spacing } from '../../../theme/tokens';
import { GiftAnimation } from '../GiftAnimation';
import { GiftIcon } from '../GiftIcon';
import { GiftCaption } from './GiftCaption';
import { useTimeout, type PlayerProps } from './player';
import { StageBackdrop } from './StageBackdrop';

type Phase = 'playing' | 'failed' | 'leaving';

/** The server accepts animations of up to 8 s, so `playing` times out only if one never loads. */
const PHASE_TIMEOUTS_MS: Record<Phase, number> = { playing: 10_000, failed: 2500, leaving: durations.slow };

/** Plays a premium gift large, or a VIP gift over the whole screen. Its icon stands in for an animation that fails. */
export function StageGift({ playback, onFinish }: PlayerProps): ReactElement {
  const { gift } = playback;
  const isVip = gift.tier === 'vip';
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height * 0.55) * (isVip ? 1.16 : 0.92);
  const [phase, setPhase] = useState<Phase>('playing');
  const [hasFailed, setHasFailed] = useState(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useTimeout(phase === 'leaving' ? onFinish : () => setPhase('leaving'), PHASE_TIMEOUTS_MS[phase]);
  useEffect(
    () => opacity.set(withTiming(phase === 'leaving' ? 0 : 1, { duration: durations.slow })),
    [opacity, phase],
  );

  const showIcon = (): void => {
    setHasFailed(true);
    setPhase('failed');
  };

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.stage, fadeStyle]}>
      <View style={[styles.center, { width: size, height: size }]}>
        <StageBackdrop isFullScreen={isVip} size={isVip ? Math.hypot(width, height) * 1.25 : size * 1.3} />
        {hasFailed ? (
          <GiftIcon gift={gift} size={size * 0.7} />
        ) : (
          <GiftAnimation
            url={gift.animationUrl}
            size={size}
            onFinish={() => setPhase('leaving')}
            onFailure={showIcon}
          />
        )}
      </View>
      <View style={styles.caption}>
        <GiftCaption playback={playback} isLarge />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', paddingBottom: 96 },
  center: { alignItems: 'center', justifyContent: 'center' },
  caption: { alignSelf: 'stretch', marginHorizontal: spacing.xxxl },
});
