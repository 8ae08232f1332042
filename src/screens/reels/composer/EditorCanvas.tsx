import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, useSimultaneousGestures } from 'react-native-gesture-handler';
import { ClipCanvas } from '../canvas/ClipCanvas';
import type { ClipOverlay } from '../types';
import { EditableLayerFrame } from './EditableLayerFrame';
import { LayerEditingContext, useLayerGestures } from './layerEditing';
import type { LayerEditor } from './useLayerEditor';

interface EditorCanvasProps {
  overlay: ClipOverlay;
  editor: LayerEditor;
  /** The video or photo. */
  children: ReactNode;
}

export function EditorCanvas({ overlay, editor, children }: EditorCanvasProps): ReactElement {
  const gestures = useLayerGestures(({ index, transform }) => editor.updateLayer(index, { transform }));
  const canvasGesture = useSimultaneousGestures(gestures.pinchGesture, gestures.rotationGesture);
  const { activeLayer } = gestures;
  const { selectedIndex } = editor;
  const selectedTransform = editor.selectedLayer?.transform;

  useLayoutEffect(() => {
    const hasSelection = selectedIndex !== null && selectedTransform !== undefined;
    activeLayer.set(hasSelection ? { index: selectedIndex, transform: selectedTransform } : null);
  }, [activeLayer, selectedIndex, selectedTransform]);

  const editing = {
    ...gestures,
    selectedIndex,
    onSelect: editor.selectLayer,
    onEdit: editor.editText,
    onRemove: editor.removeLayer,
  };
  return (
    <LayerEditingContext value={editing}>
      <GestureDetector gesture={canvasGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <ClipCanvas overlay={overlay} LayerFrame={EditableLayerFrame}>
            {children}
            <Pressable
              accessible={false}
              focusable={false}
              onPress={() => editor.selectLayer(null)}
              style={StyleSheet.absoluteFill}
            />
          </ClipCanvas>
        </View>
      </GestureDetector>
    </LayerEditingContext>
  );
}
