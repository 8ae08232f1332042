import type { Page } from '@playwright/test';
import { expect, test as base } from './support/fixtures';
import { dragCard, getOwnCards, getRoundSummary, getTableMelds, playHandUntil } from './support/hand';
import { getButton } from './support/tables';

const test = base.extend<{ table: Page }>({
  /** The screen of a member who plays Hand against three bots. */
  table: async ({ server, openApp }, provide) => {
    const member = await server.createMember();
    const body = { game: 'hand', startsWithBots: true } as const;
    const { id } = await member.api.request('post', '/tables', { body });
    const page = await openApp(member, { path: `tables/${id}` });
    await expect(page.getByText('الجولة 1 من 5')).toBeVisible();
    await provide(page);
  },
});

test.use({ freshServer: true });
test.describe.configure({ timeout: 300_000 });

function getCardNames(page: Page): Promise<(string | null)[]> {
  return getOwnCards(page).evaluateAll((cards) => cards.map((card) => card.getAttribute('aria-label')));
}

test('a whole Hand round is played through the screens', async ({ server, table }) => {
  await playHandUntil(server, table, getRoundSummary(table));

  await server.advanceClock(7);
  await expect(table.getByText('الجولة 2 من 5')).toBeVisible();
  await getButton(table, 'النشرة').click();
  await expect(table.getByText('جولة 1', { exact: true })).toBeVisible();
});

test('dragging a card rearranges the hand', async ({ table }) => {
  const [firstName, ...otherNames] = await getCardNames(table);

  await dragCard(getOwnCards(table).first(), getOwnCards(table).last());

  await expect.poll(() => getCardNames(table)).toEqual([...otherNames, firstName]);
});

test('dragging a card to the discard pile discards it', async ({ server, table }) => {
  await playHandUntil(server, table, getOwnCards(table).nth(14));

  await dragCard(getOwnCards(table).last(), table.getByText('النار', { exact: true }));

  await expect(getOwnCards(table)).toHaveCount(14);
});

test('dragging a group to the table opens', async ({ server, table }) => {
  await playHandUntil(server, table, getButton(table, 'نزول'));
  await getButton(table, 'رتّب ورقي').click();

  await dragCard(getOwnCards(table).first(), getTableMelds(table));

  await expect(getTableMelds(table).getByText('أنت')).toBeVisible();
});
