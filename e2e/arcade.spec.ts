import { setOffline } from './support/app';
import {
  ARCADE_GAMES,
  getReplayButton,
  playUntilScored,
  startFirstRun,
  waitForGameOver,
} from './support/arcade';
import { expect, test } from './support/fixtures';
import { getButton } from './support/tables';

for (const { game, title } of ARCADE_GAMES) {
  test(`a run of ${game} played to its end enters the weekly leaderboard`, async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), { path: 'games' });
    await startFirstRun(page, title);
    await playUntilScored(page);

    const score = await waitForGameOver(page);
    await getButton(page, 'متصدرو الأسبوع').click();

    await expect(page.getByTestId('best-score')).toHaveText(score);
    await expect(page.getByRole('button', { name: 'أنت' })).toContainText(score);
  });
}

test('a score made offline uploads once the phone is online', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'games' });
  await expect(getButton(page, 'الثعبان')).toBeVisible();
  await setOffline(page, true);
  await startFirstRun(page, 'الثعبان');
  await playUntilScored(page);
  const score = Number((await waitForGameOver(page)).replace(/\D/g, ''));
  await expect(page.getByText('نتيجتك محفوظة')).toBeVisible();

  await setOffline(page, false);

  await expect.poll(() => member.api.request('get', '/me/arcade-bests')).toEqual({ cells: 0, snake: score });
});

test('a run pauses when the app leaves the foreground', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'games' });
  await startFirstRun(page, 'الخلايا');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(page.getByText('اللعبة موقّفة')).toBeVisible();
});

test('a replay after ending a paused run skips the hint', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'games' });
  await startFirstRun(page, 'الخلايا');
  await getButton(page, 'إيقاف مؤقت').click();
  await getButton(page, 'أنهِ الجولة').click();

  await getReplayButton(page).click();

  await expect(getReplayButton(page)).toBeHidden();
  await expect(page.getByText('كيف تلعب؟')).toBeHidden();
});
