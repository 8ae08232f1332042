import { create } from 'zustand';

import { createGiftEntry } from '../../../components/gifts/createGiftEntry';
import type { GiftSend } from '../../../components/gifts/gift';
import { useRoomStore } from '../../../store/room';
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
  const { receiverId, coins } = send;
  useRoomStore.setState(({ giftCoinsByUser }) => ({
    giftCoinsByUser: { ...giftCoinsByUser, [receiverId]: (giftCoinsByUser[receiverId] ?? 0) + coins },
  }));
  useRoomGiftStore.setState({ latestSend: send });
  roomChat.addEntry(createGiftEntry(send));
}
