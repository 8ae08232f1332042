import type { Page } from '@playwright/test';
import path from 'node:path';

import { openLink, setOffline } from '../support/app';
import {
  addSticker,
  addText,
  dragElement,
  encodeVideo,
  followMember,
  listPlayingUrls,
  pickFromLibrary,
  publishClip,
} from '../support/clips';
import type { DevServer, Member } from '../support/DevServer';
import { expect, test } from '../support/fixtures';
import { capture, captureVariants } from '../support/screenshots';

test.use({ freshServer: true });

function getScenePath(scene: string): string {
  return path.join(__dirname, '../../server/dev/demo/scenes', `${scene}.jpg`);
}

function encodeScene(scene: string, durationSeconds: number): Promise<string> {
  const input = ['-loop', '1', '-framerate', '2', '-i', getScenePath(scene)];
  return encodeVideo(`${scene}.mp4`, [...input, '-t', `${durationSeconds}`, '-vf', 'scale=396:704']);
}

function createTextOverlay(content: string, font: string, effect: string): string {
  const transform = { x: 0.5, y: 0.24, scale: 1, rotationDegrees: -4 };
  return JSON.stringify({
    filter: 'original',
    layers: [{ transform, text: { content, font, effect, color: 'cream' } }],
  });
}

async function waitForPlayback(page: Page): Promise<void> {
  await expect.poll(() => listPlayingUrls(page)).toHaveLength(1);
}

async function createMembers(server: DevServer, names: string[]): Promise<Member[]> {
  return Promise.all(
    names.map((displayName, index) => server.createMember({ displayName, isPlus: index === 2 })),
  );
}

test('watching reels', async ({ server, openApp }) => {
  const viewer = await server.createMember({ coins: 500 });
  const page = await openApp(viewer, { path: 'reels' });
  await expect(page.getByRole('heading', { name: 'ما فيه مقاطع للحين' })).toBeVisible();
  await capture(page, 'feed-empty');

  const author = await server.createMember({ displayName: 'نايف بن حامد', isPlus: true });
  await publishClip(author, 'reel', await encodeScene('wedding', 1), {
    caption: 'عرضة آل غانم',
    overlay: createTextOverlay('ألف مبروك', 'rakkas', 'glow'),
  });
  await publishClip(author, 'reel', await encodeScene('coffee', 1), {
    caption: 'قهوة الصبح',
    overlay: createTextOverlay('صباح الخير', 'marhey', 'outline'),
  });
  await publishClip(author, 'reel', await encodeScene('camp', 1), {
    caption: 'سمرة المخيم',
    overlay: JSON.stringify({ filter: 'night', layers: [] }),
  });
  const { id } = await publishClip(author, 'reel', await encodeScene('caravan', 3), {
    caption: 'مرواح الإبل مع المغيب في نفود الدهناء',
  });
  const texts = ['وين هالمكان؟', 'تصوير يرد الروح', 'ما شاء الله، الله يبارك لكم'];
  for (const [index, member] of (await createMembers(server, ['بدر', 'هيا بنت محمد', 'فهد'])).entries()) {
    const params = { path: { id } };
    await member.api.request('put', '/reels/{id}/like', { params });
    await member.api.request('put', '/clips/{id}/view', { params });
    await member.api.request('post', '/reels/{id}/comments', {
      params,
      body: { text: texts[index] as string },
    });
  }

  await page.getByRole('tab', { name: 'الرئيسية' }).click();
  await page.getByRole('button', { name: 'سمرة المخيم' }).scrollIntoViewIfNeeded();
  await capture(page, 'home');
  await page.getByRole('tab', { name: 'المقاطع' }).click();
  await page.getByText('تصوير يرد الروح').waitFor();
  await waitForPlayback(page);
  await captureVariants(page, 'feed');

  await page.getByRole('button', { name: '3 تعليقات' }).click();
  await capture(page, 'comments');
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByRole('link', { name: 'نايف بن حامد' }).click();
  await page.getByRole('button', { name: 'عرضة آل غانم' }).scrollIntoViewIfNeeded();
  await capture(page, 'profile');
  await page.getByRole('button', { name: 'قهوة الصبح' }).click();
  await waitForPlayback(page);
  await setOffline(page, true);
  await capture(page, 'feed-offline');
});

