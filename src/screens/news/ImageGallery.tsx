import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { DarkThemeProvider } from '../../theme/theme';
import { ImageViewer } from './ImageViewer';
import type { NewsImage } from './news';

/** The first image as a cover and the rest as thumbnails. Each opens the viewer. */
export function ImageGallery({ images }: { images: readonly NewsImage[] }): ReactElement | null {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (images.length === 0) {
    return null;
  }
  return (
    <View style={styles.gallery}>
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={t('images.open', { position: index + 1, total: images.length })}
          onPress={() => setOpenIndex(index)}
          style={[styles.frame, index === 0 ? styles.cover : styles.thumbnail]}
        >
          <RemoteImage url={index === 0 ? image.url : image.thumbUrl} style={StyleSheet.absoluteFill} />
        </Touchable>
      ))}
      {openIndex !== null && (
        <DarkThemeProvider>
          <ImageViewer
            images={images}
            index={Math.min(openIndex, images.length - 1)}
            onIndexChange={setOpenIndex}
            onClose={() => setOpenIndex(null)}
          />
        </DarkThemeProvider>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  frame: { overflow: 'hidden', backgroundColor: colors.skeleton },
  cover: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.card },
  thumbnail: { width: 64, height: 64, borderRadius: radii.input },
}));
