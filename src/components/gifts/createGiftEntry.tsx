import { formatNumber } from '../../utils/numbers';
import type { ChatEntry } from '../chat/chatStore';
import { Text } from '../ui/Text';
import { describeGiftSend, type GiftSend } from './gift';
import { GiftIcon } from './GiftIcon';

/** Returns the chat line that announces a gift. */
export function createGiftEntry(send: GiftSend, text: string = describeGiftSend(send)): ChatEntry {
  const trailing = (
    <>
      <GiftIcon gift={send.gift} size={28} />
      {send.quantity > 1 && (
        <Text variant="bodySmall" weight="bold" color="goldText">
          {`×${formatNumber(send.quantity)}`}
        </Text>
      )}
    </>
  );
  return { kind: 'highlight', id: send.id, author: send.sender, text, trailing };
}
