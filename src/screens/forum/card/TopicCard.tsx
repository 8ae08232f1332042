import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { useNow } from '../../../utils/useNow';
import { useSetTopicUpvote } from '../queries';
import { formatClosing, KIND_STYLES, type Topic } from '../topic';
import { AuthorLine } from './AuthorLine';
import { FooterButton } from './FooterButton';
import { PollOptions } from './PollOptions';
import { RiddlePanel } from './RiddlePanel';
import { UpvoteButton } from './UpvoteButton';
import { VersePanel } from './VersePanel';

interface TopicCardProps {
  topic: Topic;
  /** True at the top of the topic's own thread, where its text is whole and opens nothing. */
  isExpanded?: boolean;
}

export function TopicCard({ topic, isExpanded = false }: TopicCardProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const setUpvote = useSetTopicUpvote(topic.id);
  const closingText = formatClosing(topic, useNow());
  const { icon, tint } = KIND_STYLES[topic.kind];
  const openThread = isExpanded ? undefined : () => navigation.navigate('Topic', { topicId: topic.id });

  return (
    <Card style={styles.card}>
      <AuthorLine
        content={topic}
        trailing={<Tag icon={icon} tone={tint} label={t(`kinds.${topic.kind}`)} />}
      />
      {(topic.isPinned || topic.isLocked) && (
        <View style={styles.flags}>
          {topic.isPinned && <IconLabel icon="pin" color="action" weight="bold" label={t('pinned')} />}
          {topic.isLocked && <IconLabel icon="lock-outline" label={t('locked')} />}
        </View>
      )}
      {topic.riddle ? (
        <RiddlePanel topic={topic} riddle={topic.riddle} onOpen={openThread} />
      ) : openThread ? (
        <Touchable onPress={openThread} hitSlop={8} style={styles.texts}>
          <TopicText topic={topic} numberOfLines={2} />
        </Touchable>
      ) : (
        <View style={styles.texts}>
          <TopicText topic={topic} />
        </View>
      )}
      {topic.poll && <PollOptions topic={topic} poll={topic.poll} />}
      <View style={styles.footer}>
        <UpvoteButton
          authorId={topic.authorId}
          count={topic.score}
          isUpvoted={topic.isUpvoted}
          mutation={setUpvote}
        />
        {openThread && (
          <FooterButton
            icon="message-outline"
            text={formatNumber(topic.replyCount)}
            label={t('counts.replies', { count: topic.replyCount })}
            onPress={openThread}
          />
        )}
        <View style={styles.status}>
          {topic.acceptedReply && (
            <IconLabel icon="check-circle" color="success" label={t('question.answered')} />
          )}
          {closingText !== '' && (
            <Text variant="caption" color="textTertiary" align="end">
              {closingText}
            </Text>
          )}
        </View>
      </View>
    </Card>
  );
}

function TopicText({ topic, numberOfLines }: { topic: Topic; numberOfLines?: number }): ReactElement {
  const isWhole = numberOfLines === undefined;
  return (
    <>
      <Text role="heading" variant={isWhole ? 'title' : 'subtitle'} numberOfLines={numberOfLines}>
        {topic.title}
      </Text>
      {topic.nextLetter !== undefined ? (
        <VersePanel verse={topic.body} nextLetter={topic.nextLetter} />
      ) : (
        topic.body !== '' && (
          <Text
            selectable={isWhole}
            variant={isWhole ? 'body' : 'bodySmall'}
            color="textSecondary"
            numberOfLines={numberOfLines}
          >
            {topic.body}
          </Text>
        )
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  flags: { flexDirection: 'row', gap: spacing.md },
  texts: { gap: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: -spacing.xs },
  status: { flex: 1, alignItems: 'flex-end' },
}));
