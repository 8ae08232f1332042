import { createContext, useContext, type ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { useDirection } from '../../i18n/direction';
import { useTextScale } from '../../store/settings';
import type { ColorRole } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { fonts, typography, type FontWeight, type TextVariant } from '../../theme/tokens';
import { applyBaseDirection } from '../../utils/bidi';
import { useAnnouncement } from './useAnnouncement';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
  align?: 'start' | 'center' | 'end';
}

export const MAX_FONT_SCALE = 2;

/** Tajawal sits high in its line; this centres it beside icons and in pills. */
const BASELINE_SHIFT_EM = 0.11;

const IsNestedTextContext = createContext(false);

/** The app's only text component. A nested `Text` inherits whatever it does not set. */
export function Text({
  variant,
  weight,
  color,
  align = 'start',
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const direction = useDirection();
  const textScale = useTextScale();
  const isNested = useContext(IsNestedTextContext);
  // On a phone the alert role alone announces nothing.
  const isAlert = textProps.role === 'alert';
  useAnnouncement(isAlert && typeof children === 'string' ? children : undefined);

  const styles: TextStyle[] = [];
  if (!isNested) {
    styles.push({ color: colors.text, textAlign: align, writingDirection: direction });
  }
  if (!isNested || variant) {
    const metrics = typography[variant ?? 'body'];
    styles.push({
      fontFamily: fonts[metrics.weight],
      fontSize: metrics.fontSize * textScale,
      lineHeight: metrics.lineHeight * textScale,
    });
  }
  if (!isNested && weight !== 'calligraphy') {
    styles.push({
      transform: [{ translateY: Math.round(typography[variant ?? 'body'].fontSize * BASELINE_SHIFT_EM) }],
    });
  }
  if (weight) {
    styles.push({ fontFamily: fonts[weight] });
  }
  if (color) {
    styles.push({ color: colors[color] });
  }

  return (
    <IsNestedTextContext value={true}>
      <NativeText
        aria-live={isAlert ? 'polite' : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // Android's default strategy can measure Arabic narrower than it draws, which drops the last word.
        textBreakStrategy="simple"
        {...textProps}
        style={[styles, style]}
      >
        {typeof children === 'string' && !isNested ? applyBaseDirection(children, direction) : children}
      </NativeText>
    </IsNestedTextContext>
  );
}
