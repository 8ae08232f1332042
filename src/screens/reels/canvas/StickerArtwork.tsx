import type { ReactElement } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { green, lightColors } from '../../../theme/colors';
import type { ClipSticker } from '../types';
import { STICKERS } from './stickers';
import { TEXT_FONTS } from './textStyles';

export const STICKER_SIZE = 260;

const DISC_SIZE = 220;

/** A sticker at the reference canvas's scale. */
export function StickerArtwork({ sticker }: { sticker: ClipSticker }): ReactElement {
  const { image, phrase, backgroundColor } = STICKERS[sticker];
  return (
    <View style={styles.sticker}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Image source={image} accessibilityIgnoresInvertColors style={styles.image} />
      </View>
      <View style={styles.label}>
        <Text allowFontScaling={false} selectable={false} textBreakStrategy="simple" style={styles.phrase}>
          {phrase}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: { width: STICKER_SIZE, height: STICKER_SIZE, alignItems: 'center', pointerEvents: 'none' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
    borderWidth: 9,
    borderColor: lightColors.surface,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.3)',
  },
  image: { width: 176, height: 176, marginBottom: 8 },
  label: {
    position: 'absolute',
    bottom: 4,
    paddingHorizontal: 22,
    borderRadius: 30,
    backgroundColor: lightColors.surface,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.25)',
    transform: [{ rotate: '-4deg' }],
  },
  phrase: { fontFamily: TEXT_FONTS.marhey.fontFamily, fontSize: 31, lineHeight: 58, color: green[800] },
});
