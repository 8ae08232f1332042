import type { Page } from '@playwright/test';

import type { DevServer } from './DevServer';

const SAMPLE_DURATION_MS = 1500;

/** Resolves once the dev server's LiveKit has started or stopped, with its UDP port. */
export async function setMediaServerRunning(server: DevServer, isRunning: boolean): Promise<number> {
  const response = await fetch(`${server.url}/dev/media-server`, {
    method: 'POST',
    body: JSON.stringify({ isRunning }),
  });
  if (!response.ok) {
    throw new Error(`/dev/media-server answered ${response.status}: ${await response.text()}`);
  }
  return (await response.json()).udpPort;
}

/** Makes the page's peer connections measurable. Call it before the page joins a media room. */
export async function recordPeerConnections(page: Page): Promise<void> {
  await page.evaluate(() => {
    const connections: RTCPeerConnection[] = [];
    Reflect.set(globalThis, 'recordedPeerConnections', connections);
    globalThis.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        connections.push(this);
      }
    };
  });
}

/** Gives the page's microphone a steady warble. Chromium's own beeps are too short to count as speech. */
export async function simulateSpeech(page: Page): Promise<void> {
  await page.evaluate(() => {
    const getDevice = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      if (constraints?.video) {
        return getDevice(constraints);
      }
      const context = new AudioContext();
      const voice = new OscillatorNode(context, { type: 'sawtooth', frequency: 220 });
      const vibrato = new OscillatorNode(context, { frequency: 4 });
      const microphone = new MediaStreamAudioDestinationNode(context);
      vibrato.connect(new GainNode(context, { gain: 80 })).connect(voice.frequency);
      voice.connect(new GainNode(context, { gain: 0.4 })).connect(microphone);
      [voice, vibrato].forEach((oscillator) => oscillator.start());
      return microphone.stream;
    };
  });
}

/** Returns the audio energy that the page receives in the next 1.5 s. */
export function measureReceivedAudioEnergy(page: Page): Promise<number> {
  return page.evaluate(async (durationMs) => {
    const connections: RTCPeerConnection[] = Reflect.get(globalThis, 'recordedPeerConnections');
    const readEnergies = async () => {
      const energies = new Map<string, number>();
      for (const connection of connections.filter(({ connectionState }) => connectionState !== 'closed')) {
        (await connection.getStats()).forEach((report) => {
          if (report.type === 'inbound-rtp' && report.kind === 'audio') {
            energies.set(report.id, report.totalAudioEnergy ?? 0);
          }
        });
      }
      return energies;
    };
    const before = await readEnergies();
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    const after = await readEnergies();
    return [...after].reduce((sum, [id, energy]) => sum + energy - (before.get(id) ?? 0), 0);
  }, SAMPLE_DURATION_MS);
}
