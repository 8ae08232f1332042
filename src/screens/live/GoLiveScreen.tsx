import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { showSubmitError } from '../../components/form/showErrors';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { FormInput } from '../../components/ui/FormInput';
import { IconButton } from '../../components/ui/IconButton';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useFormDraft } from '../../services/drafts/useFormDraft';
import { useMediaSession, useMediaState } from '../../services/media/useMediaSession';
import { createStyles } from '../../theme/createStyles';
import { DarkThemeProvider } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { CaptureGuidance, FlipCameraButton } from './CaptureControls';
import { LiveRoom } from './LiveRoomScreen';
import { useCreateStream } from './queries';
import { useCameraStart, useCaptureAccess } from './useCamera';

const MAX_TITLE_LENGTH = 60;
const streamSchema = z.object({ title: createTextSchema({ maxLength: MAX_TITLE_LENGTH }) });

interface StreamSetupProps {
  onStarted: (streamId: string) => void;
  onClose: () => void;
}

/** The room replaces the preview within this screen, so that the camera is released before it is opened again. */
export function GoLiveScreen({ navigation }: ScreenProps<'GoLive'>): ReactElement {
  const [streamId, setStreamId] = useState<string | null>(null);
  return (
    <DarkThemeProvider>
      {streamId === null ? (
        <StreamSetup onStarted={setStreamId} onClose={navigation.goBack} />
      ) : (
        <LiveRoom streamId={streamId} />
      )}
    </DarkThemeProvider>
  );
}

function StreamSetup({ onStarted, onClose }: StreamSetupProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isGranted, deniedPermission } = useCaptureAccess(true);
  const client = useMediaSession({
    channel: null,
    isMicrophoneEnabled: false,
    notification: { title: '', body: '' },
  });
  const cameraFailure = useCameraStart(client, isGranted);
  const preview = useMediaState(client, (state) => state.localVideo);

  if (deniedPermission || cameraFailure) {
    return (
      <Screen header={<StackHeader variant="transparent" title={t('setup.title')} />}>
        <ScrollContent>
          {deniedPermission && <CaptureGuidance permission={deniedPermission} />}
          {cameraFailure && <EmptyState {...cameraFailure} />}
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen>
      {preview && <preview.View style={StyleSheet.absoluteFill} />}
      <View style={[styles.controls, { paddingTop: insets.top + spacing.sm }]}>
        <FlipCameraButton client={client} variant="scrim" />
        <IconButton icon="close" variant="scrim" label={t('common:actions.close')} onPress={onClose} />
      </View>
      <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <TitleForm isCameraReady={preview !== null} onStarted={onStarted} />
      </View>
    </Screen>
  );
}

function TitleForm({
  isCameraReady,
  onStarted,
}: { isCameraReady: boolean } & Pick<StreamSetupProps, 'onStarted'>): ReactElement {
  const { t } = useTranslation('live');
  const isOnline = useIsOnline();
  const createStream = useCreateStream();
  const form = useForm({ resolver: zodResolver(streamSchema), defaultValues: { title: '' } });
  const { clearDraft } = useFormDraft('live', form);
  const submit = form.handleSubmit((values) =>
    createStream.mutate(values, {
      onSuccess: (stream) => {
        clearDraft();
        onStarted(stream.id);
      },
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <>
      {!isOnline && <OfflineBanner reason="writing" />}
      <FormInput
        control={form.control}
        name="title"
        label={t('setup.titleLabel')}
        placeholder={t('setup.titlePlaceholder')}
        hint={t('setup.followersHint')}
        characterLimit={MAX_TITLE_LENGTH}
        enterKeyHint="done"
      />
      <Button
        size="large"
        icon="access-point"
        label={t('setup.start')}
        isLoading={createStream.isPending}
        isDisabled={!isOnline || !isCameraReady}
        onPress={submit}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
  panel: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
}));
