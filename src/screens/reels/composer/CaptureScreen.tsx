import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { PermissionGuidance } from '../../../components/ui/PermissionGuidance';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import type { ScreenProps } from '../../../navigation/types';
import { darkColors } from '../../../theme/colors';
import { DarkThemeProvider } from '../../../theme/theme';
import { MIN_TOUCH_TARGET, radii, spacing } from '../../../theme/tokens';
import { formatDuration } from '../../../utils/numbers';
import { useNow } from '../../../utils/useNow';
import { Scrim } from '../Scrim';
import { useDraftStore } from '../uploads/draftStore';
import { ShutterButton } from './ShutterButton';
import { useCapture } from './useCapture';
import { Viewfinder } from './Viewfinder';

export function CaptureScreen({ navigation, route }: ScreenProps<'ClipCapture'>): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { kind } = route.params;
  const insets = useSafeAreaInsets();
  const draftCount = useDraftStore((state) => state.drafts.length);
  const [mode, setMode] = useState<'video' | 'photo'>('video');
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isShowingPhotosGuidance, setIsShowingPhotosGuidance] = useState(false);
  const capture = useCapture(kind, () => setIsShowingPhotosGuidance(true));
  const isIdle = capture.activity === 'idle';
  const isRecording = capture.activity === 'recording';
  const shutterState = isRecording ? 'recording' : mode;
  const shutterActions = {
    video: capture.startRecording,
    recording: capture.stopRecording,
    photo: capture.takePhoto,
  };

  return (
    <DarkThemeProvider>
      <Screen isAvoidingKeyboard={false}>
        <View style={styles.stage}>
          <Viewfinder ref={capture.camera} facing={facing} onReadyChange={setIsCameraReady} />
          <Scrim edge="top" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
            <IconButton
              icon="close"
              variant="scrim"
              label={t('common:actions.close')}
              isDisabled={isRecording}
              onPress={navigation.goBack}
            />
            {isRecording ? (
              <RecordingTimer />
            ) : (
              <Text role="heading" variant="subtitle">
                {t(`${kind}.create`)}
              </Text>
            )}
            <IconButton
              icon="file-video-outline"
              variant="scrim"
              label={t('drafts.title')}
              count={draftCount}
              isDisabled={!isIdle}
              onPress={() => navigation.navigate('ClipDrafts')}
            />
          </Scrim>
          <View style={styles.controls}>
            <IconButton
              icon="image-multiple-outline"
              variant="scrim"
              size={52}
              label={t('capture.library')}
              isDisabled={isRecording}
              isLoading={capture.activity === 'preparing'}
              onPress={capture.pickFromLibrary}
            />
            <ShutterButton
              state={shutterState}
              label={t(`capture.shutter.${shutterState}`)}
              isDisabled={!isCameraReady || capture.activity === 'preparing'}
              onPress={shutterActions[shutterState]}
            />
            <IconButton
              icon="camera-flip-outline"
              variant="scrim"
              size={52}
              label={t('capture.flip')}
              isDisabled={!isCameraReady || !isIdle}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </View>
        </View>
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          {kind === 'story' && !isRecording ? (
            <SegmentedControl
              options={[
                { value: 'video', label: t('capture.video') },
                { value: 'photo', label: t('capture.photo') },
              ]}
              value={mode}
              onChange={setMode}
              style={styles.modes}
            />
          ) : (
            <Text variant="bodySmall" color="textSecondary" align="center">
              {t(isRecording ? 'capture.recordingHint' : 'capture.hint')}
            </Text>
          )}
        </View>
        <Sheet isVisible={isShowingPhotosGuidance} onClose={() => setIsShowingPhotosGuidance(false)}>
          <PermissionGuidance
            icon="image-off-outline"
            title={t('capture.photosTitle')}
            message={t('capture.photosMessage')}
          />
        </Sheet>
      </Screen>
    </DarkThemeProvider>
  );
}

function RecordingTimer(): ReactElement {
  const now = useNow(250);
  const [startedAt] = useState(now);
  return (
    <Text role="timer" weight="bold" color="onHero" style={styles.timer}>
      {formatDuration(Math.floor((now.getTime() - startedAt.getTime()) / 1000))}
    </Text>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
    backgroundColor: darkColors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.gutter,
  },
  timer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
    borderRadius: radii.tag,
    overflow: 'hidden',
    backgroundColor: darkColors.live,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingBottom: spacing.xxl,
  },
  footer: {
    minHeight: MIN_TOUCH_TARGET + 2 * spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
  modes: { width: 200 },
});
