import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../services/realtime/RealtimeProvider';
import { IconButton, type IconButtonVariant } from '../ui/IconButton';

interface GiftButtonProps {
  onPress: () => void;
  variant?: IconButtonVariant;
  size?: number;
}

/** Opens the gift tray. It is disabled while the app is offline or its socket is down. */
export function GiftButton({ onPress, variant = 'gold', size }: GiftButtonProps): ReactElement {
  const { t } = useTranslation('gifts');
  const isConnected = useIsConnected();
  return (
    <IconButton
      icon="gift"
      label={t('openTray')}
      variant={variant}
      size={size}
      color={variant === 'gold' ? 'onGold' : 'onHeroGold'}
      isDisabled={!isConnected}
      onPress={onPress}
    />
  );
}
