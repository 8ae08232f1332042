import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import type { FontWeight } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  icon: IconName;
  label: string;
  variant?: 'caption' | 'bodySmall';
  color?: ColorRole;
  weight?: FontWeight;
  numberOfLines?: number;
}

/** A small icon beside one fact, such as a city, a time or a count. */
export function IconLabel({
  icon,
  label,
  variant = 'caption',
  color = 'textTertiary',
  weight,
  numberOfLines,
}: IconLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Icon name={icon} size={variant === 'caption' ? 15 : 18} color={color} />
      <Text
        variant={variant}
        color={color}
        weight={weight}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  label: { flexShrink: 1 },
}));
