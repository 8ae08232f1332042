import { useNavigation, StackActions } from '@react-navigation/native';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/overlays';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { CameraRecorderHandle } from '../../../services/native/cameraRecorder';
import type { LocalMedia } from '../../../services/native/mediaPicker';
import { logError } from '../../../utils/logError';
import { MAX_CLIP_SECONDS, MAX_UPLOAD_BYTES } from '../limits';
import type { ClipKind } from '../types';
import { createDraft } from '../uploads/draftStore';

export interface Capture {
  camera: RefObject<CameraRecorderHandle | null>;
  activity: 'idle' | 'recording' | 'preparing';
  startRecording: () => void;
  stopRecording: () => void;
  takePhoto: () => void;
  pickFromLibrary: () => void;
}

/** Obtains a video or photo, makes it a draft, and opens the composer in place of the camera. */
export function useCapture(kind: ClipKind, onPhotosDenied: () => void): Capture {
  const { t } = useTranslation('reels');
  const { draftFiles, mediaPicker, permissions } = useAdapters();
  const navigation = useNavigation();
  const camera = useRef<CameraRecorderHandle>(null);
  const [activity, setActivity] = useState<Capture['activity']>('idle');

  const showFailure = (error: unknown): void => {
    logError('capturing media', error);
    showToast(t('capture.failed'), 'error');
  };

  const openComposer = async (
    pendingActivity: Capture['activity'],
    pendingMedia?: Promise<LocalMedia | null>,
  ): Promise<void> => {
    setActivity(pendingActivity);
    try {
      const media = await pendingMedia;
      if (media && media.sizeBytes > MAX_UPLOAD_BYTES) {
        showToast(t('capture.tooLarge'), 'error');
      } else if (media) {
        setActivity('preparing');
        const draft = await createDraft(draftFiles, kind, media);
        if (navigation.isFocused()) {
          navigation.dispatch(StackActions.replace('ClipComposer', { draftId: draft.id }));
        }
      }
    } catch (error) {
      showFailure(error);
    } finally {
      setActivity('idle');
    }
  };

  const pickMedia = async (): Promise<LocalMedia | null> => {
    if ((await permissions.requestPermission('photos')) === 'denied') {
      onPhotosDenied();
      return null;
    }
    return kind === 'story' ? mediaPicker.pickImageOrVideo() : mediaPicker.pickVideo();
  };

  return {
    camera,
    activity,
    startRecording: () => openComposer('recording', camera.current?.recordVideo(MAX_CLIP_SECONDS)),
    stopRecording: () => camera.current?.stopRecording().catch(showFailure),
    takePhoto: () => openComposer('preparing', camera.current?.takePhoto()),
    pickFromLibrary: () => openComposer('preparing', pickMedia()),
  };
}
