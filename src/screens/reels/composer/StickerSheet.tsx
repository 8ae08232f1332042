import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/ui/Sheet';
import { Touchable } from '../../../components/ui/Touchable';
import { STICKER_SIZE, StickerArtwork } from '../canvas/StickerArtwork';
import { STICKER_NAMES, STICKERS } from '../canvas/stickers';
import type { ClipSticker } from '../types';

const PREVIEW_SIZE = 104;

interface StickerSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onSelect: (sticker: ClipSticker) => void;
}

export function StickerSheet({ isVisible, onClose, onSelect }: StickerSheetProps): ReactElement {
  const { t } = useTranslation('reels');
  const selectSticker = (sticker: ClipSticker): void => {
    onSelect(sticker);
    onClose();
  };
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('composer.stickers')}>
      <View style={styles.grid}>
        {STICKER_NAMES.map((sticker) => (
          <Touchable
            key={sticker}
            aria-label={STICKERS[sticker].phrase}
            onPress={() => selectSticker(sticker)}
            style={styles.cell}
          >
            <View style={styles.preview}>
              <StickerArtwork sticker={sticker} />
            </View>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '33.3%',
    height: PREVIEW_SIZE + 10,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  preview: { transform: [{ scale: PREVIEW_SIZE / STICKER_SIZE }], pointerEvents: 'none' },
});
