import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { EmptyState, type EmptyStateProps } from './EmptyState';

interface PermissionGuidanceProps extends Pick<EmptyStateProps, 'icon' | 'title' | 'isInline'> {
  /** Says why the feature needs the permission. */
  message: string;
}

/** Explains a denied permission and links to the system's settings. */
export function PermissionGuidance(props: PermissionGuidanceProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  return (
    <EmptyState
      {...props}
      tint="clay"
      action={{
        label: t('actions.openSettings'),
        icon: 'cog-outline',
        onPress: () => permissions.openSettings(),
      }}
    />
  );
}
