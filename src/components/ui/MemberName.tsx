import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { typography } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';

interface MemberNameProps extends Pick<TextProps, 'variant' | 'color' | 'weight' | 'numberOfLines'> {
  member: { displayName: string; isPlus: boolean };
  style?: StyleProp<ViewStyle>;
}

export function PlusBadge({ size = 16 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('plusBadge')}>
      <Icon name="check-decagram" size={size} color="goldAccent" />
    </View>
  );
}

/** A member's name, with the verification badge of a Plus subscriber. */
export function MemberName({
  member,
  variant = 'bodySmall',
  weight = 'bold',
  numberOfLines = 1,
  color,
  style,
}: MemberNameProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} weight={weight} color={color} numberOfLines={numberOfLines} style={styles.name}>
        {member.displayName}
      </Text>
      {member.isPlus && <PlusBadge size={typography[variant].fontSize + 1} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  name: { flexShrink: 1 },
});
