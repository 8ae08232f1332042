import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeCallAudio } from '../../../dev/fakes/fakeCallAudio';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createFakeRealtimeMedia } from '../../../dev/fakes/fakeRealtimeMedia';
import { createFakeSound } from '../../../dev/fakes/fakeSound';
import { createMember, createUser } from '../../../dev/testing/accounts';
import { FakeServer } from '../../../dev/testing/fakeServer';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import {
  createChatMessage,
  createRoomDetails,
  createRoomSnapshot,
  createSeat,
  ROOM_CHANNEL,
  ROOM_ID,
} from '../../../dev/testing/rooms';
import type { ScreenProps } from '../../navigation/types';
import type { Schemas } from '../../services/api/types';
import { RoomScreen } from './RoomScreen';
import { ActiveRoom } from './session/ActiveRoom';
import { sounds } from './sounds';

const self = createMember({ id: createUser().id, displayName: createUser().displayName });
const owner = createMember();
const guest = createMember({ id: 'guest', displayName: 'تركي بن مناحي' });

function RoomWithSession(props: ScreenProps<'Room'>) {
  return (
    <>
      <RoomScreen {...props} />
      <ActiveRoom />
    </>
  );
}

async function renderRoom(snapshot: Schemas['RoomSnapshot'], options: RenderOptions = {}) {
  const server = new FakeServer();
  const media = createFakeRealtimeMedia();
  server.realtime.setSnapshot(ROOM_CHANNEL, snapshot);
  await renderScreen(RoomWithSession, {
    server,
    realtimeMedia: media,
    params: { roomId: ROOM_ID },
    routes: { 'POST /rtc-tokens': { token: 'media-token' }, 'GET /users/{id}': { isFollowing: false } },
    ...options,
  });
  await screen.findByRole('heading', { name: /مجلس السمر/ });
  return { realtime: server.realtime, media };
}

function getSeat(seatNumber: number) {
  return screen.getByRole('button', { name: new RegExp(`المقعد ${seatNumber}،`) });
}

function pressButton(name: string | RegExp) {
  return fireEvent.press(screen.getByRole('button', { name }));
}

describe('a listener', () => {
  test('requests the empty seat that they press', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([owner]));

    await fireEvent.press(getSeat(3));

    expect(realtime.getCommands('seat.request')).toMatchObject([{ payload: { index: 2 } }]);
  });

  test('keeps the microphone closed until they accept an invitation', async () => {
    const { realtime, media } = await renderRoom(createRoomSnapshot([owner]));
    const invitation = {
      version: 2,
      id: 'invitation',
      userId: self.id,
      member: self,
      kind: 'invitation',
      status: 'pending',
    } as const;

    await act(() => realtime.publish(ROOM_CHANNEL, 'seatRequest.updated', invitation));
    expect(media.clients[0].isMicrophoneEnabled).toBe(false);
    await pressButton('قبول');

    expect(realtime.getCommands('seat.take')).toHaveLength(1);
  });

  test('sees a ring around the member who speaks', async () => {
    const { media } = await renderRoom(createRoomSnapshot([owner, guest]));

    await act(() => media.setSpeakingUserIds([guest.id]));

    expect(getSeat(2)).toContainElement(screen.getByTestId('speaking-ring'));
  });

  test('hears a sound effect', async () => {
    const sound = createFakeSound();
    const { realtime } = await renderRoom(createRoomSnapshot([owner]), { sound });

    await act(() => realtime.publish(ROOM_CHANNEL, 'room.sound', { sound: 'drums' }));

    expect(sound.playedSources).toEqual([sounds.drums.source]);
  });

  test('is offered no host action on a member card', async () => {
    await renderRoom(createRoomSnapshot([owner, guest]));

    await fireEvent.press(getSeat(2));

    expect(await screen.findByText(/بلّغ عن العضو/)).toBeOnTheScreen();
    expect(screen.queryByText(/أخرجه من المجلس/)).toBeNull();
  });

  test('switches to the earpiece', async () => {
    const callAudio = createFakeCallAudio();
    await renderRoom(createRoomSnapshot([owner]), { callAudio });

    await pressButton('خيارات المجلس');
    await fireEvent.press(await screen.findByText(/سماعة الأذن/));

    await waitFor(() => expect(callAudio.output).toBe('earpiece'));
  });

  test('gets their vote back when the server refuses it', async () => {
    const contest = {
      id: 'contest',
      phase: 'turns',
      round: 1,
      roundCount: 1,
      contestants: [owner, guest],
      voteCounts: [0, 0],
      winnerIds: [],
    };
    const { realtime } = await renderRoom(
      createRoomSnapshot([owner, guest], { mode: 'contest', contest: contest as Schemas['Contest'] }),
    );
    realtime.onCommand('contest.vote', () => ({ errorCode: 'contest_not_open' }));

    await pressButton(/صوّت لصالح تركي/);

    expect(await screen.findByText(/التصويت مقفل/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /صوّت لصالح تركي/ })).toBeEnabled();
  });
});

