import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { gold } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { GIFT_TIERS, type Gift, type GiftTier } from '../gift';
import { GiftTile } from './GiftTile';
import type { GiftSelection } from './useGiftSelection';

interface GiftPickerProps {
  gifts: readonly Gift[];
  selection: GiftSelection;
  isPlus: boolean;
  onSubscribe: () => void;
}

const COLUMN_COUNT = 4;

/** The tier tabs, the selected tier's gifts, and the offer of Plus to a member without it. */
export function GiftPicker({ gifts, selection, isPlus, onSubscribe }: GiftPickerProps): ReactElement {
  const { t } = useTranslation('gifts');
  const styles = useStyles();
  const tierGifts = gifts.filter(({ tier }) => tier === selection.tier);
  const vipGifts = gifts.filter(({ tier }) => tier === 'vip');
  const isVipTab = selection.tier === 'vip';
  const vipIcon = isPlus ? 'crown' : 'lock';
  const tabs = GIFT_TIERS.map((tier): Segment<GiftTier> => ({
    value: tier,
    label: t(`tiers.${tier}`),
    icon: tier === 'vip' ? vipIcon : undefined,
  }));

  return (
    <View style={styles.picker}>
      <SegmentedControl options={tabs} value={selection.tier} onChange={selection.selectTier} />
      {tierGifts.length === 0 && <EmptyState isInline icon="gift-off-outline" title={t('emptyTier')} />}
      <View role="radiogroup" style={styles.grid}>
        {tierGifts.map((gift) => (
          <GiftTile
            key={gift.id}
            gift={gift}
            isSelected={gift.id === selection.gift?.id}
            isLocked={isVipTab && !isPlus}
            onPress={() => selection.selectGift(gift)}
          />
        ))}
      </View>
      {!isPlus && vipGifts.length > 0 && (
        <View style={styles.offer}>
          <View style={styles.offerHeader}>
            <Icon name="crown" size={20} color="goldText" />
            <Text variant="bodySmall" weight="bold" color="goldText" style={styles.offerTitle}>
              {t('vip.title')}
            </Text>
            <Button label={t('vip.subscribe')} variant="outlined" size="small" onPress={onSubscribe} />
          </View>
          {isVipTab ? (
            <View style={styles.offerMessage}>
              <Text variant="bodySmall" color="textSecondary" align="center">
                {t('vip.message')}
              </Text>
            </View>
          ) : (
            <View style={styles.grid}>
              {vipGifts.slice(0, COLUMN_COUNT).map((gift) => (
                <GiftTile
                  key={gift.id}
                  gift={gift}
                  isLocked
                  isCompact
                  onPress={() => selection.selectGift(gift)}
                />
              ))}
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  offer: {
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: isDark ? gold[900] : gold[300],
    backgroundColor: colors.warningSoft,
  },
  offerHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingStart: spacing.sm },
  offerTitle: { flex: 1 },
  // As tall as the compact tiles, so that the tabs stay under the thumb when the tier changes.
  offerMessage: { minHeight: 98, justifyContent: 'center', paddingHorizontal: spacing.xl },
}));
