import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import type { PlanOffer } from '../purchase/useOffers';

interface PlanPickerProps {
  plans: readonly PlanOffer[];
  selectedPlan: PlanOffer | undefined;
  onSelect: (plan: PlanOffer) => void;
}

/** Returns how much less a yearly plan costs than twelve months, rounded down so that it never overstates. */
function getSavingPercentage(plan: PlanOffer, plans: readonly PlanOffer[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  return plan.period === 'year' && monthlyPlan
    ? Math.floor(100 * (1 - plan.price / (12 * monthlyPlan.price)))
    : 0;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.plans}>
      {plans.map((plan) => {
        const isSelected = plan === selectedPlan;
        const percentage = getSavingPercentage(plan, plans);
        return (
          <Touchable
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <View style={styles.header}>
              <Text weight="bold" style={styles.name}>
                {t(`plus.periods.${plan.period}.name`)}
              </Text>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                size={22}
                color={isSelected ? 'goldText' : 'outline'}
              />
            </View>
            <Text variant="title">{plan.localizedPrice}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`plus.periods.${plan.period}.renewal`)}
            </Text>
            {percentage > 0 && (
              <Tag label={t('plus.saving', { percentage })} tone="action" style={styles.saving} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  plans: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  plan: {
    flex: 1,
    gap: spacing.xxs,
    padding: spacing.md,
    paddingTop: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.goldAccent, backgroundColor: colors.warningSoft },
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  saving: { position: 'absolute', top: -13, start: spacing.md },
}));
