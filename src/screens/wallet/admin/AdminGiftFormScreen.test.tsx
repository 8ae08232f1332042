import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePermissions } from '../../../../dev/fakes/fakePermissions';
import { createPage } from '../../../../dev/testing/fakeServer';
import { BASIC_GIFT } from '../../../../dev/testing/gifts';
import { renderScreen, type RenderedScreen, type RenderOptions } from '../../../../dev/testing/renderScreen';
import { AdminGiftFormScreen } from './AdminGiftFormScreen';

function renderForm(options: RenderOptions): Promise<RenderedScreen> {
  const routes = { 'GET /admin/gifts': createPage([BASIC_GIFT]), 'PATCH /admin/gifts/{id}': BASIC_GIFT };
  return renderScreen(AdminGiftFormScreen, { user: { role: 'admin' }, routes, ...options });
}

async function savePrice(price: string): Promise<RenderedScreen> {
  const rendered = await renderForm({ params: { giftId: BASIC_GIFT.id } });
  await fireEvent.changeText(await screen.findByDisplayValue('30'), price);
  await fireEvent.press(screen.getByRole('button', { name: 'حفظ' }));
  return rendered;
}

test('accepts a price in Arabic-Indic digits', async () => {
  const { server } = await savePrice('٤٥');

  await waitFor(() =>
    expect(server.getRequests('PATCH /admin/gifts/dates')).toMatchObject([{ body: { priceCoins: 45 } }]),
  );
});

test.each(['0', '1.5', '1000001'])('refuses the price %s', async (price) => {
  await savePrice(price);

  expect(await screen.findByText(/اكتب عددًا صحيحًا/)).toBeOnTheScreen();
});

test('asks for both files of a new gift', async () => {
  await renderForm({});

  await fireEvent.press(screen.getByRole('button', { name: 'حفظ' }));

  expect(await screen.findAllByText('اختر ملفًا')).toHaveLength(2);
});

test('explains denied photo access', async () => {
  await renderForm({ permissions: createFakePermissions({ photos: 'denied' }) });

  await fireEvent.press(screen.getByRole('button', { name: 'اختر الصورة' }));

  expect(await screen.findByText('نحتاج إذن الصور')).toBeOnTheScreen();
});
