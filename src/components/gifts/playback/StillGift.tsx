import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import { GiftCaption } from './GiftCaption';
import { useTimeout, type PlayerProps } from './player';
import type { Playback } from './queueState';

const VISIBLE_MS = 2500;
const ROW_HEIGHT = 48;

/** A small caption in its playback's own row. The stage's row lies above those of the flights. */
export function CaptionRow({ playback }: { playback: Playback }): ReactElement {
  const rowIndex = playback.lane === 'stage' ? -1 : (playback.slotIndex ?? 0);
  return (
    <View style={[styles.row, { transform: [{ translateY: rowIndex * ROW_HEIGHT }] }]}>
      <GiftCaption playback={playback} />
    </View>
  );
}

/** Shows a gift without motion. */
export function StillGift({ playback, onFinish }: PlayerProps): ReactElement {
  useTimeout(onFinish, VISIBLE_MS);
  return <CaptionRow playback={playback} />;
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: '52%', start: spacing.gutter, maxWidth: '72%' },
});
