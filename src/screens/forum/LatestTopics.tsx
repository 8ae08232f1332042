import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { Icon } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/IconDisc';
import { MenuGroup } from '../../components/ui/Menu';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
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
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Topic', { topicId: topic.id })} style={styles.row}>
      <IconDisc {...KIND_STYLES[topic.kind]} size={40} />
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="bold" numberOfLines={2}>
          {topic.title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {joinDetails([t(`kinds.${topic.kind}`), formatParticipation(topic)])}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
}));
