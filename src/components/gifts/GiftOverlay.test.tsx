import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, type ReactElement } from 'react';

import { createGiftSend, PREMIUM_GIFT, VIP_GIFT } from '../../../dev/testing/gifts';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useGiftEffectsStore } from './effectsSetting';
import type { GiftSend } from './gift';
import { GiftOverlay } from './GiftOverlay';
import { useGiftQueue } from './useGiftQueue';

const HIDDEN = { includeHiddenElements: true };

function Stage({ sends }: { sends: GiftSend[] }): ReactElement {
  const queue = useGiftQueue();
  useEffect(() => sends.forEach(queue.enqueue), [queue, sends]);
  return <GiftOverlay queue={queue} />;
}

beforeEach(() => useGiftEffectsStore.setState({ areEffectsEnabled: true }));

test('plays the next gift when an animation finishes', async () => {
  await renderScreen(<Stage sends={[createGiftSend(PREMIUM_GIFT), createGiftSend(VIP_GIFT)]} />);
  expect(screen.getByTestId('gift-caption')).toHaveTextContent(/دلّة/);

  await fireEvent(screen.getByTestId('gift-animation', HIDDEN), 'animationFinish', {
    nativeEvent: { isCancelled: false },
  });

  await waitFor(() => expect(screen.getByTestId('gift-caption')).toHaveTextContent(/صقر حر/));
});

test('still shows a gift whose animation fails to load', async () => {
  await renderScreen(<Stage sends={[createGiftSend(PREMIUM_GIFT)]} />);

  await fireEvent(screen.getByTestId('gift-animation', HIDDEN), 'animationFailure', {
    nativeEvent: { error: '404' },
  });

  expect(screen.queryByTestId('gift-animation', HIDDEN)).toBeNull();
  expect(screen.getByTestId('gift-caption')).toHaveTextContent(/دلّة/);
});

test('shows only the caption when effects are off', async () => {
  useGiftEffectsStore.setState({ areEffectsEnabled: false });

  await renderScreen(<Stage sends={[createGiftSend(VIP_GIFT)]} />);

  expect(screen.getByTestId('gift-caption')).toHaveTextContent(/صقر حر/);
  expect(screen.queryByTestId('gift-animation', HIDDEN)).toBeNull();
});
