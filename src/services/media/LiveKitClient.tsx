import {
  ConnectionState,
  createLocalVideoTrack,
  DisconnectReason,
  RemoteAudioTrack,
  RemoteVideoTrack,
  Room,
  RoomEvent,
  Track,
  TrackEvent,
  VideoPreset,
  VideoPresets,
} from 'livekit-client';
import type { LocalVideoTrack, RemoteTrack, RoomOptions, VideoCaptureOptions } from 'livekit-client';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import { logError } from '../../utils/logError';
import { initialMediaState } from '../native/realtimeMedia';
import type { MediaClient, MediaState, MediaVideo } from '../native/realtimeMedia';
import type { LiveKitPlatform, TrackViewProps } from './liveKitPlatform';

const LOW_VIDEO_LAYER = new VideoPreset(640, 360, 400_000, 20);

const ROOM_OPTIONS: RoomOptions = {
  publishDefaults: {
    simulcast: true,
    videoEncoding: VideoPresets.h720.encoding,
    videoSimulcastLayers: [LOW_VIDEO_LAYER],
    // By default a busy encoder shrinks the 720p layer, although the low layer already serves weak links.
    degradationPreference: 'maintain-resolution',
  },
};

export class LiveKitClient implements MediaClient {
  readonly store: StoreApi<MediaState> = createStore(() => initialMediaState);

  private readonly room: Room = new Room(ROOM_OPTIONS);
  private camera: LocalVideoTrack | null = null;
  private isFrontCamera: boolean = true;
  private isMicrophoneEnabled: boolean = false;
  private isClosed: boolean = false;
  private publishQueue: Promise<void> = Promise.resolve();

  constructor(private readonly platform: LiveKitPlatform) {
    this.room
      .on(RoomEvent.Connected, () => this.handleConnected())
      .on(RoomEvent.Reconnected, () => this.handleConnected())
      .on(RoomEvent.SignalReconnecting, () => this.store.setState({ status: 'reconnecting' }))
      .on(RoomEvent.Reconnecting, () => this.store.setState({ status: 'reconnecting', speakingUserIds: [] }))
      .on(RoomEvent.Disconnected, (reason) => this.handleDisconnected(reason))
      .on(RoomEvent.ParticipantPermissionsChanged, (_previous, participant) => {
        if (participant.isLocal) {
          this.enqueuePublishUpdate();
        }
      })
      .on(RoomEvent.ActiveSpeakersChanged, (speakers) =>
        this.store.setState({ speakingUserIds: speakers.map((speaker) => speaker.identity) }),
      )
      .on(RoomEvent.TrackSubscribed, (track) => this.handleTrackSubscribed(track))
      .on(RoomEvent.TrackUnsubscribed, (track) => {
        if (track instanceof RemoteVideoTrack) {
          this.store.setState({ remoteVideo: null });
        }
      });
  }

  connect(serverUrl: string, token: string): Promise<void> {
    return this.room.connect(serverUrl, token);
  }

  disconnect(): Promise<void> {
    return this.room.disconnect();
  }

  setMicrophoneEnabled(isEnabled: boolean): void {
    this.isMicrophoneEnabled = isEnabled;
    this.enqueuePublishUpdate();
  }

  async startCamera(): Promise<void> {
    if (this.camera) {
      return;
    }
    const camera = await createLocalVideoTrack(this.getCaptureOptions());
    if (this.isClosed || this.camera) {
      camera.stop();
      return;
    }
    const showCamera = (): void =>
      this.store.setState({ localVideo: this.createVideo(camera, this.isFrontCamera) });
    this.camera = camera.on(TrackEvent.Restarted, showCamera);
    showCamera();
    this.enqueuePublishUpdate();
  }

  async flipCamera(): Promise<void> {
    this.isFrontCamera = !this.isFrontCamera;
    await this.camera?.restartTrack(this.getCaptureOptions());
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.camera?.stop();
    await this.room.disconnect();
  }

  private getCaptureOptions(): VideoCaptureOptions {
    return {
      facingMode: this.isFrontCamera ? 'user' : 'environment',
      resolution: VideoPresets.h720.resolution,
    };
  }

  private createVideo(track: TrackViewProps['track'], isMirrored: boolean): MediaVideo {
    const { TrackView } = this.platform;
    return { View: (props) => <TrackView {...props} track={track} isMirrored={isMirrored} /> };
  }

  private handleConnected(): void {
    this.store.setState({ status: 'connected' });
    this.enqueuePublishUpdate();
  }

  private handleDisconnected(reason: DisconnectReason | undefined): void {
    const status = reason === DisconnectReason.DUPLICATE_IDENTITY ? 'replaced' : 'disconnected';
    this.store.setState({ status, speakingUserIds: [], remoteVideo: null });
  }

  private handleTrackSubscribed(track: RemoteTrack): void {
    if (track instanceof RemoteVideoTrack) {
      this.store.setState({ remoteVideo: this.createVideo(track, false) });
    } else if (track instanceof RemoteAudioTrack) {
      this.platform.playAudioTrack?.(track);
    }
  }

  /** Updates run one at a time, so that the last request wins. */
  private enqueuePublishUpdate(): void {
    this.publishQueue = this.publishQueue
      .then(() => this.updatePublishedTracks())
      .then(
        () => this.store.setState({ hasPublishError: false }),
        (error: unknown) => {
          logError('Publishing local media', error);
          this.store.setState({ hasPublishError: true });
        },
      );
  }

  private async updatePublishedTracks(): Promise<void> {
    const participant = this.room.localParticipant;
    if (!this.isMicrophoneEnabled) {
      await participant.setMicrophoneEnabled(false);
    }
    // Publishing without permission fails only after a 10 s timeout, so it is not attempted.
    if (this.room.state !== ConnectionState.Connected || !participant.permissions?.canPublish) {
      return;
    }
    if (this.camera && !participant.getTrackPublication(Track.Source.Camera)) {
      // A disconnection stops the local tracks.
      if (this.camera.mediaStreamTrack.readyState === 'ended') {
        await this.camera.restartTrack(this.getCaptureOptions());
      }
      await participant.publishTrack(this.camera);
    }
    if (this.isMicrophoneEnabled) {
      await participant.setMicrophoneEnabled(true);
    }
  }
}
