import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/form/showErrors';
import { Banner } from '../../../components/ui/Banner';
import { BottomBar } from '../../../components/ui/BottomBar';
import { Button } from '../../../components/ui/Button';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StackHeader } from '../../../components/ui/StackHeader';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import { formatFullDate, getLocalDate } from '../../../utils/dates';
import { useIsOnline } from '../../../utils/useIsOnline';
import { LegalLinks } from '../../auth/LegalLinks';
import { OffersView } from '../purchase/OffersView';
import { PurchaseOutcomeSheet } from '../purchase/PurchaseOutcomeSheet';
import { useOffers } from '../purchase/useOffers';
import { usePurchaseFlow } from '../purchase/usePurchaseFlow';
import { PlanPicker } from './PlanPicker';
import { PlusHero } from './PlusHero';

/** Only the iOS app sells Plus, so the App Store manages every subscription. */
const MANAGE_SUBSCRIPTION_URL = 'https://apps.apple.com/account/subscriptions';

const BENEFITS = [
  { name: 'badge', icon: 'check-decagram-outline' },
  { name: 'vipGifts', icon: 'crown-outline' },
  { name: 'support', icon: 'hand-heart-outline' },
] as const;

export function PlusScreen(): ReactElement {
  const { t } = useTranslation('wallet');
  const { links } = useAdapters();
  const { isPlus, plusExpiresAt } = useCurrentUser();
  const isOnline = useIsOnline();
  const offers = useOffers();
  const flow = usePurchaseFlow();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const plans = offers.data?.plans ?? [];
  const plan = plans.find(({ productId }) => productId === selectedProductId) ?? plans[0];
  const expiryDate =
    plusExpiresAt && formatFullDate(getLocalDate(new Date(plusExpiresAt)), { hasYear: true });
  const runningType = flow.runningAction?.type;

  const openStoreSettings = (): void => {
    links.openUrl(MANAGE_SUBSCRIPTION_URL).catch(showErrorToast);
  };

  const footer = (
    <BottomBar>
      {plan && (
        <Button
          label={t(`plus.periods.${plan.period}.subscribe`, { price: plan.localizedPrice })}
          variant="gold"
          size="large"
          isLoading={runningType === 'buy'}
          isDisabled={!isOnline || runningType === 'restore'}
          onPress={() => flow.startAction({ type: 'buy', productId: plan.productId })}
        />
      )}
      <Button
        label={t('plus.restore')}
        variant="text"
        size="small"
        isLoading={runningType === 'restore'}
        isDisabled={!isOnline || runningType === 'buy'}
        onPress={() => flow.startAction({ type: 'restore' })}
      />
    </BottomBar>
  );

  return (
    <Screen header={<StackHeader title={t('plus.title')} />} footer={isPlus ? undefined : footer}>
      {!isOnline && <OfflineBanner />}
      <ScrollContent>
        <PlusHero isPlus={isPlus} />
        {expiryDate && isPlus && (
          <MenuGroup>
            <MenuRow
              icon="calendar-check-outline"
              title={t('plus.activeUntil')}
              subtitle={expiryDate}
              trailing={<Tag label={t('plus.activeTag')} />}
            />
            <MenuRow
              icon="cog-outline"
              title={t('plus.manage.title')}
              subtitle={t('plus.manage.message')}
              onPress={openStoreSettings}
            />
          </MenuGroup>
        )}
        {expiryDate && !isPlus && (
          <Banner icon="calendar-remove-outline" title={t('plus.expired')} message={expiryDate} />
        )}
        <MenuGroup>
          {BENEFITS.map(({ name, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              tint="gold"
              title={t(`plus.benefits.${name}.title`)}
              subtitle={t(`plus.benefits.${name}.message`)}
            />
          ))}
        </MenuGroup>
        {!isPlus && (
          <OffersView query={offers} list="plans">
            {() => (
              <PlanPicker
                plans={plans}
                selectedPlan={plan}
                onSelect={({ productId }) => setSelectedProductId(productId)}
              />
            )}
          </OffersView>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          {t('plus.renewalTerms')}
        </Text>
        <LegalLinks />
      </ScrollContent>
      <PurchaseOutcomeSheet flow={flow} />
    </Screen>
  );
}
