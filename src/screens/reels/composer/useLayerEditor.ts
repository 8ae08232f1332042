import { useState } from 'react';
import { cleanText } from '../../../utils/text';
import type { ClipLayer, ClipSticker, ClipText, ClipTransform } from '../types';

const NEW_TEXT: ClipText = { content: '', font: 'ruqaa', color: 'cream', effect: 'shadow' };

/** New layers cycle through these heights, so that one does not hide the last. */
const NEW_LAYER_POSITIONS = [0.28, 0.48, 0.66];

export interface LayerEditor {
  selectedIndex: number | null;
  selectedLayer: ClipLayer | undefined;
  /** The text that the text editor opens with, while it is open. */
  editedText: ClipText | undefined;
  selectLayer: (index: number | null) => void;
  updateLayer: (index: number, change: Partial<ClipLayer>) => void;
  removeLayer: (index: number) => void;
  addSticker: (sticker: ClipSticker) => void;
  addText: () => void;
  editText: (index: number) => void;
  /** Stores the text in the selected layer or a new one, and closes the text editor. Empty text removes the layer. */
  saveText: (text: ClipText) => void;
}

export function useLayerEditor(layers: ClipLayer[], onChange: (layers: ClipLayer[]) => void): LayerEditor {
  const [selectedIndex, selectLayer] = useState<number | null>(null);
  const [editedText, setEditedText] = useState<ClipText>();

  const updateLayer = (index: number, change: Partial<ClipLayer>): void => {
    onChange(layers.map((layer, layerIndex) => (layerIndex === index ? { ...layer, ...change } : layer)));
  };
  const removeLayer = (index: number): void => {
    selectLayer(null);
    onChange(layers.filter((_, layerIndex) => layerIndex !== index));
  };
  const addLayer = (content: Omit<ClipLayer, 'transform'>): void => {
    const y = NEW_LAYER_POSITIONS[layers.length % NEW_LAYER_POSITIONS.length] ?? 0.5;
    const transform: ClipTransform = { x: 0.5, y, scale: 1, rotationDegrees: 0 };
    onChange([...layers, { ...content, transform }]);
    selectLayer(layers.length);
  };
  const saveText = (typedText: ClipText): void => {
    const text = { ...typedText, content: cleanText(typedText.content) };
    setEditedText(undefined);
    if (selectedIndex === null) {
      if (text.content) {
        addLayer({ text });
      }
    } else if (text.content) {
      updateLayer(selectedIndex, { text });
    } else {
      removeLayer(selectedIndex);
    }
  };

  return {
    selectedIndex,
    selectedLayer: selectedIndex === null ? undefined : layers[selectedIndex],
    editedText,
    selectLayer,
    updateLayer,
    removeLayer,
    addSticker: (sticker) => addLayer({ sticker }),
    addText: () => {
      selectLayer(null);
      setEditedText(NEW_TEXT);
    },
    editText: (index) => setEditedText(layers[index]?.text),
    saveText,
  };
}
