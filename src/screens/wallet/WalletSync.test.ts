import { waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakes/fakeBilling';
import { createFakeNetwork } from '../../../dev/fakes/fakeNetwork';
import { createUser } from '../../../dev/testing/accounts';
import { createProblem } from '../../../dev/testing/fakeServer';
import { renderAppHook } from '../../../dev/testing/renderScreen';
import { useCurrentUser } from '../../services/session/currentUser';
import { WalletSync } from './WalletSync';

test('finishes an unfinished purchase that the server delivered to another member', async () => {
  const billing = createFakeBilling();
  await billing.purchase('coins_100', createUser().id);
  const finishTransaction = jest.spyOn(billing, 'finishTransaction');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await renderAppHook(WalletSync, {
    billing,
    routes: { 'POST /billing/purchases': createProblem(409, 'purchase_owner_mismatch') },
  });

  await waitFor(() => expect(finishTransaction).toHaveBeenCalledTimes(1));
});

test('removes an expired badge while offline', async () => {
  const useSyncedUser = () => {
    WalletSync();
    return useCurrentUser();
  };

  const { result } = await renderAppHook(useSyncedUser, {
    network: createFakeNetwork({ isOnline: false }),
    user: { isPlus: true, plusExpiresAt: '2026-01-01T00:00:00Z' },
  });

  await waitFor(() => expect(result.current.isPlus).toBe(false));
});
