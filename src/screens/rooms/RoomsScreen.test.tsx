import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createPage, createProblem } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createRoom, ROOM_ID } from '../../../dev/testing/rooms';
import { CreateRoomScreen } from './CreateRoomScreen';
import { parseInviteCode } from './inviteLinks';
import { RoomsScreen } from './RoomsScreen';

test('the list features the room with the most members', async () => {
  const rooms = [
    createRoom({ listenerCount: 3 }),
    createRoom({ id: 'busy', name: 'ليلة القصيد', listenerCount: 86 }),
  ];
  const { navigationActions } = await renderScreen(RoomsScreen, {
    routes: { 'GET /rooms': createPage(rooms) },
  });

  await fireEvent.press(await screen.findByRole('button', { name: /^اقلط/ }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Room', params: { roomId: 'busy' } } }]);
});

test('an empty list offers to open a room', async () => {
  await renderScreen(RoomsScreen, { routes: { 'GET /rooms': createPage([]) } });

  expect(await screen.findByText(/افتح مجلسك واعزم الربع/)).toBeOnTheScreen();
});

test('the form creates the room that was described and enters it', async () => {
  const { server, navigationActions } = await renderScreen(CreateRoomScreen, {
    routes: { 'POST /rooms': createRoom() },
  });

  await fireEvent.changeText(screen.getByLabelText(/اسم المجلس/), ' ليلة القصيد ');
  await fireEvent.press(screen.getByText(/12 مقعدًا/));
  await fireEvent.press(screen.getByText(/الدرعية/));
  await fireEvent.press(screen.getByRole('button', { name: 'افتح المجلس' }));

  await waitFor(() =>
    expect(navigationActions).toMatchObject([{ payload: { params: { roomId: ROOM_ID } } }]),
  );
  expect(server.getRequests('POST /rooms')).toMatchObject([
    { body: { name: 'ليلة القصيد', seatCount: 12, background: 'diriyah' } },
  ]);
});

test('the form keeps the name when the server refuses it', async () => {
  await renderScreen(CreateRoomScreen, {
    routes: { 'POST /rooms': createProblem(422, 'blocked_word', { field: 'name' }) },
  });

  await fireEvent.changeText(screen.getByLabelText(/اسم المجلس/), 'اسم ممنوع');
  await fireEvent.press(screen.getByRole('button', { name: 'افتح المجلس' }));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('اسم ممنوع')).toBeOnTheScreen();
});

test.each([
  [' k7m4qabc2345 ', 'k7m4qabc2345'],
  ['ezwa://room-invites/K7M4QABC2345', 'K7M4QABC2345'],
  ['حيّاك في «مجلس»\nhttps://ezwa.example/app/room-invites/K7M4QABC2345?from=chat', 'K7M4QABC2345'],
  ['https://ezwa.example/app/news/42', null],
  ['', null],
])('the invite code in %j is %j', (text, expectedCode) => {
  expect(parseInviteCode(text)).toBe(expectedCode);
});
