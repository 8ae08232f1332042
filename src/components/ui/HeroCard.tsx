import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { GradientName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { Gradient } from './Gradient';
import { SaduDiamond } from './Sadu';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroCardProps {
  gradient?: GradientName;
  caption?: string;
  value?: string;
  children?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Applies to the padded content. */
  style?: StyleProp<ViewStyle>;
}

/** A gradient card with the Sadu motif. Its content uses the `onHero` roles, or `onGold` on gold. */
export function HeroCard({
  gradient = 'hero',
  caption,
  value,
  children,
  onPress,
  accessibilityLabel,
  style,
}: HeroCardProps): ReactElement {
  const styles = useStyles();
  const isGold = gradient === 'gold';
  const card = (
    <View style={[styles.card, style]}>
      <Gradient name={gradient} style={StyleSheet.absoluteFill} />
      <SaduDiamond size={220} opacity={isGold ? 0.2 : 0.07} style={styles.motif} />
      {!!caption && (
        <Text variant="bodySmall" color={isGold ? 'onGold' : 'onHeroSecondary'}>
          {caption}
        </Text>
      )}
      {!!value && (
        <Text variant="display" color={isGold ? 'onGold' : 'onHero'}>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { padding: spacing.xl, borderRadius: radii.card, overflow: 'hidden' },
  motif: { top: -70, end: -70 },
}));
