import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** False lets images and rows reach the edges. */
  isPadded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  isPadded = true,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded ? styles.padded : styles.clipped, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.sm,
  },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
}));
