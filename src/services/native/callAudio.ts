export type AudioOutput = 'speaker' | 'earpiece';

export interface CallAudioSession {
  /** Title and text of Android's ongoing notification, in the user's language. */
  title: string;
  body: string;
  /** Requires the `microphone` permission when true. */
  usesMicrophone: boolean;
}

/** Keeps realtime audio running in the background and with the screen locked. */
export interface CallAudio {
  /**
   * Call before connecting, while the app is in the foreground. Call again when
   * `usesMicrophone` changes.
   */
  startSession(session: CallAudioSession): Promise<void>;
  stopSession(): Promise<void>;
  selectOutput(output: AudioOutput): Promise<void>;
}
