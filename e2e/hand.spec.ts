import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { dragCard, getOwnCards, getRoundSummary, playHandUntil } from './support/hand';
import { getButton } from './support/tables';

test.use({ freshServer: true });

const TABLE_WITH_BOTS = { body: { game: 'hand', startsWithBots: true } } as const;

function getCardNames(page: Page): Promise<(string | null)[]> {
  return getOwnCards(page).evaluateAll((cards) => cards.map((card) => card.getAttribute('aria-label')));
}

test('a whole Hand round is played through the screens', async ({ server, openApp }) => {
  test.setTimeout(300_000);
  const member = await server.createMember();
  const { id } = await member.api.request('post', '/tables', TABLE_WITH_BOTS);
  const page = await openApp(member, { path: `tables/${id}` });
  await expect(page.getByText('الجولة 1 من 5')).toBeVisible();

  await playHandUntil(server, page, getRoundSummary(page));

  await server.advanceClock(7);
  await expect(page.getByText('الجولة 2 من 5')).toBeVisible();
  await getButton(page, 'النشرة').click();
  await expect(page.getByText('جولة 1', { exact: true })).toBeVisible();
});

test('dragging a card rearranges the hand', async ({ server, openApp }) => {
  const member = await server.createMember();
  const { id } = await member.api.request('post', '/tables', TABLE_WITH_BOTS);
  const page = await openApp(member, { path: `tables/${id}` });
  await expect(getOwnCards(page).first()).toBeVisible();
  const [firstName, ...otherNames] = await getCardNames(page);

  await dragCard(getOwnCards(page).first(), getOwnCards(page).last());

  await expect.poll(() => getCardNames(page)).toEqual([...otherNames, firstName]);
});

test('dragging a card to the discard pile discards it', async ({ server, openApp }) => {
  const member = await server.createMember();
  const { id } = await member.api.request('post', '/tables', TABLE_WITH_BOTS);
  const page = await openApp(member, { path: `tables/${id}` });
  await playHandUntil(server, page, getOwnCards(page).nth(14));

  await dragCard(getOwnCards(page).last(), page.getByText('النار', { exact: true }));

  await expect(getOwnCards(page)).toHaveCount(14);
});
