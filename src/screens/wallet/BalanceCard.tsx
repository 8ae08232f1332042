import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoinIcon } from '../../components/gifts/CoinIcon';
import { Banner } from '../../components/ui/Banner';
import { HeroCard } from '../../components/ui/HeroCard';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Schemas } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';

interface BalanceCardProps {
  caption: string;
  wallet: Schemas['Wallet'];
  onPressDiamonds?: () => void;
}

/** A wallet's coins and diamonds, and its debt if it has one. */
export function BalanceCard({ caption, wallet, onPressDiamonds }: BalanceCardProps): ReactElement {
  const { t } = useTranslation(['wallet', 'gifts']);
  const styles = useStyles();
  const diamonds = (
    <>
      <Icon name="diamond-stone" size={20} color="onHeroSecondary" />
      <Text variant="bodySmall" weight="medium" color="onHero" style={styles.fill}>
        {t('diamondsFromGifts', { count: wallet.diamonds })}
      </Text>
    </>
  );
  return (
    <View style={styles.column}>
      <HeroCard caption={caption}>
        <View
          testID="coin-balance"
          accessible
          role="img"
          aria-label={t('gifts:coins', { count: wallet.coins })}
          style={styles.coins}
        >
          <CoinIcon size={30} />
          <Text variant="display" color="onHero">
            {formatNumber(wallet.coins)}
          </Text>
          <Text color="onHeroSecondary">{t('coinUnit')}</Text>
        </View>
        {onPressDiamonds ? (
          <Touchable onPress={onPressDiamonds} style={styles.diamonds}>
            {diamonds}
            <Icon name="chevron-right" size={20} color="onHero" />
          </Touchable>
        ) : (
          <View style={styles.diamonds}>{diamonds}</View>
        )}
      </HeroCard>
      {wallet.debt > 0 && (
        <Banner
          icon="cash-refund"
          title={t('debt.title', { coins: t('gifts:coins', { count: wallet.debt }) })}
          message={t('debt.message')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  column: { gap: spacing.listGap },
  fill: { flex: 1 },
  coins: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  diamonds: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.translucent,
  },
}));
