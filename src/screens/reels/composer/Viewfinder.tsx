import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/ui/EmptyState';
import { PermissionGuidance } from '../../../components/ui/PermissionGuidance';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { CameraRecorderProps } from '../../../services/native/cameraRecorder';
import { usePermission } from '../../../services/native/usePermission';
import { spacing } from '../../../theme/tokens';
import { logError } from '../../../utils/logError';
import { ClipCanvas } from '../canvas/ClipCanvas';
import type { ClipOverlay } from '../types';

const EMPTY_OVERLAY: ClipOverlay = { filter: 'original', layers: [] };

interface ViewfinderProps extends Pick<CameraRecorderProps, 'ref' | 'facing'> {
  onReadyChange: (isReady: boolean) => void;
}

/** The camera's picture, framed as it will be published, or why there is none. */
export function Viewfinder({ ref, facing, onReadyChange }: ViewfinderProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { CameraRecorder } = useAdapters();
  const isFocused = useIsFocused();
  const cameraPermission = usePermission('camera');
  const microphonePermission = usePermission('microphone', cameraPermission === 'granted');
  const [hasFailed, setHasFailed] = useState(false);

  const handleError = (error: Error): void => {
    logError('running the camera', error);
    onReadyChange(false);
    setHasFailed(true);
  };

  if (microphonePermission === 'granted' && !hasFailed) {
    return (
      <ClipCanvas overlay={EMPTY_OVERLAY}>
        <CameraRecorder
          ref={ref}
          facing={facing}
          isActive={isFocused}
          onReady={() => onReadyChange(true)}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      </ClipCanvas>
    );
  }
  return (
    <View style={styles.message}>
      {cameraPermission === 'denied' && (
        <PermissionGuidance
          icon="camera-off-outline"
          title={t('capture.cameraTitle')}
          message={t('capture.cameraMessage')}
        />
      )}
      {microphonePermission === 'denied' && (
        <PermissionGuidance
          icon="microphone-off"
          title={t('capture.microphoneTitle')}
          message={t('capture.microphoneMessage')}
        />
      )}
      {hasFailed && (
        <EmptyState
          icon="camera-off-outline"
          tint="clay"
          title={t('capture.cameraFailedTitle')}
          message={t('capture.cameraFailedMessage')}
          action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { position: 'absolute', inset: 0, justifyContent: 'center', padding: spacing.gutter },
});
