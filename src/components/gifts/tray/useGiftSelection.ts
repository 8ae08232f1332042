import { useState } from 'react';

import type { Schemas } from '../../../services/api/types';
import type { Gift, GiftTier } from '../gift';

type Member = Schemas['Member'];

export interface GiftSelection {
  tier: GiftTier;
  gift: Gift | undefined;
  receiver: Member | undefined;
  quantity: number;
  selectTier: (tier: GiftTier) => void;
  selectGift: (gift: Gift) => void;
  selectReceiver: (receiverId: string) => void;
  setQuantity: (quantity: number) => void;
}

interface GiftChoice {
  tier: GiftTier;
  giftId?: string;
  quantity: number;
}

export function useGiftSelection(
  gifts: readonly Gift[],
  receivers: readonly Member[],
  initialReceiverId: string | undefined,
  onChange: () => void,
): GiftSelection {
  const [choice, setChoice] = useState<GiftChoice>({
    tier: 'basic',
    quantity: 1,
  });
  const [receiverChoice, setReceiverChoice] = useState({ initialReceiverId, receiverId: initialReceiverId });

  // The default is recorded too: if that member leaves, nobody is selected, so no gift goes to the wrong member.
  const receiverId =
    (receiverChoice.initialReceiverId === initialReceiverId
      ? receiverChoice.receiverId
      : initialReceiverId) ?? receivers[0]?.id;
  if (receiverChoice.receiverId !== receiverId || receiverChoice.initialReceiverId !== initialReceiverId) {
    setReceiverChoice({ initialReceiverId, receiverId });
  }

  const changeChoice = (nextChoice: GiftChoice): void => {
    setChoice(nextChoice);
    onChange();
  };

  const tierGifts = gifts.filter(({ tier }) => tier === choice.tier);
  return {
    tier: choice.tier,
    gift: tierGifts.find(({ id }) => id === choice.giftId) ?? tierGifts[0],
    receiver: receivers.find(({ id }) => id === receiverId),
    quantity: choice.quantity,
    selectTier: (tier) => changeChoice({ tier, quantity: 1 }),
    selectGift: ({ tier, id }) => changeChoice({ tier, giftId: id, quantity: 1 }),
    selectReceiver: (id) => {
      setReceiverChoice({ initialReceiverId, receiverId: id });
      onChange();
    },
    setQuantity: (quantity) => changeChoice({ ...choice, quantity }),
  };
}
