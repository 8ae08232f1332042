import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getButton, getTable } from './support/tables';
import { markCell, startTicTacToe } from './support/ticTacToe';

function getEmptyCells(page: Page): Locator {
  return page.getByRole('button', { name: /فاضية$/, disabled: false });
}

test('two members play from an invite to a win, and the rematch keeps the score', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const host = await openApp(member, { path: 'games' });
  await startTicTacToe(host, 'اعزم واحد من ربعك');
  await expect(host.getByText('1 من 2')).toBeVisible();
  const guest = await openApp(await server.createMember(), {
    path: `t/${(await getTable(member)).inviteCode}`,
  });
  await expect(host.getByText('2 من 2')).toBeVisible();
  await getButton(host, 'ابدأ اللعب').click();

  for (const column of [1, 2]) {
    await markCell(host, 1, column);
    await markCell(guest, 2, column);
  }
  await markCell(host, 1, 3);
  await getButton(host, 'مباراة ثانية').click();
  await getButton(guest, 'مباراة ثانية').click();

  await expect(getEmptyCells(guest)).toHaveCount(9);
  await expect(guest.getByText('أنت 0، خصمك 1')).toBeVisible();
});

test('a match against the unbeatable bot ends without a win', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'games' });
  await startTicTacToe(page, 'بوت ما ينهزم');

  await expect(async () => {
    if ((await getEmptyCells(page).count()) > 0) {
      await getEmptyCells(page).first().click({ timeout: 3000 });
    }
    expect(await getButton(page, 'مباراة ثانية').count()).toBe(1);
  }).toPass({ intervals: [200] });

  expect((await getTable(member)).winnerSeats).not.toContain(0);
});
