import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { PagedList } from '../../../components/ui/PagedList';
import { SkeletonRows } from '../../../components/ui/Skeleton';
import { Tag } from '../../../components/ui/Tag';
import { Text } from '../../../components/ui/Text';
import { invalidateQueries } from '../../../services/api/queryKeys';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { FooterButton } from '../card/FooterButton';
import { TopicCard } from '../card/TopicCard';
import { KIND_STYLES, type Reply, type Topic } from '../topic';
import { getThreadKeys } from './queries';
import { ReplyComposer } from './ReplyComposer';
import { ReplyExcerpt } from './ReplyExcerpt';
import { ReplyMenu } from './ReplyMenu';
import { ReplyRow } from './ReplyRow';
import { useQuoteDraft } from './useQuoteDraft';
import { useThreadPosition } from './useThreadPosition';

export function Thread({ topic, initialReplyId }: { topic: Topic; initialReplyId?: string }): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const position = useThreadPosition(topic.id, initialReplyId);
  const { replies } = position;
  const [quote, setQuote] = useQuoteDraft(topic.id);
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  // The reply outlives `isVisible`, because the menu's action runs after the menu has closed.
  const [menu, setMenu] = useState<{ reply: Reply; isVisible: boolean } | null>(null);
  const { acceptedReply } = topic;
  const isPoetry = topic.kind === 'poetry';

  const quoteReply = ({ id, author, body }: Reply): void => {
    setQuote({ id, author, body });
    inputRef.current?.focus();
  };
  const showSentReply = (reply: Reply): void => {
    setQuote(null);
    position.showNewReply(reply.id);
  };

  const header = (
    <View style={styles.header}>
      <TopicCard isExpanded topic={topic} />
      {acceptedReply && (
        <ReplyExcerpt
          isAccepted
          excerpt={acceptedReply}
          onPress={() => position.showReply(acceptedReply.id)}
        />
      )}
      <View style={styles.titleRow}>
        <Text role="heading" variant="subtitle">
          {t(isPoetry ? 'thread.verses' : 'thread.replies')}
        </Text>
        {topic.replyCount > 0 && <Tag label={formatNumber(topic.replyCount)} />}
        <View style={styles.jumps}>
          {replies.hasPreviousPage && (
            <FooterButton
              icon="chevron-double-up"
              text={t('thread.first')}
              onPress={position.showFirstPage}
            />
          )}
          {replies.hasNextPage && (
            <FooterButton
              icon="chevron-double-down"
              text={t('thread.last')}
              onPress={position.showLastPage}
            />
          )}
        </View>
      </View>
      {replies.hasPreviousPage && (
        <Button
          variant="soft"
          size="small"
          label={t('thread.earlier')}
          isLoading={replies.isFetchingPreviousPage}
          onPress={replies.fetchPreviousPage}
        />
      )}
    </View>
  );

  return (
    <>
      <PagedList
        isInline
        {...position.listProps}
        query={replies}
        header={header}
        skeleton={<SkeletonRows rowCount={2} />}
        getKey={(reply) => reply.id}
        renderItem={(reply) => (
          <ReplyRow
            topic={topic}
            reply={reply}
            isFocused={reply.id === position.focusedId}
            onQuote={() => quoteReply(reply)}
            onShowReply={position.showReply}
            onOpenMenu={() => setMenu({ reply, isVisible: true })}
          />
        )}
        empty={{
          icon: 'message-text-outline',
          tint: KIND_STYLES[topic.kind].tint,
          title: t(isPoetry ? 'thread.noVerses' : 'thread.noReplies'),
          message: topic.isLocked ? undefined : t('thread.beFirst'),
        }}
        onRefresh={() => invalidateQueries(queryClient, getThreadKeys(topic.id))}
      />
      <ReplyComposer
        topic={topic}
        quote={quote}
        inputRef={inputRef}
        onRemoveQuote={() => setQuote(null)}
        onSent={showSentReply}
      />
      {menu && (
        <ReplyMenu
          key={menu.reply.id}
          topic={topic}
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.listGap },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  jumps: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.lg },
}));
