import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/createStyles';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/overlays';
import { Skeleton } from '../../ui/Skeleton';
import { CoinAmount } from '../CoinAmount';
import { useGiftEffectsStore } from '../effectsSetting';

/** The effects switch, the balance and the way to top up. */
export function TrayActions({
  coins,
  onTopUp,
}: {
  coins: number | undefined;
  onTopUp: () => void;
}): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const { areEffectsEnabled, setEffectsEnabled } = useGiftEffectsStore();
  const toggleEffects = (): void => {
    setEffectsEnabled(!areEffectsEnabled);
    showToast(t(areEffectsEnabled ? 'effects.disabled' : 'effects.enabled'), 'info');
  };
  return (
    <>
      <IconButton
        icon={areEffectsEnabled ? 'creation' : 'motion-pause-outline'}
        label={t(areEffectsEnabled ? 'effects.disable' : 'effects.enable')}
        variant="raised"
        color={areEffectsEnabled ? 'goldText' : 'textTertiary'}
        onPress={toggleEffects}
      />
      <View testID="gift-tray-balance" style={styles.balance}>
        {coins === undefined ? (
          <Skeleton width={52} height={16} />
        ) : (
          <CoinAmount coins={coins} variant="body" color="text" weight="bold" />
        )}
        <Button label={t('topUp')} icon="plus" size="small" onPress={onTopUp} />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
