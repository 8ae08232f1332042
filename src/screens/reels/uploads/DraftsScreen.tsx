import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StackHeader } from '../../../components/ui/StackHeader';
import { DraftCard } from './DraftCard';
import { useDraftStore } from './draftStore';

export function DraftsScreen(): ReactElement {
  const { t } = useTranslation('reels');
  const drafts = useDraftStore((state) => state.drafts);
  return (
    <Screen header={<StackHeader title={t('drafts.title')} subtitle={t('drafts.subtitle')} />}>
      <ScrollContent>
        {drafts.length === 0 && (
          <EmptyState
            icon="file-video-outline"
            title={t('drafts.emptyTitle')}
            message={t('drafts.emptyMessage')}
          />
        )}
        {[...drafts].reverse().map((draft) => (
          <DraftCard key={draft.id} draft={draft} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
