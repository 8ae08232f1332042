import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { HomeSection } from './HomeSection';

export function ReelsSection(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <HomeSection title={t('reels.title')}>
      <EmptyState
        isInline
        icon="play-box-multiple-outline"
        tint="clay"
        title={t('reels.emptyTitle')}
        message={t('reels.emptyMessage')}
      />
    </HomeSection>
  );
}
