import { test, type Browser } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import type { DevServer, Member } from '../support/DevServer';
import { getTribeDate, publishNews, publishOccasion, submitOccasion } from '../support/posts';

export interface SeededPosts {
  admin: Member;
  member: Member;
  article: Schemas['NewsItem'];
  condolence: Schemas['NewsItem'];
  wedding: Schemas['Occasion'];
  condolenceOccasion: Schemas['Occasion'];
  pendingOccasion: Schemas['Occasion'];
  rejectedOccasion: Schemas['Occasion'];
}

/** Draws dunes under a sky of `skyColor`, uploads the picture and returns its id. */
async function uploadLandscape(browser: Browser, admin: Member, skyColor: string): Promise<string> {
  const page = await browser.newPage({ viewport: { width: 960, height: 600 } });
  await page.setContent(`<body style="margin:0;overflow:hidden"><svg viewBox="0 0 96 60" style="background:${skyColor}">
    <circle cx="28" cy="20" r="6" fill="#FFFDF8"/><path d="M0 36q24-12 48-2t48-4v30H0z" fill="#DDAA70"/>
    <path d="M50 44V24h2v2h2v-2h2v8h12v-12h2v2h2v-2h2v24z" fill="#8A5533"/><path d="M0 46q40-8 96-2v16H0z" fill="#B9804D"/></svg>`);
  const uri = test.info().outputPath('landscape.png');
  const { length: sizeBytes } = await page.screenshot({ path: uri });
  await page.close();
  const file = { uri, name: 'landscape.png', mimeType: 'image/png', sizeBytes };
  return (await admin.api.upload('post', '/media', { file, fields: { kind: 'image' } })).id;
}

/** Fills an empty server with news, a condolence, and occasions in every status. */
export async function seedPosts(server: DevServer, browser: Browser): Promise<SeededPosts> {
  const admin = await server.createMember({ role: 'admin', displayName: 'اللجنة الإعلامية' });
  const member = await server.createMember();
  const guest = await server.createMember({ displayName: 'نورة بنت عبدالعزيز', isPlus: true });

  await publishNews(admin, { title: 'المخيم الشتوي يستقبل العوائل كل خميس وجمعة' });
  await publishNews(admin, {
    title: 'فتح التسجيل في جائزة التفوق العلمي لأبناء وبنات القبيلة',
    imageIds: [await uploadLandscape(browser, admin, '#B9DDCB')],
  });
  const article = await publishNews(admin, {
    title: 'افتتاح ديوانية بني سالم بعد اكتمال ترميمها',
    body: 'تفتح الديوانية أبوابها مساء الخميس بعد ستة أشهر من الترميم، حافظ فيها البنّاؤون على الطين والأثل كما كانا.\n\nوتدعو اللجنة الجميع لحضور الافتتاح والعشاء.',
    imageIds: [
      await uploadLandscape(browser, admin, '#F3DFAE'),
      await uploadLandscape(browser, admin, '#2F4F6F'),
    ],
  });
  const condolence = await publishNews(admin, {
    type: 'condolence',
    title: 'عبدالله بن حمد آل مبارك في ذمة الله',
    body: '',
    condolence: {
      deceasedName: 'عبدالله بن حمد آل مبارك',
      relatives: 'والد حمد وخالد وسعود',
      prayerDate: getTribeDate(0),
      afterPrayer: 'asr',
      mosque: 'جامع الرحمة',
      cemetery: 'مقبرة الروضة، الرياض',
      menVenue: 'ديوانية آل مبارك، حي الريان',
      womenVenue: 'منزل الفقيد، حي الروابي',
      days: 'ثلاثة أيام، من العصر إلى العشاء',
    },
  });

  const condolenceOccasion = await publishOccasion(admin, {
    type: 'condolence',
    title: 'عزاء عبدالله بن حمد آل مبارك',
    hosts: 'أبناؤه حمد وخالد وسعود',
    date: getTribeDate(1),
    afterPrayer: 'asr',
  });
  await publishOccasion(admin, {
    type: 'gathering',
    title: 'الاجتماع السنوي لآل راشد',
    city: 'بريدة',
    date: getTribeDate(4),
    afterPrayer: 'maghrib',
  });
  const wedding = await publishOccasion(admin, { afterPrayer: 'isha', time: '20:30', venue: 'قاعة السدرة' });
  await publishOccasion(admin, {
    type: 'engagement',
    title: 'مِلكة تركي بن سعود بن عبدالرحمن آل ثامر على كريمة الشيخ ناصر بن عبدالعزيز',
    city: 'وادي الدواسر',
    date: getTribeDate(11),
  });
  const pendingOccasion = await submitOccasion(member, {
    title: 'زواج نايف بن خالد آل راشد',
    city: 'الطائف',
  });
  await submitOccasion(guest, { type: 'gathering', title: 'إفطار آل ثامر السنوي', city: 'الخرج' });
  const { id } = await submitOccasion(member, { type: 'party', title: 'حفل تخرّج عمر بن مطلق' });
  const rejectedOccasion = await admin.api.request('post', '/admin/occasions/{id}/reject', {
    params: { path: { id } },
    body: { reason: 'التاريخ غير صحيح' },
  });

  for (const [author, congratulation, condolenceMessage] of [
    [guest, 'الله يتمّم على خير يا أبو سلطان', 'أحسن الله عزاءكم وجبر مصابكم'],
    [member, 'ألف مبروك يا سلطان، منك المال ومنها العيال', 'عظّم الله أجركم، وغفر لأبي حمد وأسكنه الجنة'],
  ] as const) {
    await author.api.request('post', '/occasions/{id}/congratulations', {
      params: { path: { id: wedding.id } },
      body: { text: congratulation },
    });
    await author.api.request('post', '/news/{id}/condolences', {
      params: { path: { id: condolence.id } },
      body: { text: condolenceMessage },
    });
  }
  await guest.api.request('put', '/occasions/{id}/attendance', {
    params: { path: { id: wedding.id } },
    body: { attendance: 'going' },
  });

  return {
    admin,
    member,
    article,
    condolence,
    wedding,
    condolenceOccasion,
    pendingOccasion,
    rejectedOccasion,
  };
}
