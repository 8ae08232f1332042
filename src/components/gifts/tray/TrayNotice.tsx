import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../services/api/ApiError';
import { Banner } from '../../ui/Banner';
import { getGiftErrorMessage } from '../useSendGift';

interface TrayNoticeProps {
  isConnected: boolean;
  refusal: Error | null;
  onOpenScreen: (name: 'Wallet' | 'Plus') => void;
}

/** Says why a gift was not sent or cannot be, and offers the remedy if there is one. */
export function TrayNotice({ isConnected, refusal, onOpenScreen }: TrayNoticeProps): ReactElement | null {
  const { t } = useTranslation('gifts');
  if (!refusal) {
    return isConnected ? null : <Banner icon="cloud-off-outline" title={t('offline')} />;
  }
  const remedies = [
    { code: 'insufficient_coins', label: t('topUpNow'), onPress: () => onOpenScreen('Wallet') },
    { code: 'plus_required', label: t('vip.subscribe'), onPress: () => onOpenScreen('Plus') },
  ];
  return (
    <Banner
      icon="alert-circle-outline"
      tone="error"
      title={getGiftErrorMessage(refusal)}
      action={remedies.find(({ code }) => hasErrorCode(refusal, code))}
    />
  );
}
