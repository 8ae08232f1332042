import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../../theme/createStyles';
import { Button } from '../../ui/Button';
import { Skeleton } from '../../ui/Skeleton';
import { CoinAmount } from '../CoinAmount';

export function TrayBalance({
  coins,
  onTopUp,
}: {
  coins: number | undefined;
  onTopUp: () => void;
}): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  return (
    <View testID="gift-tray-balance" style={styles.balance}>
      {coins === undefined ? (
        <Skeleton width={52} height={16} />
      ) : (
        <CoinAmount coins={coins} variant="body" color="text" weight="bold" />
      )}
      <Button label={t('topUp')} size="small" onPress={onTopUp} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
