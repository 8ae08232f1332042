import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../dev/fakes/fakeBilling';
import { WALLET_ROUTES } from '../../../../dev/testing/gifts';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { PlusScreen } from './PlusScreen';

test('computes the yearly saving from the store’s prices', async () => {
  await renderScreen(PlusScreen, { routes: WALLET_ROUTES });

  expect(await screen.findByText('وفّر 37%')).toBeOnTheScreen();
});

test('buys the selected plan', async () => {
  const billing = createFakeBilling({ outcome: 'cancelled' });
  const purchase = jest.spyOn(billing, 'purchase');
  await renderScreen(PlusScreen, { billing, routes: WALLET_ROUTES });

  await fireEvent.press(await screen.findByRole('radio', { name: /شهري/ }));
  await fireEvent.press(screen.getByRole('button', { name: /19\.99/ }));

  await screen.findByRole('heading', { name: 'ألغيت العملية' });
  expect(purchase).toHaveBeenCalledWith('plus_monthly', expect.any(String));
});

test('says when there is nothing to restore', async () => {
  await renderScreen(PlusScreen, { routes: WALLET_ROUTES });

  await fireEvent.press(screen.getByRole('button', { name: 'استعادة المشتريات' }));

  expect(await screen.findByRole('heading', { name: 'ما لقينا اشتراك ساري' })).toBeOnTheScreen();
});

test('shows a subscriber the expiry instead of the plans', async () => {
  await renderScreen(PlusScreen, {
    routes: WALLET_ROUTES,
    user: { isPlus: true, plusExpiresAt: '2099-03-09T12:00:00Z' },
  });

  expect(screen.getByText(/مارس 2099/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('tells a former subscriber that Plus has ended', async () => {
  await renderScreen(PlusScreen, { routes: WALLET_ROUTES, user: { plusExpiresAt: '2026-03-09T12:00:00Z' } });

  expect(screen.getByRole('alert')).toHaveTextContent(/انتهى اشتراكك/);
});
