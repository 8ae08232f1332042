import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling, type BillingOutcome } from '../../../dev/fakes/fakeBilling';
import { createMember } from '../../../dev/testing/accounts';
import { createPage, createProblem, failNetwork, type Routes } from '../../../dev/testing/fakeServer';
import { BASIC_GIFT, createWallet, WALLET_ROUTES } from '../../../dev/testing/gifts';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { WalletScreen } from './WalletScreen';

const PURCHASE = {
  id: 'purchase',
  productId: 'coins_550',
  coins: 550,
  isPlus: false,
  plusExpiresAt: null,
  wallet: createWallet({ coins: 650 }),
};

async function buyPack(outcome: BillingOutcome, routes: Routes = {}) {
  const billing = createFakeBilling();
  const finishTransaction = jest.spyOn(billing, 'finishTransaction');
  const { server } = await renderScreen(WalletScreen, {
    billing,
    routes: { ...WALLET_ROUTES, 'POST /billing/purchases': PURCHASE, ...routes },
  });
  const pack = await screen.findByRole('button', { name: '550 عملة · 24.99 ر.س' });
  billing.outcome = outcome;
  await fireEvent.press(pack);
  return { server, finishTransaction };
}

test('finishes a purchase after the server has credited it', async () => {
  const { finishTransaction } = await buyPack('purchased');

  expect(await screen.findByText(/رصيدك الحين 650 عملة/)).toBeOnTheScreen();
  expect(finishTransaction).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancelled', 'ألغيت العملية'],
  ['pending', 'العملية بانتظار الموافقة'],
  ['refused', 'رفض المتجر الدفع'],
  ['unavailable', 'المتجر غير متاح'],
] as const)('explains a purchase that is %s and posts nothing', async (outcome, title) => {
  const { server } = await buyPack(outcome);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(server.getRequests('POST /billing/purchases')).toEqual([]);
});

test('keeps a paid purchase unfinished until a retry reaches the server', async () => {
  const { server, finishTransaction } = await buyPack('purchased', {
    'POST /billing/purchases': failNetwork,
  });
  await screen.findByRole('heading', { name: 'دفعتك محفوظة' });
  expect(finishTransaction).not.toHaveBeenCalled();
  server.setRoutes({ 'POST /billing/purchases': PURCHASE });

  await fireEvent.press(screen.getByRole('button', { name: 'أعد المحاولة' }));

  await waitFor(() => expect(finishTransaction).toHaveBeenCalledTimes(1));
});

test('keeps a purchase unfinished when the server rejects its receipt', async () => {
  const { finishTransaction } = await buyPack('purchased', {
    'POST /billing/purchases': createProblem(422, 'invalid_receipt'),
  });

  expect(await screen.findByText(/ما قدرنا نتحقق من إيصال المتجر/)).toBeOnTheScreen();
  expect(finishTransaction).not.toHaveBeenCalled();
});

test('shows the balance without packs when the store is unavailable', async () => {
  await renderScreen(WalletScreen, {
    billing: createFakeBilling({ outcome: 'unavailable' }),
    routes: WALLET_ROUTES,
  });

  expect(await screen.findByText('المتجر غير متاح')).toBeOnTheScreen();
  expect(screen.getByTestId('coin-balance')).toHaveAccessibleName('100 عملة');
});

test('explains a debt', async () => {
  await renderScreen(WalletScreen, {
    routes: { ...WALLET_ROUTES, 'GET /wallet': createWallet({ coins: 0, debt: 30 }) },
  });

  expect(await screen.findByRole('alert')).toHaveTextContent(/مستحق على المحفظة: 30 عملة/);
});

test('lists a received gift with its sender and its diamonds', async () => {
  const giftSend = {
    gift: BASIC_GIFT,
    quantity: 1,
    coins: 30,
    contextType: 'room',
    otherMember: createMember(),
  };
  const transaction = {
    id: '1',
    kind: 'gift_in',
    amount: 15,
    debtChange: 0,
    createdAt: '2027-01-11T18:00:00Z',
    giftSend,
  };

  await renderScreen(WalletScreen, {
    routes: { ...WALLET_ROUTES, 'GET /wallet/transactions': createPage([transaction]) },
  });

  expect(await screen.findByText('وصلتك «تمر» من')).toBeOnTheScreen();
  expect(screen.getByText('ماجد بن فهد')).toBeOnTheScreen();
  expect(screen.getByLabelText('+15 ألماسة')).toBeOnTheScreen();
});
