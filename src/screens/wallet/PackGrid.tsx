import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { CoinStacks } from './CoinStacks';
import type { PackOffer } from './purchase/useOffers';
import type { PurchaseFlow } from './purchase/usePurchaseFlow';

const SUGGESTED_PACK_INDEX = 1;
const MAX_TILE_FONT_SCALE = 1.3;

export function PackGrid({ packs, flow }: { packs: readonly PackOffer[]; flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation(['wallet', 'gifts']);
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { runningAction } = flow;
  return (
    <View style={[styles.grid, !isOnline && styles.disabled]}>
      {packs.map(({ productId, coins, localizedPrice }, index) => {
        const isSuggested = index === SUGGESTED_PACK_INDEX;
        const isBuying = runningAction?.type === 'buy' && runningAction.productId === productId;
        const priceColor = isSuggested ? 'onAction' : 'action';
        return (
          <Touchable
            key={productId}
            aria-label={joinDetails([t('gifts:coins', { count: coins }), localizedPrice])}
            aria-busy={isBuying}
            disabled={!isOnline || !!runningAction}
            onPress={() => flow.startAction({ type: 'buy', productId })}
            style={styles.cell}
          >
            <Card style={[styles.card, isSuggested && styles.suggestedCard]}>
              <CoinStacks level={index} width={78} />
              <Text variant="subtitle" align="center" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
                {formatNumber(coins)}{' '}
                <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}>
                  {t('coinUnit')}
                </Text>
              </Text>
              <View style={[styles.price, isSuggested && styles.suggestedPrice]}>
                {isBuying ? (
                  <ActivityIndicator color={colors[priceColor]} />
                ) : (
                  <Text
                    variant="bodySmall"
                    weight="bold"
                    color={priceColor}
                    align="center"
                    maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
                  >
                    {localizedPrice}
                  </Text>
                )}
              </View>
            </Card>
            {isSuggested && (
              <View style={styles.ribbon}>
                <Gradient name="gold" style={StyleSheet.absoluteFill} />
                <Text
                  variant="caption"
                  weight="bold"
                  color="onGold"
                  maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
                >
                  {t('suggestedPack')}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs, paddingTop: spacing.sm },
  disabled: { opacity: 0.55 },
  cell: { width: '33.33%', padding: spacing.xs },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    padding: spacing.sm,
    paddingTop: spacing.md,
  },
  suggestedCard: {
    borderColor: colors.goldAccent,
    boxShadow: `0 0 0 1px ${colors.goldAccent}`,
    backgroundColor: colors.warningSoft,
  },
  price: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  suggestedPrice: { backgroundColor: colors.action },
  ribbon: {
    position: 'absolute',
    top: -8,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tag,
    overflow: 'hidden',
  },
}));
