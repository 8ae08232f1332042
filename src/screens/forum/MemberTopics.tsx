import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/ui/PagedList';
import type { ProfileTabProps } from '../profile/sections';
import { TopicCard } from './card/TopicCard';
import { useMemberTopics } from './queries';

/** The profile's tab. */
export function MemberTopics({ userId, header, onRefresh }: ProfileTabProps): ReactElement {
  const { t } = useTranslation('forum');
  return (
    <PagedList
      isInline
      query={useMemberTopics(userId)}
      header={header}
      onRefresh={onRefresh}
      getKey={(topic) => topic.id}
      renderItem={(topic) => <TopicCard topic={topic} />}
      empty={{ icon: 'forum-outline', tint: 'plum', title: t('empty.memberTitle') }}
    />
  );
}
