import { setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { getButton, getLegalCards, getTable, playBalootUntil, skipToMatchEnd } from '../support/tables';

test.use({ freshServer: true });

test('the hub, the rules and the lobby', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp(member, { path: 'games' });
  await expect(page.getByText('ما فيه طاولات مفتوحة الحين')).toBeVisible();
  await capture(page, 'hub-empty');
  const relative = await server.createMember({ displayName: 'تركي بن سعود' });
  await relative.api.request('post', '/tables', { body: { game: 'baloot' } });
  await expect(page.getByText('تركي يدعوك للعب')).toBeVisible();
  await captureVariants(page, 'hub');

  await getButton(page, 'قوانين بلوت').click();
  await captureVariants(page, 'rules');
  await getButton(page, 'رجوع').click();

  await getButton(page, 'افتح طاولة: بلوت').click();
  await getButton(page, 'أضف بوت للمقعد الشاغر').click();
  await expect(page.getByText('2 من 4')).toBeVisible();
  const guest = await openApp(relative, { path: `t/${(await getTable(member)).inviteCode}` });
  await expect(guest.getByText('3 من 4')).toBeVisible();
  await capture(guest, 'lobby-guest');
  await captureVariants(page, 'lobby');
  await getButton(page, 'خيارات أخرى').click();
  await capture(page, 'table-menu');

  const stranger = await openApp(await server.createMember(), { path: 't/UNKNOWN' });
  await expect(stranger.getByText('الطاولة غير متاحة')).toBeVisible();
  await capture(stranger, 'table-unavailable');
});

test('a Baloot match', async ({ server, openApp }) => {
  test.setTimeout(480_000);
  const member = await server.createMember();
  const { id, inviteCode } = await member.api.request('post', '/tables', { body: { game: 'baloot' } });
  const page = await openApp(member, { path: `tables/${id}` });
  const relative = await server.createMember({ displayName: 'متعب بن سلطان' });
  await relative.api.request('put', '/me/table', { body: { inviteCode } });
  for (const seatCount of ['3 من 4', '4 من 4']) {
    await getButton(page, 'أضف بوت للمقعد الشاغر').click();
    await expect(page.getByText(seatCount)).toBeVisible();
  }
  await server.advanceClock(20);
  await getButton(page, 'ابدأ اللعب').click();

  await playBalootUntil([page], getButton(page, /^(بس|ولا)$/));
  await captureVariants(page, 'baloot-bidding');
  await playBalootUntil([page], page.getByText('الأكلة 2 من 8'));
  await playBalootUntil([page], page.locator('body', { hasText: 'المطلوب', has: getLegalCards(page) }));
  await captureVariants(page, 'baloot-trick');
  await getButton(page, 'آخر أكلة').click();
  await capture(page, 'baloot-last-trick');
  await getButton(page, 'إغلاق').click();
  await getButton(page, 'عبارات سريعة').click();
  await capture(page, 'table-phrases');
  await getButton(page, 'كفو!').click();
  await setOffline(page, true);
  await capture(page, 'table-offline');
  await setOffline(page, false);

  await skipToMatchEnd(server, member);
  await expect(getButton(page, 'مباراة ثانية')).toBeVisible();
  await expect(page.getByRole('region', { name: 'نتيجة الجولة' })).toHaveCSS('opacity', '1');
  await captureVariants(page, 'baloot-result');
  await getButton(page, 'النشرة').click();
  await capture(page, 'baloot-score-sheet');
});
