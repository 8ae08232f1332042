import { screen, waitFor } from '@testing-library/react-native';
import { fillInput, pressButton } from '../../../../dev/testing/actions';
import { createProblem } from '../../../../dev/testing/fakeServer';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { createTreeRoutes } from '../../../../dev/testing/tree';
import { NodeFormScreen } from './NodeFormScreen';

const params = { nodeId: 'subclan', kind: 'addition' };

test("sends a member's addition as a proposal", async () => {
  const routes = { ...createTreeRoutes(), 'POST /tree/proposals': {} };
  const { server } = await renderScreen(NodeFormScreen, { routes, params });

  await fillInput('الاسم', 'المطلق');
  await pressButton('أرسل الاقتراح');

  await waitFor(() =>
    expect(server.getRequests('POST /tree/proposals')[0]?.body).toEqual({
      ...params,
      name: 'المطلق',
      note: '',
    }),
  );
});

test("applies an admin's addition at once", async () => {
  const routes = { ...createTreeRoutes(), 'POST /admin/tree/nodes': {} };
  const { server } = await renderScreen(NodeFormScreen, { routes, params, user: { role: 'admin' } });

  await fillInput('الاسم', 'المطلق');
  await pressButton('حفظ');

  await waitFor(() =>
    expect(server.getRequests('POST /admin/tree/nodes')[0]?.body).toEqual({
      parentId: 'subclan',
      name: 'المطلق',
    }),
  );
});

test('keeps a refused name and shows the reason', async () => {
  const refusal = createProblem(422, 'tree_duplicate_name', { field: 'name' });
  await renderScreen(NodeFormScreen, {
    routes: { ...createTreeRoutes(), 'POST /tree/proposals': refusal },
    params,
  });

  await fillInput('الاسم', 'الناصر');
  await pressButton('أرسل الاقتراح');

  expect(await screen.findByText('هذا الاسم موجود في نفس المكان من الشجرة.')).toBeOnTheScreen();
  expect(screen.getByLabelText('الاسم')).toHaveDisplayValue('الناصر');
});
