import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionView } from '../../components/ui/DirectionView';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../theme/createStyles';
import { ZoomableImage } from './ZoomableImage';
import type { NewsImage } from './news';

interface ImageViewerProps {
  images: readonly NewsImage[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function ImageViewer({ images, index, onIndexChange, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const image = images[index];
  const position = t('images.position', { position: index + 1, total: images.length });

  const moveIndex = (step: number): void =>
    onIndexChange(Math.min(images.length - 1, Math.max(0, index + step)));

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView style={styles.viewer}>
        <DirectionView style={styles.viewer}>
          {image && <ZoomableImage key={image.id} url={image.url} label={position} onSwipe={moveIndex} />}
          <IconButton
            icon="close"
            variant="scrim"
            label={t('common:actions.close')}
            onPress={onClose}
            style={[styles.close, { top: insets.top + 8 }]}
          />
          {images.length > 1 && (
            <View style={[styles.pager, { bottom: insets.bottom + 16 }]}>
              <IconButton
                icon="chevron-left"
                variant="plain"
                label={t('images.previous')}
                isDisabled={index === 0}
                onPress={() => moveIndex(-1)}
              />
              <Text weight="bold" aria-live="polite">
                {position}
              </Text>
              <IconButton
                icon="chevron-right"
                variant="plain"
                label={t('images.next')}
                isDisabled={index === images.length - 1}
                onPress={() => moveIndex(1)}
              />
            </View>
          )}
        </DirectionView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.canvas, overflow: 'hidden' },
  close: { position: 'absolute', start: spacing.gutter },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.scrimStrong,
  },
}));
