import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView } from '../../../components/ui/DirectionView';
import type { ClipLayer, ClipOverlay } from '../types';
import { FilterOverlay } from './FilterOverlay';
import { fitCanvas, getLayerStyle, REFERENCE_CANVAS, type Size } from './geometry';
import { StickerArtwork } from './StickerArtwork';
import { STICKERS } from './stickers';
import { TextArtwork } from './TextArtwork';

export interface LayerFrameProps {
  layer: ClipLayer;
  index: number;
  canvas: Size;
  children: ReactNode;
}

interface ClipCanvasProps {
  overlay: ClipOverlay;
  /** The video or photo, which fills the canvas. */
  children: ReactNode;
  /** Positions each layer. The composer passes a frame that responds to gestures. */
  LayerFrame?: ComponentType<LayerFrameProps>;
}

/** Fills its parent, and draws a clip's filter, text and stickers for the composer and every player. */
export function ClipCanvas({
  overlay,
  children,
  LayerFrame = FixedLayerFrame,
}: ClipCanvasProps): ReactElement {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const canvas = fitCanvas(frame);
  return (
    <DirectionView
      direction="ltr"
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
      style={styles.frame}
    >
      <View style={canvas}>
        <View style={styles.picture}>
          {children}
          <FilterOverlay filter={overlay.filter} />
        </View>
        {overlay.layers.map((layer, index) => (
          <LayerFrame key={index} layer={layer} index={index} canvas={canvas}>
            {layer.text && <TextArtwork text={layer.text} />}
            {layer.sticker && layer.sticker in STICKERS && <StickerArtwork sticker={layer.sticker} />}
          </LayerFrame>
        ))}
      </View>
    </DirectionView>
  );
}

function FixedLayerFrame({ layer, canvas, children }: LayerFrameProps): ReactElement {
  return <View style={[layerStyles.frame, getLayerStyle(layer.transform, canvas)]}>{children}</View>;
}

export const layerStyles = StyleSheet.create({
  frame: {
    ...REFERENCE_CANVAS,
    position: 'absolute',
    left: -REFERENCE_CANVAS.width / 2,
    top: -REFERENCE_CANVAS.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  picture: { position: 'absolute', inset: 0, backgroundColor: 'black', isolation: 'isolate' },
});
