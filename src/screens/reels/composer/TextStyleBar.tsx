import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { COLOR_NAMES, FONT_NAMES, TEXT_COLORS, TEXT_FONTS } from '../canvas/textStyles';
import type { ClipText } from '../types';

interface TextStyleBarProps {
  text: ClipText;
  onChange: (text: ClipText) => void;
}

/** Chooses the font of a text layer, or its colour after a tap on the swatch. */
export function TextStyleBar({ text, onChange }: TextStyleBarProps): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const [isChoosingColor, setIsChoosingColor] = useState(false);

  const colorOptions = COLOR_NAMES.map((color) => (
    <Touchable
      key={color}
      role="radio"
      aria-label={t(`colors.${color}`)}
      aria-checked={color === text.color}
      onPress={() => onChange({ ...text, color })}
      style={[styles.option, color === text.color && styles.selected]}
    >
      <View style={[styles.swatch, { backgroundColor: TEXT_COLORS[color].fill }]} />
    </Touchable>
  ));
  const fontOptions = FONT_NAMES.map((font) => (
    <Touchable
      key={font}
      role="radio"
      aria-checked={font === text.font}
      onPress={() => onChange({ ...text, font })}
      style={[styles.option, styles.font, font === text.font && styles.selected]}
    >
      <Text
        variant="reading"
        color={font === text.font ? 'onAction' : 'text'}
        style={{ fontFamily: TEXT_FONTS[font].fontFamily }}
      >
        {t(`fonts.${font}`)}
      </Text>
    </Touchable>
  ));

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="radiogroup"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {isChoosingColor ? colorOptions : fontOptions}
      </ScrollView>
      <Touchable
        aria-label={t(isChoosingColor ? 'composer.chooseFont' : 'composer.chooseColor')}
        onPress={() => setIsChoosingColor(!isChoosingColor)}
        style={styles.option}
      >
        {isChoosingColor ? (
          <Text variant="subtitle">{t('composer.fontSymbol')}</Text>
        ) : (
          <View style={[styles.swatch, { backgroundColor: TEXT_COLORS[text.color].fill }]} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingEnd: spacing.gutter,
  },
  options: { gap: spacing.xs, paddingStart: spacing.gutter },
  option: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
  font: { paddingHorizontal: 10 },
  selected: { backgroundColor: colors.action },
  swatch: { width: 28, height: 28, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.onHero },
}));
