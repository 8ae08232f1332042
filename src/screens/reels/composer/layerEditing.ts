import { createContext, useContext } from 'react';
import {
  usePinchGesture,
  useRotationGesture,
  type PinchGesture,
  type RotationGesture,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { rotateTransform, scaleTransform } from '../canvas/geometry';
import type { ClipTransform } from '../types';

export interface ActiveLayer {
  index: number;
  transform: ClipTransform;
}

/** The gestures that the canvas shares with its layers. */
export interface LayerGestures {
  /** The selected layer while gestures change it on the UI thread. The draft is updated when they end. */
  activeLayer: SharedValue<ActiveLayer | null>;
  pinchGesture: PinchGesture;
  rotationGesture: RotationGesture;
  updateActiveLayer: (change: (transform: ClipTransform) => ClipTransform) => void;
  commitActiveLayer: () => void;
}

/** Pinch and rotation work anywhere on the canvas, since a small layer cannot hold two fingers. */
export function useLayerGestures(onCommit: (layer: ActiveLayer) => void): LayerGestures {
  const activeLayer = useSharedValue<ActiveLayer | null>(null);

  const updateActiveLayer = (change: (transform: ClipTransform) => ClipTransform): void => {
    'worklet';
    const layer = activeLayer.get();
    if (layer) {
      activeLayer.set({ index: layer.index, transform: change(layer.transform) });
    }
  };
  const commitActiveLayer = (): void => {
    'worklet';
    const layer = activeLayer.get();
    if (layer) {
      scheduleOnRN(onCommit, layer);
    }
  };

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      'worklet';
      updateActiveLayer((transform) => scaleTransform(transform, event.scaleChange));
    },
    onDeactivate: commitActiveLayer,
  });
  const rotationGesture = useRotationGesture({
    onUpdate: (event) => {
      'worklet';
      updateActiveLayer((transform) => rotateTransform(transform, event.rotationChange));
    },
    onDeactivate: commitActiveLayer,
  });
  return { activeLayer, pinchGesture, rotationGesture, updateActiveLayer, commitActiveLayer };
}

export interface LayerEditing extends LayerGestures {
  selectedIndex: number | null;
  onSelect: (index: number) => void;
  onEdit: (index: number) => void;
  onRemove: (index: number) => void;
}

export const LayerEditingContext = createContext<LayerEditing | null>(null);

export function useLayerEditing(): LayerEditing {
  const editing = useContext(LayerEditingContext);
  if (!editing) {
    throw new Error('useLayerEditing requires an enclosing LayerEditingContext');
  }
  return editing;
}
