import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';
import type { ClipText } from '../types';
import { REFERENCE_CANVAS } from './geometry';
import { TEXT_COLORS, TEXT_FONTS } from './textStyles';

const OUTLINE_WIDTH = 5;
const OUTLINE_COPY_COUNT = 12;

/** React Native cannot stroke text, so an outline is a ring of copies behind it. */
const OUTLINE_TRANSFORMS = Array.from({ length: OUTLINE_COPY_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / OUTLINE_COPY_COUNT;
  return [{ translateX: OUTLINE_WIDTH * Math.cos(angle) }, { translateY: OUTLINE_WIDTH * Math.sin(angle) }];
});

/** A text layer at the reference canvas's scale. It ignores the viewer's font scale and language. */
export function TextArtwork({ text }: { text: ClipText }): ReactElement {
  const { fill, contrast } = TEXT_COLORS[text.color];
  const renderCopy = (style: StyleProp<TextStyle>, copyIndex?: number): ReactElement => (
    <Text
      key={copyIndex}
      aria-hidden={copyIndex !== undefined}
      allowFontScaling={false}
      selectable={false}
      textBreakStrategy="simple"
      style={[styles.text, TEXT_FONTS[text.font], style]}
    >
      {text.content}
    </Text>
  );

  return (
    <View style={[styles.box, text.effect === 'label' && { backgroundColor: contrast }]}>
      {text.effect === 'outline' &&
        OUTLINE_TRANSFORMS.map((transform, index) =>
          renderCopy([styles.copy, { color: contrast, transform }], index),
        )}
      {text.effect === 'glow' &&
        renderCopy([styles.copy, styles.glow, { color: fill, textShadowColor: fill }], 0)}
      {renderCopy([{ color: fill }, text.effect === 'shadow' && styles.shadow])}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { maxWidth: REFERENCE_CANVAS.width * 0.84, borderRadius: 26 },
  text: { paddingHorizontal: 32, paddingVertical: 8, textAlign: 'center' },
  copy: { position: 'absolute', inset: 0 },
  shadow: {
    textShadowColor: 'rgba(0, 0, 0, 0.55)',
    textShadowOffset: { width: 0, height: 4 },
    textShadowRadius: 12,
  },
  glow: { textShadowOffset: { width: 0, height: 0 }, textShadowRadius: 24 },
});
