import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { logError } from '../../utils/logError';
import { useApi } from '../api/ApiProvider';
import { useAdapters } from '../native/AdaptersProvider';
import { initialMediaState } from '../native/realtimeMedia';
import type { MediaClient, MediaState } from '../native/realtimeMedia';
import { keepConnected } from './keepConnected';

interface MediaSessionOptions {
  /** The realtime channel whose media room to join, or null to stay disconnected. */
  channel: string | null;
  /** Requires the `microphone` permission when true. */
  isMicrophoneEnabled: boolean;
  /** The text of Android's ongoing notification. */
  notification: { title: string; body: string };
  /** Called when another session takes over the phone's audio. The caller should then end this one. */
  onInterrupted?: () => void;
}

const idleStore = createStore(() => initialMediaState);

/** Holds the client that owns the phone's one audio session. */
const audioOwnerStore = createStore<{ client: MediaClient | null }>(() => ({ client: null }));

function logAudioError(error: unknown): void {
  logError('Updating the audio session', error);
}

/**
 * Keeps the member in a media room while the component is mounted, in the background too.
 * Returns null during the first render.
 */
export function useMediaSession({
  channel,
  isMicrophoneEnabled,
  notification: { title, body },
  onInterrupted,
}: MediaSessionOptions): MediaClient | null {
  const { realtimeMedia, callAudio, config } = useAdapters();
  const api = useApi();
  const [client, setClient] = useState<MediaClient | null>(null);
  const handleInterrupted = useEffectEvent(() => onInterrupted?.());
  const isActive = client !== null && channel !== null;

  // The foreground service cannot gain the microphone type in the background, so it keeps it.
  const [usesMicrophone, setUsesMicrophone] = useState(false);
  if (isMicrophoneEnabled && !usesMicrophone) {
    setUsesMicrophone(true);
  }

  useEffect(() => {
    const createdClient = realtimeMedia.createClient();
    setClient(createdClient);
    return () => {
      createdClient.close().catch(logAudioError);
    };
  }, [realtimeMedia]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    audioOwnerStore.setState({ client });
    const unsubscribe = audioOwnerStore.subscribe(() => handleInterrupted());
    return () => {
      unsubscribe();
      if (audioOwnerStore.getState().client === client) {
        callAudio.stopSession().catch(logAudioError);
      }
    };
  }, [callAudio, client, isActive]);

  useEffect(() => {
    if (isActive) {
      callAudio.startSession({ title, body, usesMicrophone }).catch(logAudioError);
    }
  }, [callAudio, isActive, title, body, usesMicrophone]);

  useEffect(() => {
    if (client === null || channel === null) {
      return undefined;
    }
    return keepConnected(client, config.serverUrl, async () => {
      const { token } = await api.request('post', '/rtc-tokens', { body: { channel } });
      return token;
    });
  }, [api, channel, client, config.serverUrl]);

  useEffect(() => client?.setMicrophoneEnabled(isMicrophoneEnabled), [client, isMicrophoneEnabled]);

  return client;
}

/** Renders again only when the selected part of the client's state changes. */
export function useMediaState<Value>(
  client: MediaClient | null,
  select: (state: MediaState) => Value,
): Value {
  return useStore(client?.store ?? idleStore, select);
}
