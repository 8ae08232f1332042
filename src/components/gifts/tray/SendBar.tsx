import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { CoinAmount } from '../CoinAmount';
import { getGiftName, type Gift } from '../gift';

interface SendBarProps {
  gift: Gift;
  quantity: number;
  isLocked: boolean;
  isDisabled: boolean;
  isSending: boolean;
  onQuantityChange: (quantity: number) => void;
  onSend: () => void;
  onSubscribe: () => void;
}

const QUANTITIES: readonly number[] = [1, 2, 3, 5, 10, 20, 50, 99];

export function SendBar({
  gift,
  quantity,
  isLocked,
  isDisabled,
  isSending,
  onQuantityChange,
  onSend,
  onSubscribe,
}: SendBarProps): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  if (isLocked) {
    return <Button label={t('vip.unlock')} icon="lock-open-variant" variant="gold" onPress={onSubscribe} />;
  }
  const sendLabel = t('send', { gift: getGiftName(gift) });
  const totalCoins = gift.priceCoins * quantity;
  const renderStep = (icon: 'plus' | 'minus', label: string, step: number): ReactElement => {
    const nextQuantity = QUANTITIES[QUANTITIES.indexOf(quantity) + step];
    return (
      <IconButton
        icon={icon}
        label={label}
        variant="raised"
        isDisabled={!nextQuantity}
        onPress={() => onQuantityChange(nextQuantity ?? quantity)}
      />
    );
  };
  return (
    <View style={styles.row}>
      <View style={styles.stepper}>
        {renderStep('plus', t('increaseQuantity'), 1)}
        <Text weight="bold" align="center" aria-live="polite" style={styles.quantity}>
          {formatNumber(quantity)}
        </Text>
        {renderStep('minus', t('decreaseQuantity'), -1)}
      </View>
      <Button
        label={sendLabel}
        accessibilityLabel={joinDetails([sendLabel, t('coins', { count: totalCoins })])}
        trailing={
          <CoinAmount
            coins={totalCoins}
            variant="bodySmall"
            weight="bold"
            color={isDisabled ? 'textTertiary' : 'onGold'}
            style={styles.total}
          />
        }
        variant="gold"
        isDisabled={isDisabled}
        isLoading={isSending}
        onPress={onSend}
        style={styles.send}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  quantity: { minWidth: 24 },
  send: { flex: 1, paddingHorizontal: spacing.md },
  total: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.translucent,
  },
}));
