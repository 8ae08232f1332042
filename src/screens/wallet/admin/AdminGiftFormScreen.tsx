import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { AdminGate } from '../../admin/AdminGate';
import { GiftForm } from './GiftForm';
import { useManagedGifts } from './queries';

export function AdminGiftFormScreen({ route, navigation }: ScreenProps<'AdminGiftForm'>): ReactElement {
  const { t } = useTranslation('wallet');
  const catalogue = useManagedGifts();
  const giftId = route.params?.giftId;
  const gift = catalogue.data?.items.find(({ id }) => id === giftId);
  return (
    <AdminGate>
      {giftId && !gift ? (
        <Screen header={<StackHeader title={t('admin.editGift')} />}>
          <QueryView query={{ ...catalogue, data: undefined }}>{() => null}</QueryView>
        </Screen>
      ) : (
        <GiftForm gift={gift} onSaved={navigation.goBack} />
      )}
    </AdminGate>
  );
}
