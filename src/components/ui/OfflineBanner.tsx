import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** `reading`: cached content shows. `writing`: a form is disabled. `refreshFailed`: online, but the server did not answer. */
  reason?: 'reading' | 'writing' | 'refreshFailed';
  onRetry?: () => void;
}

/** Lies between a screen's header and its content. */
export function OfflineBanner({ reason = 'reading', onRetry }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="cloud-off-outline"
      title={t(reason === 'refreshFailed' ? 'states.refreshFailed' : 'states.offlineTitle')}
      message={t(reason === 'writing' ? 'states.offlineWriting' : 'states.offlineCached')}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginTop: spacing.sm, marginBottom: spacing.xs },
});
