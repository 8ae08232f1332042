import { act, screen } from '@testing-library/react-native';
import { createFakeShare } from '../../../dev/fakes/fakeShare';
import { createUser } from '../../../dev/testing/accounts';
import { pressButton } from '../../../dev/testing/actions';
import { createPage, failNetwork } from '../../../dev/testing/fakeServer';
import { createPendingReply } from '../../../dev/testing/pendingReply';
import { createOccasion } from '../../../dev/testing/posts';
import { renderScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import { OccasionDetailScreen } from './OccasionDetailScreen';
import type { Occasion } from './occasion';

function renderDetail(occasion: Occasion, options: RenderOptions = {}) {
  return renderScreen(OccasionDetailScreen, {
    ...options,
    params: { occasionId: occasion.id },
    routes: {
      'GET /occasions/{id}': occasion,
      'GET /occasions/{id}/congratulations': createPage([]),
      ...options.routes,
    },
  });
}

test('counts the member as attending before the server answers', async () => {
  const { handler, release } = createPendingReply(createOccasion());
  await renderDetail(createOccasion({ goingCount: 4 }), {
    routes: { 'PUT /occasions/{id}/attendance': handler },
  });

  await pressButton('بحضر إن شاء الله');

  expect(await screen.findByText('5 أكّدوا الحضور')).toBeOnTheScreen();
  await act(release);
});

test('rolls the attendance back when the request fails', async () => {
  await renderDetail(createOccasion({ goingCount: 4 }), {
    routes: { 'PUT /occasions/{id}/attendance': failNetwork },
  });

  await pressButton('بحضر إن شاء الله');

  await screen.findByText(/ما قدرنا نتصل/);
  expect(await screen.findByText('4 أكّدوا الحضور')).toBeOnTheScreen();
});

test('shows the condolence box instead of congratulations on a condolence', async () => {
  await renderDetail(createOccasion({ type: 'condolence' }));

  expect(await screen.findByLabelText('اكتب رسالة عزاء')).toBeOnTheScreen();
  expect(screen.queryByLabelText('اكتب تهنئتك')).toBeNull();
  expect(screen.queryByText('بحضر إن شاء الله')).toBeNull();
});

test('offers no attendance for a past occasion', async () => {
  await renderDetail(createOccasion({ date: '2020-01-01' }));

  expect(await screen.findByText('انتهت المناسبة')).toBeOnTheScreen();
  expect(screen.queryByText('بحضر إن شاء الله')).toBeNull();
});

test('shows the reason of a rejection to the submitter', async () => {
  await renderDetail(
    createOccasion({ status: 'rejected', rejectionReason: 'مكررة', createdBy: createUser().id }),
  );

  expect(await screen.findByText('السبب: مكررة')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'عدّل وأعد الإرسال' })).toBeOnTheScreen();
});

test('shares the invitation as text that ends with its link', async () => {
  const share = createFakeShare();
  await renderDetail(createOccasion({ date: '2027-03-09', afterPrayer: 'isha', venue: 'قاعة السدرة' }), {
    share,
  });

  await pressButton('مشاركة');

  expect(share.sharedTexts[0]?.split('\n')).toEqual([
    'بارك الله لهما وبارك عليهما وجمع بينهما في خير',
    '',
    'زواج سلطان',
    '',
    'الداعي: ماجد بن فهد',
    'التاريخ: الثلاثاء 1 شوال 1448هـ، 9 مارس 2027',
    'الوقت: بعد العشاء',
    'المكان: قاعة السدرة، الرياض',
    '',
    'https://links.ezwa.test/app/occasions/occasion-1',
  ]);
});

test("offers a report, and no edit, on another member's occasion", async () => {
  await renderDetail(createOccasion());

  await pressButton('خيارات أخرى');

  expect(await screen.findByRole('button', { name: 'إبلاغ' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'تعديل المناسبة' })).toBeNull();
});