test('composing and posting', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember(), { path: 'reels' });
  await page.getByRole('button', { name: 'مقطع جديد' }).click();
  await expect(page.getByRole('button', { name: 'ابدأ التصوير' })).toBeEnabled();
  await capture(page, 'camera');
  await pickFromLibrary(page, await encodeScene('fort', 95));
  await capture(page, 'composer-trim');

  await page.getByRole('button', { name: 'أضف صوتًا' }).click();
  await page.getByRole('button', { name: 'سامري نجد' }).click();
  await capture(page, 'sounds');
  await page.getByRole('button', { name: 'تم', exact: true }).click();
  await page.getByRole('radio', { name: 'غروب' }).click();
  await addSticker(page, 'اقلط تقهوَ');
  await dragElement(page.getByRole('button', { name: 'اقلط تقهوَ' }), 100, 280);
  await page.getByRole('button', { name: 'ملصق' }).click();
  await capture(page, 'stickers');
  await page.getByRole('dialog').getByRole('button', { name: 'إغلاق' }).click();
  await addText(page, 'يا هلا بالربع');
  await dragElement(page.getByRole('button', { name: 'يا هلا بالربع' }), 20, -110);
  await captureVariants(page, 'composer');
  await page.getByRole('button', { name: 'يا هلا بالربع' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'اختر اللون' }).click();
  await capture(page, 'text-editor');
  await page.getByRole('button', { name: 'تم', exact: true }).click();

  await page.getByRole('button', { name: 'انشر', exact: true }).click();
  await page.getByRole('textbox').fill('من ديرة الأجداد');
  await capture(page, 'caption');
  const upload = page.waitForRequest(`${server.url}/media`);
  await page.route(`${server.url}/media`, () => undefined);
  await page.getByRole('button', { name: 'انشر المقطع' }).click();
  await upload;
  await capture(page, 'uploading');
  await page.getByRole('button', { name: 'ألغِ الرفع' }).click();
  await page.getByRole('button', { name: 'مقطع جديد' }).click();
  await page.getByRole('button', { name: 'المسودات' }).click();
  await capture(page, 'drafts');
});

test('stories', async ({ server, openApp }) => {
  const viewer = await server.createMember();
  const [turki, noura] = (await createMembers(server, ['تركي بن سعود', 'نورة'])) as [Member, Member];
  await Promise.all([followMember(viewer, turki), followMember(viewer, noura), followMember(noura, viewer)]);
  await publishClip(turki, 'story', await encodeScene('palms', 1));
  await publishClip(noura, 'story', await encodeScene('camp', 30), {
    overlay: createTextOverlay('كشتة الليلة', 'kufi', 'label'),
  });
  await publishClip(noura, 'story', await encodeScene('coffee', 1));
  const { id } = await publishClip(viewer, 'story', await encodeScene('wedding', 30));
  await noura.api.request('put', '/clips/{id}/view', { params: { path: { id } } });
  const page = await openApp(viewer, { permissions: { camera: 'denied' } });
  await page.getByRole('button', { name: 'نورة، ' }).waitFor();
  await captureVariants(page, 'stories-row');

  await page.getByRole('button', { name: 'نورة، ' }).click();
  await waitForPlayback(page);
  await capture(page, 'story');
  await page.getByRole('button', { name: 'إغلاق' }).click();
  await page.getByRole('button', { name: /^قصتك، / }).click();
  await waitForPlayback(page);
  await capture(page, 'story-own');
  await page.getByRole('button', { name: 'مشاهدة واحدة' }).click();
  await page.getByRole('dialog').getByText('نورة').waitFor();
  await capture(page, 'story-viewers');

  await page.reload();
  await page.getByRole('button', { name: 'قصة جديدة' }).click();
  await page.getByText('نحتاج إذن الكاميرا').waitFor();
  await capture(page, 'camera-denied');
  await pickFromLibrary(page, getScenePath('palms'));
  await capture(page, 'composer-photo');
  await server.stop();
  await page.getByRole('button', { name: 'انشر القصة' }).click();
  await page.getByRole('button', { name: 'تعديل' }).waitFor();
  await capture(page, 'upload-failed');
});

test('the sound library', async ({ server, openApp }) => {
  const page = await openApp(await server.createMember({ role: 'admin' }));
  await openLink(page, 'admin/sounds');
  await page.getByRole('button', { name: 'شغّل سامري نجد' }).click();
  await captureVariants(page, 'admin-sounds');
  await page.getByRole('button', { name: 'أضف صوتًا' }).click();
  await page.getByRole('button', { name: 'حفظ' }).click();
  await expect(page.getByText('اختر ملفًا صوتيًا')).toBeVisible();
  await capture(page, 'admin-sounds-invalid');
});
