import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ChatBar } from '../../../components/chat/ChatBar';
import { showErrorToast } from '../../../components/form/showErrors';
import { GiftButton } from '../../../components/gifts/GiftButton';
import { useModerationActions } from '../../../components/moderation/useModerationActions';
import { IconButton } from '../../../components/ui/IconButton';
import { OverflowMenu } from '../../../components/ui/OverflowMenu';
import { useRealtime } from '../../../services/realtime/RealtimeProvider';
import { useIsAdmin } from '../../../services/session/currentUser';
import { FlipCameraButton } from '../CaptureControls';
import type { LiveStream } from '../queries';
import type { LiveSession } from './useLiveSession';
import { useConfirmedEnd, useShareStream } from './useStreamActions';
import type { StreamMedia } from './useStreamMedia';

interface BarProps {
  session: LiveSession;
  stream: LiveStream;
}

export function ViewerBar({
  session,
  stream,
  onPressGift,
}: BarProps & { onPressGift: () => void }): ReactElement {
  const { t } = useTranslation('live');
  const isAdmin = useIsAdmin();
  const isChatMuted = useStore(session.store, (state) => state.status.isChatMuted);
  const shareStream = useShareStream(stream);
  const confirmEnd = useConfirmedEnd(session);
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'live', targetId: stream.id },
    author: stream.host,
  });

  return (
    <>
      <ChatBar
        channel={session.channel}
        isDisabled={!session.isJoined || isChatMuted}
        placeholder={t(isChatMuted ? 'room.chatMuted' : 'room.chatPlaceholder')}
      >
        <IconButton icon="share-outline" variant="raised" label={t('room.share')} onPress={shareStream} />
        <OverflowMenu
          variant="raised"
          actions={[
            reportAction,
            blockAction,
            isAdmin && {
              icon: 'video-off-outline',
              label: t('host.end'),
              isDestructive: true,
              onPress: confirmEnd,
            },
          ]}
        />
        <GiftButton onPress={onPressGift} />
      </ChatBar>
      {reportSheet}
    </>
  );
}

export function HostBar({ session, stream, media }: BarProps & { media: StreamMedia }): ReactElement {
  const { t } = useTranslation('live');
  const realtime = useRealtime();
  const isChatMuted = useStore(session.store, (state) => state.status.isChatMuted);
  const shareStream = useShareStream(stream);
  const confirmEnd = useConfirmedEnd(session);
  const toggleChat = (): void => {
    realtime
      .sendCommand(session.channel, 'live.muteChat', { isChatMuted: !isChatMuted })
      .catch(showErrorToast);
  };

  return (
    <ChatBar
      channel={session.channel}
      isDisabled={!session.isJoined}
      placeholder={t(isChatMuted ? 'room.chatMuted' : 'room.chatPlaceholder')}
      pinnedButton={
        <IconButton
          icon={media.isMicrophoneMuted ? 'microphone-off' : 'microphone'}
          variant={media.isMicrophoneMuted ? 'raised' : 'primary'}
          label={t(media.isMicrophoneMuted ? 'host.unmuteMicrophone' : 'host.muteMicrophone')}
          onPress={media.toggleMicrophone}
        />
      }
    >
      <FlipCameraButton client={media.client} variant="raised" />
      <OverflowMenu
        variant="raised"
        actions={[
          {
            icon: isChatMuted ? 'comment-outline' : 'comment-off-outline',
            label: t(isChatMuted ? 'host.unmuteChat' : 'host.muteChat'),
            isDisabled: !session.isJoined,
            onPress: toggleChat,
          },
          { icon: 'share-outline', label: t('room.share'), onPress: shareStream },
          { icon: 'video-off-outline', label: t('host.end'), isDestructive: true, onPress: confirmEnd },
        ]}
      />
    </ChatBar>
  );
}
