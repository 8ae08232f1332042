import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { HomeSection } from './HomeSection';

export function TopicsSection(): ReactElement {
  const { t } = useTranslation('home');
  return (
    <HomeSection title={t('topics.title')}>
      <EmptyState
        isInline
        icon="forum-outline"
        tint="plum"
        title={t('topics.emptyTitle')}
        message={t('topics.emptyMessage')}
      />
    </HomeSection>
  );
}
