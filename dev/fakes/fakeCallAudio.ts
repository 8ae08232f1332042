import type { AudioOutput, CallAudio, CallAudioSession } from '../../src/services/native/callAudio';

export interface FakeCallAudio extends CallAudio {
  session: CallAudioSession | null;
  output: AudioOutput;
}

export function createFakeCallAudio(): FakeCallAudio {
  const callAudio: FakeCallAudio = {
    session: null,
    output: 'speaker',
    startSession: async (session) => {
      callAudio.session = session;
    },
    stopSession: async () => {
      callAudio.session = null;
    },
    selectOutput: async (output) => {
      callAudio.output = output;
    },
  };
  return callAudio;
}
