import { create } from 'zustand';

import { describeGiftSend, type GiftSend } from '../../../components/gifts/gift';
import { GiftIcon } from '../../../components/gifts/GiftIcon';
import { Text } from '../../../components/ui/Text';
import { useRoomStore } from '../../../store/room';
import { formatNumber } from '../../../utils/numbers';
import { roomChat } from './roomChat';

interface GiftState {
  isTrayVisible: boolean;
  receiverId?: string;
  /** The room's screen plays each new value. A gift to a minimised room plays nothing. */
  latestSend?: GiftSend;
}

export const useRoomGiftStore = create<GiftState>(() => ({ isTrayVisible: false }));

export function openGiftTray(receiverId?: string): void {
  useRoomGiftStore.setState({ isTrayVisible: true, receiverId });
}

export function closeGiftTray(): void {
  useRoomGiftStore.setState({ isTrayVisible: false });
}

export function applyGift(send: GiftSend): void {
  const { id, sender, receiverId, gift, quantity, coins } = send;
  useRoomStore.setState(({ giftCoinsByUser }) => ({
    giftCoinsByUser: { ...giftCoinsByUser, [receiverId]: (giftCoinsByUser[receiverId] ?? 0) + coins },
  }));
  useRoomGiftStore.setState({ latestSend: send });
  const trailing = (
    <>
      <GiftIcon gift={gift} size={28} />
      {quantity > 1 && (
        <Text variant="bodySmall" weight="bold" color="goldText">
          {`×${formatNumber(quantity)}`}
        </Text>
      )}
    </>
  );
  roomChat.addEntry({ kind: 'highlight', id, author: sender, text: describeGiftSend(send), trailing });
}
