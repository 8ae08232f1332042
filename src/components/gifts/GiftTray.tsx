import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../services/api/types';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useIsConnected } from '../../services/realtime/RealtimeProvider';
import { useCurrentUser } from '../../services/session/currentUser';
import { spacing } from '../../theme/tokens';
import { showToast } from '../ui/overlays';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { Skeleton } from '../ui/Skeleton';
import type { GiftSend } from './gift';
import type { GiftOrder } from './pendingGifts';
import { useGiftCatalogue, useWallet } from './queries';
import { EffectsButton } from './tray/EffectsButton';
import { GiftPicker } from './tray/GiftPicker';
import { ReceiverPicker } from './tray/ReceiverPicker';
import { RepeatButton } from './tray/RepeatButton';
import { SendBar } from './tray/SendBar';
import { TrayBalance } from './tray/TrayBalance';
import { TrayNotice } from './tray/TrayNotice';
import { useGiftSelection } from './tray/useGiftSelection';
import { getGiftErrorMessage, useSendGift } from './useSendGift';

export interface GiftTrayProps {
  isVisible: boolean;
  onClose: () => void;
  contextType: Schemas['GiftContextType'];
  contextId: string;
  /** Who may receive. The tray leaves out the current member. */
  receivers: readonly Schemas['Member'][];
  /** Selected each time it changes, such as the member whose seat was tapped. */
  initialReceiverId?: string;
  /** The context's joined channel, if it has one. */
  channel?: string;
  onSent?: (send: GiftSend) => void;
}

interface Repetition {
  send: GiftSend;
  order: GiftOrder;
  totalQuantity: number;
}

/**
 * The gift sheet of rooms, streams and reels. After a gift it closes, so that the animation shows, and leaves
 * a repeat button. Mount it in a view that fills the screen.
 */
export function GiftTray({
  isVisible,
  onClose,
  contextType,
  contextId,
  receivers,
  initialReceiverId,
  channel,
  onSent,
}: GiftTrayProps): ReactElement {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const user = useCurrentUser();
  const isConnected = useIsConnected();
  const catalogue = useGiftCatalogue({ isEnabled: isVisible });
  const wallet = useWallet({ isEnabled: isVisible });
  const candidates = receivers.filter(({ id }) => id !== user.id);
  const [refusal, setRefusal] = useState<Error | null>(null);
  const selection = useGiftSelection(catalogue.data?.items ?? [], candidates, initialReceiverId, () =>
    setRefusal(null),
  );
  const [repetition, setRepetition] = useState<Repetition | null>(null);

  const closeTray = (): void => {
    setRefusal(null);
    onClose();
  };
  const openScreen = (name: 'Wallet' | 'Plus'): void => {
    closeTray();
    navigation.navigate(name);
  };

  const sendGift = useSendGift({
    channel,
    onSuccess: (send, order) => {
      haptics.playEffect('success');
      setRepetition((previous) => ({
        send,
        order,
        totalQuantity: send.quantity + (previous?.order === order ? previous.totalQuantity : 0),
      }));
      onSent?.(send);
      closeTray();
    },
    onError: (error) => {
      haptics.playEffect('error');
      setRepetition(null);
      if (isVisible) {
        setRefusal(error);
      } else {
        showToast(getGiftErrorMessage(error), 'error');
      }
    },
  });

  const { gift, receiver, quantity } = selection;
  const sendSelection = (): void => {
    if (gift && receiver) {
      setRefusal(null);
      sendGift.mutate({
        giftId: gift.id,
        receiverId: receiver.id,
        contextType,
        contextId,
        quantity,
        expectedCoins: gift.priceCoins * quantity,
      });
    }
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={closeTray}
        title={t('title')}
        trailing={<TrayBalance coins={wallet.data?.coins} onTopUp={() => openScreen('Wallet')} />}
        footer={
          <>
            <TrayNotice isConnected={isConnected} refusal={refusal} onOpenScreen={openScreen} />
            {gift && (
              <SendBar
                gift={gift}
                quantity={quantity}
                isLocked={gift.tier === 'vip' && !user.isPlus}
                isDisabled={!isConnected || !receiver}
                isSending={sendGift.isPending}
                onQuantityChange={selection.setQuantity}
                onSend={sendSelection}
                onSubscribe={() => openScreen('Plus')}
              />
            )}
          </>
        }
      >
        <View style={styles.receiverRow}>
          <View style={styles.fill}>
            <ReceiverPicker
              receivers={candidates}
              selectedId={receiver?.id}
              onSelect={selection.selectReceiver}
            />
          </View>
          <EffectsButton />
        </View>
        <QueryView
          query={catalogue}
          isInline
          skeleton={<Skeleton height={190} />}
          isEmpty={({ items }) => items.length === 0}
          empty={{ icon: 'gift-off-outline', title: t('emptyCatalogue') }}
        >
          {({ items }) => (
            <GiftPicker
              gifts={items}
              selection={selection}
              isPlus={user.isPlus}
              onSubscribe={() => openScreen('Plus')}
            />
          )}
        </QueryView>
      </Sheet>
      {repetition && repetition.order.contextId === contextId && !isVisible && isConnected && (
        <RepeatButton
          gift={repetition.send.gift}
          totalQuantity={repetition.totalQuantity}
          onPress={() => sendGift.mutate(repetition.order)}
          onExpire={() => setRepetition(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  receiverRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
