import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { useDirection } from '../../i18n/direction';
import type { ColorRole, TintName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Takes the text colour of a tint instead of `color`. */
  tint?: TintName;
  style?: StyleProp<TextStyle>;
}

/** Icons that point along the reading direction. They are named as in a left-to-right layout. */
const MIRRORED_ICONS: readonly IconName[] = [
  'arrow-left',
  'arrow-right',
  'chevron-left',
  'chevron-right',
  'send',
  'send-outline',
  'reply',
  'reply-outline',
  'share',
  'share-outline',
  'login',
  'logout',
];

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'text', tint, style }: IconProps): ReactElement {
  const { colors, tints } = useTheme();
  const isMirrored = useDirection() === 'rtl' && MIRRORED_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={tint ? tints[tint].text : colors[color]}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
