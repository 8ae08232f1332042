import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { FloatingHearts } from '../../../components/ui/FloatingHearts';
import { IconButton } from '../../../components/ui/IconButton';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { logError } from '../../../utils/logError';
import { addLikes } from './liveStore';
import type { LiveSession } from './useLiveSession';

/** Taps are collected for this long, so that fast tapping stays under the server's rate limit. */
const BATCH_INTERVAL_MS = 400;
const MAX_BATCH_SIZE = 10;

/** The origin of everyone's floating likes. For a viewer it is also the like button. */
export function LikeButton({
  session: { store, channel, isHost, isJoined },
}: {
  session: LiveSession;
}): ReactElement {
  const { t } = useTranslation('live');
  const { haptics } = useAdapters();
  const realtime = useRealtime();
  const isMotionReduced = useReducedMotion();
  const likeCount = useStore(store, (state) => state.likeCount);
  const unsentCount = useRef(0);
  const batchTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(batchTimer.current), []);

  const sendLikes = (): void => {
    const count = Math.min(unsentCount.current, MAX_BATCH_SIZE);
    unsentCount.current = 0;
    realtime
      .sendCommand(channel, 'live.like', { count })
      .catch((error: unknown) => logError('Sending likes', error));
  };
  const addOwnLike = (): void => {
    haptics.playEffect('light');
    addLikes(store, 1);
    unsentCount.current += 1;
    if (unsentCount.current === 1) {
      batchTimer.current = setTimeout(sendLikes, BATCH_INTERVAL_MS);
    }
  };

  return (
    <View style={styles.origin}>
      {!isMotionReduced && <FloatingHearts likeCount={likeCount} />}
      {!isHost && (
        <IconButton
          icon="heart"
          variant="scrim"
          color="error"
          label={t('room.like')}
          isDisabled={!isJoined}
          onPress={addOwnLike}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    end: spacing.gutter,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    bottom: spacing.xs,
  },
});
