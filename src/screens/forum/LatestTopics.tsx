import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconDisc } from '../../components/ui/IconDisc';
import { MenuGroup, MenuLink } from '../../components/ui/Menu';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../utils/text';
import { HomeSection } from '../home/HomeSection';
import { formatParticipation, KIND_STYLES, type Topic } from './topic';

/** Home's section. */
export function LatestTopics({ topics }: { topics: readonly Topic[] }): ReactElement {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  return (
    <HomeSection title={t('homeTitle')} onSeeAll={() => navigation.navigate('Forum')}>
      {topics.length === 0 ? (
        <EmptyState
          isInline
          icon="forum-outline"
          tint="plum"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <MenuGroup>
          {topics.map((topic) => (
            <TopicRow key={topic.id} topic={topic} />
          ))}
        </MenuGroup>
      )}
    </HomeSection>
  );
}

function TopicRow({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  return (
    <MenuLink
      leading={<IconDisc {...KIND_STYLES[topic.kind]} size={40} />}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
    >
      <Text variant="bodySmall" weight="bold" numberOfLines={2}>
        {topic.title}
      </Text>
      <Text variant="caption" color="textTertiary">
        {joinDetails([t(`kinds.${topic.kind}`), formatParticipation(topic)])}
      </Text>
    </MenuLink>
  );
}
