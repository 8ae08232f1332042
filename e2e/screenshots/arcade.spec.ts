import { setOffline } from '../support/app';
import { ARCADE_GAMES, playUntilScored, waitForGameOver } from '../support/arcade';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { getButton } from '../support/tables';

test.use({ freshServer: true });

const RIVAL_SCORES = {
  'راكان بن طامي': 2390,
  'نورة بنت عبدالعزيز': 1610,
  'نايف بن حمد': 720,
  'هيا بنت محمد': 455,
};

for (const { game, title } of ARCADE_GAMES) {
  test(`a run of ${game}`, async ({ server, openApp }) => {
    const page = await openApp(await server.createMember(), { path: 'games' });
    await getButton(page, title).scrollIntoViewIfNeeded();
    await capture(page, 'hub');
    await getButton(page, title).click();
    await expect(page.getByText('ما أحد لعب هالأسبوع')).toBeVisible();
    await capture(page, `${game}-empty`);
    await getButton(page, 'العب').click();
    await capture(page, `${game}-hint`);
    await getButton(page, 'يلا نبدأ').click();
    await playUntilScored(page);
    await capture(page, `${game}-run`);
    await setOffline(page, true);
    await waitForGameOver(page);
    await captureVariants(page, `${game}-over`);
  });
}

test('the leaderboard and the pause card', async ({ server, openApp }) => {
  const member = await server.createMember();
  const run = { game: 'snake', durationMs: 120_000, endedAt: new Date().toISOString() } as const;
  await member.api.request('post', '/arcade/runs', { body: { ...run, score: 1340 } });
  for (const [displayName, score] of Object.entries(RIVAL_SCORES)) {
    const rival = await server.createMember({ displayName });
    await rival.api.request('post', '/arcade/runs', { body: { ...run, score } });
  }
  const page = await openApp(member, { path: 'games' });
  await getButton(page, 'الثعبان').click();
  await expect(page.getByText('راكان بن طامي')).toBeVisible();
  await captureVariants(page, 'leaderboard');
  await getButton(page, 'العب').click();
  await getButton(page, 'إيقاف مؤقت').click();
  await capture(page, 'paused');
});
