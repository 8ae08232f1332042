import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareButton } from '../../../components/share/ShareButton';
import { getAvailableData, QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { SkeletonDetail } from '../../../components/ui/Skeleton';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useTopic } from '../queries';
import { getTopicPath } from '../topic';
import { Thread } from './Thread';
import { TopicMenu } from './TopicMenu';
import { useRefetchOnClosing } from './useRefetchOnClosing';

export function TopicScreen({ route }: ScreenProps<'Topic'>): ReactElement {
  const { t } = useTranslation('forum');
  const { topicId, replyId } = route.params;
  const query = useTopic(topicId);
  const topic = getAvailableData(query);
  useRefetchOnClosing(topic, query.refetch);
  return (
    <Screen
      header={
        <StackHeader
          title={topic ? t(`kinds.${topic.kind}`) : t('title')}
          trailing={
            topic && (
              <>
                <ShareButton path={getTopicPath(topic.id)} formatText={(link) => `${topic.title}\n${link}`} />
                <TopicMenu topic={topic} />
              </>
            )
          }
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(data) => <Thread key={getTopicPath(topicId, replyId)} topic={data} initialReplyId={replyId} />}
      </QueryView>
    </Screen>
  );
}
