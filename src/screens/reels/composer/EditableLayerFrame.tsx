import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { darkColors } from '../../../theme/colors';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { layerStyles, type LayerFrameProps } from '../canvas/ClipCanvas';
import { dragCorner, getDisplayScale, getLayerStyle, moveTransform, type Size } from '../canvas/geometry';
import { STICKERS } from '../canvas/stickers';
import { useLayerEditing } from './layerEditing';

const HANDLE_SIZE = 28;

/** Lets the member drag a layer. A selected layer also gets handles to remove it, and to resize it with one finger. */
export function EditableLayerFrame({ layer, index, canvas, children }: LayerFrameProps): ReactElement {
  const { t } = useTranslation('reels');
  const editing = useLayerEditing();
  const { activeLayer, updateActiveLayer, commitActiveLayer, onSelect } = editing;
  const isSelected = editing.selectedIndex === index;
  const [contentSize, setContentSize] = useState<Size>({ width: 1, height: 1 });
  const cornerDragStart = useSharedValue(layer.transform);

  const transform = useDerivedValue(() => {
    const active = activeLayer.get();
    return active?.index === index ? active.transform : layer.transform;
  });
  const frameStyle = useAnimatedStyle(() => getLayerStyle(transform.get(), canvas));
  // Handles keep their size on the screen, whatever the layer's scale.
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / Math.max(getDisplayScale(transform.get(), canvas), 0.01) }],
  }));

  const dragGesture = usePanGesture({
    averageTouches: true,
    minDistance: 4,
    simultaneousWith: [editing.pinchGesture, editing.rotationGesture],
    onActivate: () => {
      'worklet';
      activeLayer.set({ index, transform: transform.get() });
      scheduleOnRN(onSelect, index);
    },
    onUpdate: (event) => {
      'worklet';
      updateActiveLayer((current) => moveTransform(current, event.changeX, event.changeY, canvas));
    },
    onDeactivate: commitActiveLayer,
  });
  const handleTap = (): void => (isSelected ? editing.onEdit(index) : onSelect(index));
  const tapGesture = useTapGesture({ runOnJS: true, onActivate: handleTap });
  const contentGesture = useCompetingGestures(dragGesture, tapGesture);
  const cornerGesture = usePanGesture({
    minDistance: 1,
    onActivate: () => {
      'worklet';
      cornerDragStart.set(transform.get());
    },
    onUpdate: (event) => {
      'worklet';
      updateActiveLayer(() => dragCorner(cornerDragStart.get(), contentSize, event, canvas));
    },
    onDeactivate: commitActiveLayer,
  });

  return (
    <Animated.View style={[layerStyles.frame, frameStyle]}>
      <View style={styles.box}>
        <GestureDetector gesture={contentGesture}>
          <View
            accessible
            role="button"
            aria-label={layer.sticker ? STICKERS[layer.sticker].phrase : layer.text?.content}
            aria-selected={isSelected}
            onLayout={(event) => setContentSize(event.nativeEvent.layout)}
            onAccessibilityTap={handleTap}
            style={[styles.content, isSelected && styles.selected]}
          >
            {children}
          </View>
        </GestureDetector>
        {isSelected && (
          <>
            <Animated.View style={[styles.handle, styles.removeHandle, handleStyle]}>
              <Touchable aria-label={t('composer.removeLayer')} onPress={() => editing.onRemove(index)}>
                <HandleIcon icon="close" />
              </Touchable>
            </Animated.View>
            <GestureDetector gesture={cornerGesture}>
              <Animated.View
                aria-label={t('composer.resizeLayer')}
                style={[styles.handle, styles.cornerHandle, handleStyle]}
              >
                <HandleIcon icon="arrow-expand" />
              </Animated.View>
            </GestureDetector>
          </>
        )}
      </View>
    </Animated.View>
  );
}

function HandleIcon({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.handleIcon}>
      <Icon name={icon} size={16} color="onAction" />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: MIN_TOUCH_TARGET / 2, pointerEvents: 'box-none' },
  content: {
    padding: 12,
    borderWidth: 2,
    borderRadius: 24,
    borderStyle: 'dashed',
    borderColor: 'transparent',
  },
  selected: { borderColor: darkColors.text },
  handle: { position: 'absolute' },
  removeHandle: { top: 0, right: 0 },
  cornerHandle: { bottom: 0, left: 0 },
  handleIcon: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: (MIN_TOUCH_TARGET - HANDLE_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: darkColors.action,
  },
});
