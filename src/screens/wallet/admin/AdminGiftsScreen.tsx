import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinAmount } from '../../../components/gifts/CoinAmount';
import { getGiftName, GIFT_TIERS } from '../../../components/gifts/gift';
import { GiftDisc } from '../../../components/gifts/GiftIcon';
import { BottomBar } from '../../../components/ui/BottomBar';
import { Button } from '../../../components/ui/Button';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { AdminGate } from '../../admin/AdminGate';
import { useManagedGifts } from './queries';

export function AdminGiftsScreen({ navigation }: ScreenProps<'AdminGifts'>): ReactElement {
  const { t } = useTranslation(['wallet', 'gifts']);
  const catalogue = useManagedGifts();
  const gifts = catalogue.data?.items ?? [];
  const sections = [
    ...GIFT_TIERS.map((tier) => ({
      title: t(`gifts:tiers.${tier}`),
      gifts: gifts.filter((gift) => gift.tier === tier && !gift.isRetired),
    })),
    { title: t('admin.retiredGifts'), gifts: gifts.filter(({ isRetired }) => isRetired) },
  ].filter((section) => section.gifts.length > 0);

  const footer = (
    <BottomBar>
      <Button label={t('admin.addGift')} icon="plus" onPress={() => navigation.navigate('AdminGiftForm')} />
    </BottomBar>
  );
  return (
    <AdminGate>
      <Screen header={<StackHeader title={t('admin.catalogue.title')} />} footer={footer}>
        <QueryView query={catalogue}>
          {() => (
            <ScrollContent onRefresh={catalogue.refetch}>
              {sections.map((section) => (
                <Fragment key={section.title}>
                  <SectionHeader title={section.title} />
                  <MenuGroup>
                    {section.gifts.map((gift) => (
                      <MenuRow
                        key={gift.id}
                        leading={<GiftDisc gift={gift} size={48} />}
                        title={getGiftName(gift)}
                        trailing={<CoinAmount coins={gift.priceCoins} variant="bodySmall" weight="bold" />}
                        onPress={() => navigation.navigate('AdminGiftForm', { giftId: gift.id })}
                      />
                    ))}
                  </MenuGroup>
                </Fragment>
              ))}
            </ScrollContent>
          )}
        </QueryView>
      </Screen>
    </AdminGate>
  );
}
