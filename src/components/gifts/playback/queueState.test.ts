import { BASIC_GIFT, createGiftSend, PREMIUM_GIFT, VIP_GIFT } from '../../../../dev/testing/gifts';
import type { Gift, GiftSend } from '../gift';
import { addGift, EMPTY_QUEUE, finishPlayback, MAX_WAITING_COUNT, type QueueState } from './queueState';

const VIEWER_ID = 'viewer';

function buildQueue(sends: GiftSend[]): QueueState {
  return sends.reduce((state, send) => addGift(state, send, VIEWER_ID), EMPTY_QUEUE);
}

function createBurst(gift: Gift, count: number): GiftSend[] {
  return Array.from({ length: count }, (_, index) =>
    createGiftSend(gift, { senderId: `${gift.id}-${index}` }),
  );
}

function getSlotIndexes({ playbacks }: QueueState): (number | null)[] {
  return playbacks.map(({ slotIndex }) => slotIndex);
}

test('plays one large gift at a time', () => {
  expect(getSlotIndexes(buildQueue([createGiftSend(PREMIUM_GIFT), createGiftSend(VIP_GIFT)]))).toEqual([
    0,
    null,
  ]);
});

test('flies three basic gifts at once, beside a large one', () => {
  const queue = buildQueue([createGiftSend(VIP_GIFT), ...createBurst(BASIC_GIFT, 4)]);

  expect(getSlotIndexes(queue)).toEqual([0, 0, 1, 2, null]);
});

test('starts the next gift in the slot that was freed', () => {
  const sends = createBurst(BASIC_GIFT, 4);

  expect(getSlotIndexes(finishPlayback(buildQueue(sends), sends[1]?.id ?? ''))).toEqual([0, 2, 1]);
});

test('plays a gift once when it arrives as both answer and event', () => {
  const send = createGiftSend();

  expect(buildQueue([send, send]).playbacks).toMatchObject([{ quantity: 1 }]);
});

test('merges repeats of a basic gift into one counter', () => {
  expect(buildQueue([createGiftSend(), createGiftSend()]).playbacks).toMatchObject([
    { quantity: 2, coins: 60 },
  ]);
});

test('gives repeats of a large gift one more turn', () => {
  const queue = buildQueue([1, 2, 3].map(() => createGiftSend(PREMIUM_GIFT)));

  expect(queue.playbacks).toMatchObject([{ quantity: 1 }, { quantity: 2 }]);
});

test('bounds a burst by dropping the cheapest gifts', () => {
  const queue = buildQueue([...createBurst(PREMIUM_GIFT, 50), createGiftSend(VIP_GIFT)]);

  expect(queue.playbacks).toHaveLength(MAX_WAITING_COUNT + 1);
  expect(queue.playbacks.at(-1)?.giftId).toBe(VIP_GIFT.id);
});

test('never drops a gift that the viewer sent', () => {
  const queue = buildQueue([
    ...createBurst(VIP_GIFT, 50),
    createGiftSend(PREMIUM_GIFT, { senderId: VIEWER_ID }),
  ]);

  expect(queue.playbacks.at(-1)?.senderId).toBe(VIEWER_ID);
});
