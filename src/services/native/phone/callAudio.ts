import { AudioSession, setupIOSAudioManagement } from '@livekit/react-native';
import type { AppleAudioConfiguration } from '@livekit/react-native';
import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, AndroidImportance } from 'react-native-notify-kit';

import type { AudioOutput, CallAudio, CallAudioSession } from '../callAudio';
import { ANDROID_NOTIFICATION_DEFAULTS, escapeHtml } from './notificationContent';

const CALL_NOTIFICATION_ID = 'call';

/** Only the playAndRecord category can reach the earpiece, so listeners use it too. */
const APPLE_CONFIGURATIONS: Record<AudioOutput, AppleAudioConfiguration> = {
  speaker: {
    audioCategory: 'playAndRecord',
    audioCategoryOptions: ['allowBluetooth', 'allowBluetoothA2DP', 'defaultToSpeaker'],
    audioMode: 'videoChat',
  },
  earpiece: {
    audioCategory: 'playAndRecord',
    audioCategoryOptions: ['allowBluetooth', 'allowBluetoothA2DP'],
    audioMode: 'voiceChat',
  },
};

/** LiveKit activates and deactivates the audio session together with its audio engine. */
const iosCallAudio: CallAudio = {
  startSession: async () => undefined,
  stopSession: async () => {
    // Restores the default policy, which discards the selected output.
    setupIOSAudioManagement();
  },
  selectOutput: async (output) => {
    const configuration = APPLE_CONFIGURATIONS[output];
    setupIOSAudioManagement(output === 'speaker', { recording: configuration, playout: configuration });
    await AudioSession.setAppleAudioConfiguration(configuration);
  },
};

async function startForegroundService({ title, body, usesMicrophone }: CallAudioSession): Promise<void> {
  const foregroundServiceTypes = [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK];
  if (usesMicrophone) {
    foregroundServiceTypes.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE);
  }
  const channelId = await notifee.createChannel({
    id: CALL_NOTIFICATION_ID,
    name: body,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: CALL_NOTIFICATION_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId,
      asForegroundService: true,
      foregroundServiceTypes,
      ongoing: true,
      autoCancel: false,
    },
  });
}

const androidCallAudio: CallAudio = {
  startSession: async (session) => {
    await AudioSession.startAudioSession();
    await startForegroundService(session);
  },
  stopSession: async () => {
    await notifee.stopForegroundService();
    await AudioSession.stopAudioSession();
  },
  selectOutput: async (output) => {
    const availableOutputs = await AudioSession.getAudioOutputs();
    // Connected headphones take precedence, as they do on iOS.
    const headphones = ['bluetooth', 'headset'].find((device) => availableOutputs.includes(device));
    await AudioSession.selectAudioOutput(headphones ?? output);
  },
};

export const callAudio: CallAudio = Platform.OS === 'ios' ? iosCallAudio : androidCallAudio;

/** The service's task never settles: `stopSession` is what stops the service. */
export function registerCallService(): void {
  notifee.registerForegroundService(() => new Promise(() => undefined));
}
