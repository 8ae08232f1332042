import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { getButton, getTable } from '../support/tables';
import { markCell } from '../support/ticTacToe';

test('a tic-tac-toe match', async ({ server, openApp }) => {
  const member = await server.createMember();
  const host = await openApp(member, { path: 'games' });
  await host.getByRole('button', { name: 'إكس أو' }).first().click();
  await capture(host, 'opponents');
  await host.getByRole('button', { name: 'اعزم واحد من ربعك' }).click();
  await expect(host.getByText('1 من 2')).toBeVisible();
  await capture(host, 'lobby');
  const relative = await server.createMember({ displayName: 'متعب بن سلطان' });
  const guest = await openApp(relative, { path: `t/${(await getTable(member)).inviteCode}` });
  await expect(host.getByText('2 من 2')).toBeVisible();
  await getButton(host, 'ابدأ اللعب').click();

  await markCell(host, 2, 2);
  await markCell(guest, 1, 2);
  await markCell(host, 1, 1);
  await markCell(guest, 3, 1);
  await capture(host, 'board');
  await markCell(host, 3, 3);
  await expect(getButton(host, 'مباراة ثانية')).toBeVisible();
  await captureVariants(host, 'result');
});
