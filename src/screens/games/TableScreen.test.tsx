import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createFakeRealtimeMedia } from '../../../dev/fakes/fakeRealtimeMedia';
import { createFakeShare } from '../../../dev/fakes/fakeShare';
import { createMember, createUser } from '../../../dev/testing/accounts';
import {
  createSeat,
  createTable,
  createTableState,
  renderTable,
  TABLE_CHANNEL,
} from '../../../dev/testing/tables';

const seats = [
  createSeat(0, createUser()),
  createSeat(1, createMember()),
  createSeat(2, 'bot'),
  createSeat(3, 'empty'),
];
const lobby = createTableState({ table: createTable({ status: 'waiting', seats }), turn: undefined });

async function pressButton(name: string): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('the host cannot start while a seat is empty', async () => {
  await renderTable(lobby);

  expect(await screen.findByRole('button', { name: 'ابدأ اللعب' })).toBeDisabled();
});

test('the host adds a bot to the empty seat', async () => {
  const { server } = await renderTable(lobby);

  await pressButton('أضف بوت للمقعد الشاغر');

  await waitFor(() =>
    expect(server.realtime.getCommands('table.addBot')).toMatchObject([{ payload: { seat: 3 } }]),
  );
});

test('a guest waits for the host', async () => {
  await renderTable({ ...lobby, table: { ...lobby.table, hostId: createMember().id } });

  expect(await screen.findByText('المضيف يبدأ اللعب إذا اكتمل العدد')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'ابدأ اللعب' })).toBeNull();
});

test('the shared text ends with the bare invite link', async () => {
  const share = createFakeShare();
  await renderTable(lobby, { share });
  await screen.findByText(/links\.ezwa\.test/);

  await pressButton('شارك');

  expect(share.sharedTexts[0]).toMatch(/\nhttps:\/\/links\.ezwa\.test\/app\/t\/K7M4QABC$/);
});

test('an older state does not replace a newer one', async () => {
  const { server } = await renderTable({ ...lobby, version: 5 });
  await screen.findByText('3 من 4');

  await act(async () => {
    server.realtime.publish(TABLE_CHANNEL, 'table.state', {
      ...lobby,
      version: 4,
      table: createTable({ status: 'waiting' }),
    });
  });

  expect(screen.getByText('3 من 4')).toBeVisible();
});

test('a removed player is told why the table is gone', async () => {
  const { server } = await renderTable(lobby);
  await screen.findByText('3 من 4');

  await act(async () => server.realtime.closeChannel(TABLE_CHANNEL, 'table_removed'));

  expect(await screen.findByText('ما عاد لك مقعد في هذي الطاولة.')).toBeVisible();
});

test('unmuting publishes the microphone and tells the other seats', async () => {
  const realtimeMedia = createFakeRealtimeMedia();
  const { server } = await renderTable(lobby, { realtimeMedia });

  await pressButton('افتح المايك');

  await waitFor(() =>
    expect(server.realtime.getCommands('table.setMuted')).toMatchObject([{ payload: { isMuted: false } }]),
  );
  expect(realtimeMedia.clients.at(-1)?.isMicrophoneEnabled).toBe(true);
});

test('an unmuted player who talks is marked as speaking', async () => {
  const realtimeMedia = createFakeRealtimeMedia();
  const unmutedSeats = seats.map((seat) => ({ ...seat, isMuted: seat.index !== 1 }));
  await renderTable({ ...lobby, table: { ...lobby.table, seats: unmutedSeats } }, { realtimeMedia });

  await act(async () => realtimeMedia.setSpeakingUserIds([createMember().id]));

  expect(screen.getByRole('img', { name: 'ماجد بن فهد يتكلم' })).toBeVisible();
});

test('a denied microphone leads to the settings', async () => {
  await renderTable(lobby, { permissions: createFakePermissions({ microphone: 'denied' }) });

  await pressButton('افتح المايك');

  expect(await screen.findByRole('button', { name: 'افتح الإعدادات' })).toBeOnTheScreen();
});
