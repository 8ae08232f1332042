import { useEffect, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { GiftOverlay } from '../../../components/gifts/GiftOverlay';
import { GiftTray } from '../../../components/gifts/GiftTray';
import { useGiftQueue } from '../../../components/gifts/useGiftQueue';
import { useRoomStore } from '../../../store/room';
import { getGiftReceivers } from '../roles';
import { closeGiftTray, useRoomGiftStore } from '../session/gifts';
import { getRoomChannel } from '../session/hooks';

export function RoomGifts({ roomId }: { roomId: string }): ReactElement {
  const queue = useGiftQueue();
  const isVisible = useRoomGiftStore((state) => state.isTrayVisible);
  const receiverId = useRoomGiftStore((state) => state.receiverId);
  const receivers = useRoomStore(useShallow(getGiftReceivers));

  useEffect(
    () =>
      useRoomGiftStore.subscribe(({ latestSend }, previous) => {
        if (latestSend && latestSend !== previous.latestSend) {
          queue.enqueue(latestSend);
        }
      }),
    [queue],
  );
  useEffect(() => closeGiftTray, []);

  return (
    <>
      <GiftOverlay queue={queue} />
      <GiftTray
        isVisible={isVisible}
        onClose={closeGiftTray}
        contextType="room"
        contextId={roomId}
        channel={getRoomChannel(roomId)}
        receivers={receivers}
        initialReceiverId={receiverId}
      />
    </>
  );
}
