import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useGiftEffectsStore } from './effectsSetting';
import { FlyingGift } from './playback/FlyingGift';
import { StageGift } from './playback/StageGift';
import { StillGift } from './playback/StillGift';
import type { GiftQueue } from './useGiftQueue';

/** Plays `queue` above its siblings and lets touches through. Mount it last in a view that fills the screen. */
export function GiftOverlay({ queue }: { queue: GiftQueue }): ReactElement {
  const playbacks = useStore(queue.store, (state) => state.playbacks);
  const areEffectsEnabled = useGiftEffectsStore((state) => state.areEffectsEnabled);
  const isMotionReduced = useReducedMotion();
  const players =
    areEffectsEnabled && !isMotionReduced
      ? { stage: StageGift, flight: FlyingGift }
      : { stage: StillGift, flight: StillGift };
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {playbacks
        .filter(({ slotIndex }) => slotIndex !== null)
        .map((playback) => {
          const Player = players[playback.lane];
          return <Player key={playback.id} playback={playback} onFinish={() => queue.finish(playback.id)} />;
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
});
