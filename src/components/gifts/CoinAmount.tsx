import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, typography } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { Text, type TextProps } from '../ui/Text';
import { CoinIcon } from './CoinIcon';

interface CoinAmountProps extends Pick<TextProps, 'variant' | 'color' | 'weight'> {
  coins: number;
  style?: StyleProp<ViewStyle>;
}

export function CoinAmount({
  coins,
  variant = 'caption',
  color = 'goldText',
  weight = 'medium',
  style,
}: CoinAmountProps): ReactElement {
  const { t } = useTranslation('gifts');
  return (
    <View accessible role="img" aria-label={t('coins', { count: coins })} style={[styles.row, style]}>
      <CoinIcon size={typography[variant].fontSize + 3} />
      <Text variant={variant} color={color} weight={weight} maxFontSizeMultiplier={1.4}>
        {formatNumber(coins)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
