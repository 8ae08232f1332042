import '@shopify/flash-list/jestSetup';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/actions';
import { createPage, createProblem } from '../../../dev/testing/fakeServer';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { createTreeRoutes, TREE_LINE } from '../../../dev/testing/tree';
import { TreeScreen } from './TreeScreen';

const [ROOT, BRANCH] = TREE_LINE;

test("opens on the member's own line", async () => {
  await renderScreen(TreeScreen, { routes: createTreeRoutes(), user: { branchNodeId: 'family' } });

  expect(await screen.findByRole('button', { name: /عائلة الناصر.*أنت هنا/ })).toBeOnTheScreen();
});

test('loads a level only when its parent is expanded', async () => {
  const { server } = await renderScreen(TreeScreen, { routes: createTreeRoutes() });

  await pressButton('افتح آل راشد');

  await screen.findByText('آل حمدان');
  const parentIds = server.getRequests('GET /tree/nodes').map(({ query }) => query.parentId);
  expect(new Set(parentIds)).toEqual(new Set([undefined, 'root', 'branch']));
});

test('loads every page of a level', async () => {
  const lastBranch = { ...BRANCH, id: 'last', name: 'آل غانم' };
  await renderScreen(TreeScreen, {
    routes: {
      'GET /tree/nodes': ({ query }) => {
        if (!query.parentId) {
          return createPage([ROOT]);
        }
        return query.cursor ? createPage([lastBranch]) : createPage([BRANCH], 'next');
      },
    },
  });

  expect(await screen.findByText('آل غانم')).toBeOnTheScreen();
});

test('offers a retry when a level fails to load', async () => {
  const { server } = await renderScreen(TreeScreen, {
    routes: {
      'GET /tree/nodes': ({ query }) =>
        query.parentId ? createProblem(429, 'rate_limited') : createPage([ROOT]),
    },
  });
  await screen.findByText('تعذّر التحميل');
  server.setRoutes(createTreeRoutes());

  await pressButton('أعد المحاولة');

  expect(await screen.findByText('آل راشد')).toBeOnTheScreen();
});

test('explains a link to a deleted node', async () => {
  await renderScreen(TreeScreen, { routes: createTreeRoutes(), params: { nodeId: 'deleted' } });

  expect(await screen.findByText('المحتوى غير متاح')).toBeOnTheScreen();
});

test('withdraws a pending link request after a confirmation', async () => {
  const route = 'DELETE /tree/requests/request-1';
  const { server } = await renderScreen(TreeScreen, {
    routes: { ...createTreeRoutes({ pendingLinkRequestId: 'request-1' }), [route]: null },
    params: { nodeId: 'family' },
  });

  await pressButton('اسحب الطلب');
  await pressButton('نعم، اسحبه');

  await waitFor(() => expect(server.getRequests(route)).toHaveLength(1));
});

test('offers a member proposals and no deletion', async () => {
  await renderScreen(TreeScreen, { routes: createTreeRoutes(), params: { nodeId: 'subclan' } });

  await pressButton('خيارات أخرى');

  expect(await screen.findByText('اقترح عائلة')).toBeOnTheScreen();
  expect(screen.queryByText('حذف')).toBeNull();
});
