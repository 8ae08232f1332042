import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTable } from '../../../dev/testing/tables';
import { GameRecords } from './GameRecords';
import { GamesScreen } from './GamesScreen';

const routes = { 'GET /tables': createPage([]), 'GET /me/table': {}, 'POST /tables': createTable() };

test('one tap starts a match with bots and opens it', async () => {
  const { server, navigationActions } = await renderScreen(GamesScreen, { routes });

  await fireEvent.press(screen.getByRole('button', { name: 'العب مع البوت: بلوت' }));

  await waitFor(() => expect(navigationActions).toMatchObject([{ payload: { name: 'Table' } }]));
  expect(server.getRequests('POST /tables')).toMatchObject([
    { body: { game: 'baloot', startsWithBots: true } },
  ]);
});

test('a member in a match is asked before a new table replaces it', async () => {
  const { server } = await renderScreen(GamesScreen, {
    routes: { ...routes, 'GET /me/table': { table: createTable() } },
  });

  await fireEvent.press(screen.getByRole('button', { name: 'افتح طاولة: بلوت' }));

  expect(await screen.findByText('عندك مباراة ما انتهت. تغادرها؟')).toBeOnTheScreen();
  expect(server.getRequests('POST /tables')).toEqual([]);
});

test('a profile shows the wins of each game', async () => {
  const records = { items: [{ game: 'baloot', matchCount: 20, winCount: 12 }] };

  await renderScreen(<GameRecords userId="1" />, { routes: { 'GET /users/{id}/game-records': records } });

  expect(await screen.findByText('بلوت: 12 فوزًا من 20')).toBeVisible();
});
