import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { createPage } from '../../../dev/testing/fakeServer';
import { createOccasion } from '../../../dev/testing/posts';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Schemas } from '../../services/api/types';
import { AdminScreen } from './AdminScreen';

function renderAdmin(role: Schemas['Role']) {
  const occasion = createOccasion({ status: 'pending' });
  return renderScreen(AdminScreen, {
    user: { role },
    routes: {
      'GET /admin/queues': { occasions: 1, reports: 2 },
      'GET /admin/occasions': createPage([occasion]),
      'POST /admin/occasions/{id}/approve': occasion,
      'POST /admin/occasions/{id}/reject': occasion,
    },
  });
}

test('totals the waiting items of every queue', async () => {
  await renderAdmin('admin');

  expect(await screen.findByText('3 طلبات بانتظارك')).toBeOnTheScreen();
});

test('removes an approved occasion from the queue', async () => {
  const { server } = await renderAdmin('admin');
  await screen.findByText('زواج سلطان');
  server.setRoutes({
    'GET /admin/occasions': () =>
      createPage(
        server.getRequests('POST /admin/occasions/{id}/approve').length > 0 ? [] : [createOccasion()],
      ),
  });

  await pressButton('اعتماد');

  expect(await screen.findByText('ما فيه مناسبات تنتظر')).toBeOnTheScreen();
});

test('requires a reason for a rejection', async () => {
  await renderAdmin('admin');

  await pressButton('رفض');
  await pressButton('ارفض المناسبة');

  expect(await screen.findByText('هذا الحقل مطلوب')).toBeOnTheScreen();
});

test('sends the reason of a rejection', async () => {
  const { server } = await renderAdmin('admin');

  await pressButton('رفض');
  await pressButton('المناسبة مكررة');
  await pressButton('ارفض المناسبة');

  await waitFor(() =>
    expect(server.getRequests('POST /admin/occasions/{id}/reject')[0]?.body).toEqual({
      reason: 'المناسبة مكررة',
    }),
  );
});

test('requests no queue for a member', async () => {
  const { server } = await renderAdmin('member');

  expect(await screen.findByText('للمشرفين فقط')).toBeOnTheScreen();
  expect(server.requests.filter(({ route }) => route.includes('/admin/'))).toEqual([]);
});
