import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeRealtimeMedia } from '../../../dev/fakes/fakeRealtimeMedia';
import { createMember, createUser } from '../../../dev/testing/accounts';
import { fillInput, pressButton } from '../../../dev/testing/actions';
import { createProblem, FakeServer } from '../../../dev/testing/fakeServer';
import { WALLET_ROUTES } from '../../../dev/testing/gifts';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { GoLiveScreen } from './GoLiveScreen';
import { LiveRoomScreen } from './LiveRoomScreen';

const STREAM_ID = '00000000-0000-4000-8000-0000000000e1';
const CHANNEL = `live:${STREAM_ID}`;
const self = createMember({ id: createUser().id });

function createRanking(totalCoins: number): Schemas['LiveRanking'] {
  return { supporters: [], totalCoins, diamonds: totalCoins / 2 };
}

async function renderRoom(host: Schemas['Member'], options: RenderOptions = {}) {
  const server = new FakeServer();
  const media = createFakeRealtimeMedia();
  const snapshot: Schemas['LiveSnapshot'] = {
    stream: {
      id: STREAM_ID,
      hostId: host.id,
      host,
      title: 'شبّة نار',
      status: 'live',
      viewerCount: 3,
      startedAt: '2027-01-11T18:00:00Z',
      rtcRoomId: CHANNEL,
    },
    state: { version: 2, isChatMuted: false, hasHostMedia: true },
    ranking: createRanking(0),
    messages: [],
  };
  server.realtime.setSnapshot(CHANNEL, snapshot);
  await renderScreen(LiveRoomScreen, {
    server,
    realtimeMedia: media,
    params: { streamId: STREAM_ID },
    routes: {
      ...WALLET_ROUTES,
      'POST /rtc-tokens': { token: 'media-token' },
      'GET /users/{id}': { isFollowing: false },
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'كبار الداعمين' });
  await screen.findByTestId('blank-video');
  return { realtime: server.realtime, client: media.clients[0] };
}

describe('the preview', () => {
  test('refuses a title of 61 characters', async () => {
    const { server } = await renderScreen(GoLiveScreen);
    await screen.findByTestId('blank-video');

    await fillInput('عنوان البث', 'ب'.repeat(61));
    await pressButton('ابدأ البث');

    expect(await screen.findByRole('alert')).toHaveTextContent(/60/);
    expect(server.getRequests('POST /live-streams')).toEqual([]);
  });

  test('keeps the title when the server refuses', async () => {
    const { server } = await renderScreen(GoLiveScreen, {
      routes: { 'POST /live-streams': createProblem(503, 'service_unavailable') },
    });
    await screen.findByTestId('blank-video');

    await fillInput('عنوان البث', 'سمرة');
    await pressButton('ابدأ البث');

    await waitFor(() => expect(server.getRequests('POST /live-streams')).toHaveLength(1));
    expect(screen.getByDisplayValue('سمرة')).toBeOnTheScreen();
  });

  test('cannot start a stream offline', async () => {
    await renderScreen(GoLiveScreen, { network: createFakeNetwork({ isOnline: false }) });
    await screen.findByTestId('blank-video');

    expect(screen.getByRole('button', { name: 'ابدأ البث' })).toBeDisabled();
  });
});

describe('a viewer', () => {
  test('opens neither the camera nor the microphone', async () => {
    const { client } = await renderRoom(createMember());

    expect(client?.store.getState().localVideo).toBeNull();
    expect(client?.isMicrophoneEnabled).toBe(false);
  });

  test('sees that the host muted the chat, even if an older state follows', async () => {
    const { realtime } = await renderRoom(createMember());

    await act(async () => {
      realtime.publish(CHANNEL, 'live.updated', { version: 4, isChatMuted: true, hasHostMedia: true });
      realtime.publish(CHANNEL, 'live.updated', { version: 3, isChatMuted: false, hasHostMedia: true });
    });

    expect(await screen.findByPlaceholderText('التعليقات موقوفة')).toBeOnTheScreen();
  });

  test('waits for a host whose media has stopped', async () => {
    const { realtime, client } = await renderRoom(createMember());

    await act(async () => {
      client?.store.setState({ remoteVideo: null });
      realtime.publish(CHANNEL, 'live.updated', { version: 3, isChatMuted: false, hasHostMedia: false });
    });

    expect(await screen.findByText('نعيد الاتصال بصاحب البث…')).toBeOnTheScreen();
  });

  test('sends the like that they tap', async () => {
    const { realtime } = await renderRoom(createMember());

    await pressButton('إعجاب');

    await waitFor(() => expect(realtime.getCommands('live.like')).toMatchObject([{ payload: { count: 1 } }]));
  });
});

describe('the host', () => {
  test('flips the camera', async () => {
    const { client } = await renderRoom(self);

    await pressButton('اقلب الكاميرا');

    expect(client?.isFrontCamera).toBe(false);
  });

  test('mutes the microphone', async () => {
    const { client } = await renderRoom(self);
    expect(client?.isMicrophoneEnabled).toBe(true);

    await pressButton('اكتم المايك');

    expect(client?.isMicrophoneEnabled).toBe(false);
  });

  test('mutes the chat', async () => {
    const { realtime } = await renderRoom(self);

    await pressButton('خيارات أخرى');
    await pressButton('أوقف التعليقات');

    await waitFor(() =>
      expect(realtime.getCommands('live.muteChat')).toMatchObject([{ payload: { isChatMuted: true } }]),
    );
  });

  test('keeps the newest diamonds when rankings arrive out of order', async () => {
    const { realtime } = await renderRoom(self);

    await act(async () => {
      realtime.publish(CHANNEL, 'supporters.top10', createRanking(80));
      realtime.publish(CHANNEL, 'supporters.top10', createRanking(30));
    });

    expect(await screen.findByLabelText('ألماس البث: 40')).toBeOnTheScreen();
  });
});
