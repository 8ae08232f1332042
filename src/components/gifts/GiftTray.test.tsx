import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { Button } from 'react-native';

import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { createMember, createUser } from '../../../dev/testing/accounts';
import { createProblem, type RecordedRequest } from '../../../dev/testing/fakeServer';
import { createGiftSend, GIFT_CONTEXT_ID, WALLET_ROUTES } from '../../../dev/testing/gifts';
import { renderScreen, type RenderedScreen, type RenderOptions } from '../../../dev/testing/renderScreen';
import { GiftTray } from './GiftTray';
import type { GiftRequest } from './pendingGifts';

const OWNER = createMember();
const SPEAKER = createMember({ id: '00000000-0000-4000-8000-000000000009', displayName: 'بدر بن فهد' });
const SELF = createMember({ id: createUser().id, displayName: 'فيصل بن ناصر' });

function Room(): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const [receivers, setReceivers] = useState([SELF, OWNER, SPEAKER]);
  return (
    <>
      <Button title="remove owner" onPress={() => setReceivers([SELF, SPEAKER])} />
      <GiftTray
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        contextType="room"
        contextId={GIFT_CONTEXT_ID}
        receivers={receivers}
      />
    </>
  );
}

function getSendButton(): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name: /^أرسل .* · / });
}

async function openTray({ routes, ...options }: RenderOptions = {}): Promise<RenderedScreen> {
  const rendered = await renderScreen(<Room />, {
    ...options,
    routes: { ...WALLET_ROUTES, 'POST /gift-sends': () => createGiftSend(), ...routes },
  });
  await waitFor(() => expect(getSendButton()).toBeEnabled());
  return rendered;
}

function getSentRequests({ server }: RenderedScreen): GiftRequest[] {
  return server.getRequests('POST /gift-sends').map(({ body }) => body as GiftRequest);
}

test('sends the chosen gift, quantity and receiver with the total that it shows', async () => {
  const tray = await openTray();

  await fireEvent.press(screen.getByRole('radio', { name: SPEAKER.displayName }));
  await fireEvent.press(screen.getByRole('tab', { name: 'مميزة' }));
  await fireEvent.press(screen.getByRole('button', { name: 'زِد العدد' }));
  await fireEvent.press(getSendButton());

  await waitFor(() =>
    expect(getSentRequests(tray)).toMatchObject([
      { giftId: 'dallah', receiverId: SPEAKER.id, quantity: 2, expectedCoins: 300 },
    ]),
  );
});

test('stores the request id before sending', async () => {
  const storage = createFakeStorage();
  const isStored = jest.fn();
  const answerGift = async ({ body }: RecordedRequest): Promise<object> => {
    isStored((await storage.getAllKeys()).some((key) => key.endsWith((body as GiftRequest).requestId)));
    return createGiftSend();
  };
  await openTray({ storage, routes: { 'POST /gift-sends': answerGift } });

  await fireEvent.press(getSendButton());

  await waitFor(() => expect(isStored).toHaveBeenCalledWith(true));
});

test('repeats a gift under a new request id', async () => {
  const tray = await openTray();
  await fireEvent.press(getSendButton());

  await fireEvent.press(await screen.findByRole('button', { name: 'أرسل تمر مرة ثانية' }));

  expect(await screen.findByText(/×2/)).toBeOnTheScreen();
  expect(new Set(getSentRequests(tray).map(({ requestId }) => requestId)).size).toBe(2);
});

test('offers a top-up when the coins are not enough', async () => {
  const { navigationActions } = await openTray({
    routes: { 'POST /gift-sends': createProblem(409, 'insufficient_coins') },
  });
  await fireEvent.press(getSendButton());
  expect(await screen.findByRole('alert')).toHaveTextContent('رصيدك ما يكفي');

  await fireEvent.press(screen.getByRole('button', { name: 'اشحن رصيدك' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Wallet' } }]);
});

test('withdraws a refusal when another gift is chosen', async () => {
  await openTray({ routes: { 'POST /gift-sends': createProblem(409, 'insufficient_coins') } });
  await fireEvent.press(getSendButton());
  await screen.findByRole('alert');

  await fireEvent.press(screen.getByRole('tab', { name: 'مميزة' }));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('locks VIP gifts without Plus', async () => {
  const { navigationActions } = await openTray();

  await fireEvent.press(screen.getByRole('tab', { name: 'VIP' }));
  expect(screen.getByRole('radio', { name: /صقر حر.*مقفلة/ })).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'افتحها مع عِزوة بلس' }));

  expect(navigationActions).toMatchObject([{ payload: { name: 'Plus' } }]);
});

test('does not offer the current member as a receiver', async () => {
  await openTray();

  expect(screen.queryByRole('radio', { name: SELF.displayName })).toBeNull();
});

test('selects nobody when the selected receiver leaves', async () => {
  await openTray();

  await fireEvent.press(screen.getByText('remove owner', { includeHiddenElements: true }));

  expect(screen.getByRole('radio', { name: SPEAKER.displayName })).not.toBeChecked();
  expect(getSendButton()).toBeDisabled();
});

test('disables sending while offline', async () => {
  const network = createFakeNetwork();
  await openTray({ network });

  await act(async () => network.setOnline(false));

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent('إرسال الهدايا يرجع مع الاتصال');
});