describe('a speaker', () => {
  test("loses the microphone on a host's mute", async () => {
    const { realtime, media } = await renderRoom(createRoomSnapshot([owner, self]));
    await waitFor(() => expect(media.clients[0].isMicrophoneEnabled).toBe(true));

    await act(() =>
      realtime.publish(
        ROOM_CHANNEL,
        'seat.updated',
        createSeat(1, self, { version: 2, muted: true, canSpeak: false }),
      ),
    );

    expect(media.clients[0].isMicrophoneEnabled).toBe(false);
  });

  test('mutes at once while disconnected, and tells the server after reconnecting', async () => {
    const { realtime, media } = await renderRoom(createRoomSnapshot([owner, self]));
    await waitFor(() => expect(media.clients[0].isMicrophoneEnabled).toBe(true));
    realtime.isReachable = false;
    await act(() => realtime.dropConnection());

    await pressButton('اكتم المايك');
    expect(media.clients[0].isMicrophoneEnabled).toBe(false);
    realtime.isReachable = true;

    await waitFor(
      () => expect(realtime.getCommands('seat.mute')).toMatchObject([{ payload: { muted: true } }]),
      { timeout: 20_000 },
    );
  });

  test('keeps listening and is linked to settings when the microphone is denied', async () => {
    const permissions = createFakePermissions({ microphone: 'denied' });
    const { media } = await renderRoom(createRoomSnapshot([owner, self]), { permissions });

    await fireEvent.press(await screen.findByRole('button', { name: 'افتح الإعدادات' }));

    expect(permissions.settingsOpenCount).toBe(1);
    expect(media.clients[0].isMicrophoneEnabled).toBe(false);
    expect(media.clients[0].store.getState().status).toBe('connected');
  });
});

describe('the owner', () => {
  test('takes a seat on entering', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([], { owner: self }));

    await waitFor(() => expect(realtime.getCommands('seat.take')).toHaveLength(1));
  });

  test('locks an empty seat', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([self], { owner: self }));

    await fireEvent.press(getSeat(4));
    await fireEvent.press(await screen.findByText(/اقفل المقعد/));

    expect(realtime.getCommands('seat.lock')).toMatchObject([{ payload: { index: 3, locked: true } }]);
  });

  test('appoints a moderator from the member card', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([self, guest], { owner: self }));

    await fireEvent.press(getSeat(2));
    await fireEvent.press(await screen.findByText(/عيّنه مشرف/));

    expect(realtime.getCommands('room.setModerator')).toMatchObject([
      { payload: { userId: guest.id, isModerator: true } },
    ]);
  });
});

describe('rendering', () => {
  // SeatGrid builds a new style array for each cell whenever it renders.
  const getCellStyle = () => getSeat(1).parent?.props.style;

  test('a chat message does not render the seat grid again', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([owner]));
    const styleBefore = getCellStyle();

    await act(() => realtime.publish(ROOM_CHANNEL, 'chat.message', createChatMessage()));

    expect(screen.getByText(/مساكم الله بالخير/)).toBeOnTheScreen();
    expect(getCellStyle()).toBe(styleBefore);
  });

  test('a seat change renders the seat grid again', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([owner]));
    const styleBefore = getCellStyle();

    await act(() => realtime.publish(ROOM_CHANNEL, 'seat.updated', createSeat(1, guest, { version: 2 })));

    expect(getCellStyle()).not.toBe(styleBefore);
  });

  test('an event that arrives after a newer one is ignored', async () => {
    const { realtime } = await renderRoom(createRoomSnapshot([owner]));

    await act(() =>
      realtime.publish(ROOM_CHANNEL, 'room.updated', createRoomDetails({ version: 3, background: 'majlis' })),
    );
    await act(() =>
      realtime.publish(
        ROOM_CHANNEL,
        'room.updated',
        createRoomDetails({ version: 2, background: 'diriyah' }),
      ),
    );

    expect(screen.getByTestId('backdrop-majlis')).toBeOnTheScreen();
  });
});

test('a disconnected room says so and disables its writes', async () => {
  const { realtime } = await renderRoom(createRoomSnapshot([owner]));
  realtime.isReachable = false;

  await act(() => realtime.dropConnection());

  expect(screen.getByRole('alert')).toHaveTextContent(/انقطع الاتصال/);
  expect(getSeat(2)).toBeDisabled();
  expect(screen.getByRole('button', { name: 'اطلب المايك' })).toBeDisabled();
});

test('a closed room explains itself and ends the audio session', async () => {
  const callAudio = createFakeCallAudio();
  const { realtime } = await renderRoom(createRoomSnapshot([owner]), { callAudio });
  await waitFor(() =>
    expect(callAudio.session).toMatchObject({ title: 'مجلس السمر', usesMicrophone: false }),
  );

  await act(() => realtime.publish(ROOM_CHANNEL, 'room.closed', { id: ROOM_ID }));

  expect(screen.getByText(/انتهى المجلس/)).toBeOnTheScreen();
  expect(callAudio.session).toBeNull();
});
