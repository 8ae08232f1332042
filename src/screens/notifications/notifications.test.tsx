import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../dev/fakes/fakePermissions';
import { createFakePush } from '../../../dev/fakes/fakePush';
import { pressButton } from '../../../dev/testing/actions';
import { createPage, failNetwork } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { RenderOptions } from '../../../dev/testing/renderScreen';
import { openTarget, usePendingDestination } from '../../navigation/links';
import { NotificationListener } from './NotificationListener';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';

const NOTIFICATION = {
  id: 'notification-1',
  type: 'news_published',
  category: 'news',
  title: 'افتتاح الديوانية',
  body: 'مساء الخميس',
  targetType: 'news',
  targetId: 'news-1',
  read: false,
  createdAt: '2027-01-10T09:00:00Z',
};

const ROUTES = {
  'GET /notifications': createPage([NOTIFICATION]),
  'GET /notifications/unread-count': { count: 1 },
  'GET /me/notification-settings': { mutedCategories: [] },
  'POST /notifications/{id}/read': null,
  'PUT /me/push-token': null,
};

describe('the list', () => {
  test("a row opens its notification's target", async () => {
    await renderScreen(NotificationsScreen, { routes: ROUTES });

    await pressButton(/افتتاح الديوانية/);

    expect(usePendingDestination.getState().destination).toMatchObject({
      target: { targetType: 'news', targetId: 'news-1' },
    });
  });

  test('a denied permission links to the settings', async () => {
    const permissions = createFakePermissions({ notifications: 'denied' });
    await renderScreen(NotificationsScreen, { routes: ROUTES, permissions });

    await pressButton('افتح الإعدادات');

    expect(permissions.settingsOpenCount).toBe(1);
  });
});

describe('the settings', () => {
  async function muteNews(reply: object) {
    const { server } = await renderScreen(NotificationSettingsScreen, {
      routes: { ...ROUTES, 'PUT /me/notification-settings': reply },
    });
    await fireEvent(await screen.findByRole('switch', { name: 'الأخبار' }), 'valueChange', false);
    return server;
  }

  test('switching a category off mutes it', async () => {
    const server = await muteNews({ mutedCategories: ['news'] });

    await waitFor(() =>
      expect(server.getRequests('PUT /me/notification-settings')[0]?.body).toEqual({
        mutedCategories: ['news'],
      }),
    );
  });

  test('a failed save switches the category back on', async () => {
    await muteNews(failNetwork);

    await screen.findByText(/ما قدرنا نتصل/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'الأخبار' })).toBeChecked());
  });
});

describe('the listener', () => {
  async function startListener(options: RenderOptions & { push: ReturnType<typeof createFakePush> }) {
    const { server } = await renderScreen(<NotificationListener />, { routes: ROUTES, ...options });
    await waitFor(() => expect(options.push.isRegistered).toBe(true));
    return server;
  }

  test('sends the device token to the server', async () => {
    const registration = { platform: 'ios', token: 'apns-token' } as const;

    const server = await startListener({ push: createFakePush({ registration }) });

    await waitFor(() => expect(server.getRequests('PUT /me/push-token')[0]?.body).toEqual(registration));
  });

  test('shows only unmuted notifications on a phone without remote push', async () => {
    const push = createFakePush();
    const condolence = { ...NOTIFICATION, id: 'notification-2', category: 'condolences' };
    const server = await startListener({
      push,
      routes: {
        ...ROUTES,
        'GET /notifications': createPage([condolence, NOTIFICATION]),
        'GET /me/notification-settings': { mutedCategories: ['news'] },
      },
    });

    await act(() => server.realtime.publish('feed', 'notification.created', { id: NOTIFICATION.id }));
    await act(() => server.realtime.publish('feed', 'notification.created', { id: condolence.id }));

    await waitFor(() =>
      expect(push.shownNotifications).toMatchObject([{ id: condolence.id, channelName: 'الوفيات' }]),
    );
  });

  test('marks a notification as read when its target opens', async () => {
    const server = await startListener({ push: createFakePush() });

    await act(() => openTarget({ targetType: 'news', targetId: 'news-1', notificationId: 'notification-1' }));

    await waitFor(() =>
      expect(server.getRequests('POST /notifications/notification-1/read')).toHaveLength(1),
    );
  });
});
