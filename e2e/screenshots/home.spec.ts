import { setOffline } from '../support/app';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';
import { seedPosts } from './seedPosts';

test.use({ freshServer: true });

test('Home from empty to filled', async ({ server, browser, openApp }) => {
  const page = await openApp(await server.createMember());
  await expect(page.getByText('لا توجد منشورات بعد')).toBeVisible();
  await captureVariants(page, 'empty');
  await setOffline(page, true);
  await capture(page, 'empty-offline');
  await setOffline(page, false);

  await seedPosts(server, browser);
  await expect(page.getByText('زواج سلطان بن ماجد')).toBeVisible();
  await captureVariants(page, 'home');
  await page.setViewportSize({ width: 390, height: 1600 });
  await capture(page, 'home-full');
});
