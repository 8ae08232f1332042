import { expect, test } from '../support/fixtures';
import { getOwnCards, getRoundSummary, playHandUntil, selectCard } from '../support/hand';
import { capture, captureVariants } from '../support/screenshots';
import { getButton, skipToMatchEnd } from '../support/tables';

test.use({ freshServer: true });

test('a Hand match', async ({ server, openApp }) => {
  test.setTimeout(480_000);
  const member = await server.createMember();
  const body = { game: 'hand', startsWithBots: true } as const;
  const { id } = await member.api.request('post', '/tables', { body });
  const page = await openApp(member, { path: `tables/${id}` });

  await playHandUntil(server, page, getOwnCards(page).nth(14));
  await selectCard(getOwnCards(page).last());
  await capture(page, 'hand-selection');
  await playHandUntil(server, page, getButton(page, 'نزول'));
  await captureVariants(page, 'hand-opening');
  await playHandUntil(server, page, page.getByRole('button', { name: /^مجموعة/ }).nth(6));
  await captureVariants(page, 'hand-melds');
  await playHandUntil(server, page, getRoundSummary(page));
  await captureVariants(page, 'hand-round-result');

  await skipToMatchEnd(server, member);
  await expect(getButton(page, 'مباراة ثانية')).toBeVisible();
  await captureVariants(page, 'hand-result');
  await getButton(page, 'النشرة').click();
  await capture(page, 'hand-score-sheet');
});

test('the Hand rules', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'games' });
  await expect(getButton(page, 'قوانين هاند')).toBeVisible();
  await capture(page, 'hand-hub');
  await getButton(page, 'قوانين هاند').click();
  await capture(page, 'hand-rules');
});
