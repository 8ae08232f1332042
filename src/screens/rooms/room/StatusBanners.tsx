import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/ui/Banner';
import { useMediaState } from '../../../services/media/useMediaSession';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useRoomStore } from '../../../store/room';
import { spacing } from '../../../theme/tokens';
import { useIsJoined, useOwnRole, useOwnSeat, useSecondsUntil } from '../session/hooks';

export function StatusBanners(): ReactElement {
  const { t } = useTranslation('rooms');
  const isJoined = useIsJoined();
  const isOwner = useOwnRole() === 'owner';
  const closesAt = useRoomStore((state) => state.details?.closesAt);
  if (!isJoined) {
    return <Banner icon="wifi-off" title={t('status.reconnecting')} style={styles.banner} />;
  }
  return (
    <>
      <AudioBanner />
      {closesAt !== undefined && !isOwner && <OwnerAbsenceBanner closesAt={closesAt} />}
    </>
  );
}

function AudioBanner(): ReactElement | null {
  const { t } = useTranslation(['rooms', 'common']);
  const { permissions } = useAdapters();
  const isSeated = useOwnSeat() !== undefined;
  const isMicrophoneDenied = useRoomStore((state) => state.isMicrophoneDenied);
  const client = useRoomStore((state) => state.mediaClient);
  const status = useMediaState(client, (state) => state.status);
  const hasPublishError = useMediaState(client, (state) => state.hasPublishError);

  if (isSeated && isMicrophoneDenied) {
    return (
      <Banner
        icon="microphone-off"
        title={t('status.microphoneDeniedTitle')}
        message={t('status.microphoneDenied')}
        action={{ label: t('common:actions.openSettings'), onPress: permissions.openSettings }}
        style={styles.banner}
      />
    );
  }
  if (status === 'disconnected' || status === 'reconnecting') {
    return <Banner icon="volume-off" title={t('status.audioUnavailable')} style={styles.banner} />;
  }
  if (status === 'replaced') {
    return <Banner icon="cellphone-sound" title={t('status.audioReplaced')} style={styles.banner} />;
  }
  if (isSeated && hasPublishError) {
    return (
      <Banner icon="microphone-off" tone="error" title={t('status.microphoneFailed')} style={styles.banner} />
    );
  }
  return null;
}

function OwnerAbsenceBanner({ closesAt }: { closesAt: string }): ReactElement {
  const { t } = useTranslation('rooms');
  // Whole minutes keep a screen reader from announcing the banner every second.
  const count = Math.max(1, Math.round(useSecondsUntil(closesAt) / 60));
  return (
    <Banner
      icon="timer-sand"
      title={t('status.ownerAbsent', { duration: t('counts.minutes', { count }) })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.gutter } });
