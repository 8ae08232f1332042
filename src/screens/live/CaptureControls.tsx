import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/form/showErrors';
import { IconButton, type IconButtonVariant } from '../../components/ui/IconButton';
import { PermissionGuidance } from '../../components/ui/PermissionGuidance';
import { useMediaState } from '../../services/media/useMediaSession';
import type { MediaClient } from '../../services/native/realtimeMedia';
import type { CapturePermission } from './useCamera';

interface FlipCameraButtonProps {
  client: MediaClient | null;
  variant: IconButtonVariant;
}

export function FlipCameraButton({ client, variant }: FlipCameraButtonProps): ReactElement {
  const { t } = useTranslation('live');
  const hasCamera = useMediaState(client, (state) => state.localVideo !== null);
  return (
    <IconButton
      icon="camera-flip-outline"
      variant={variant}
      label={t('host.flipCamera')}
      isDisabled={!hasCamera}
      onPress={() => client?.flipCamera().catch(showErrorToast)}
    />
  );
}

export function CaptureGuidance({ permission }: { permission: CapturePermission }): ReactElement {
  const { t } = useTranslation('live');
  return (
    <PermissionGuidance
      icon={permission === 'camera' ? 'camera-off-outline' : 'microphone-off'}
      title={t(`setup.${permission}Title`)}
      message={t(`setup.${permission}Message`)}
    />
  );
}
