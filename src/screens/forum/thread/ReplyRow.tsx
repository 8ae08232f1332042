import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Text } from '../../../components/ui/Text';
import { useCurrentUser } from '../../../services/session/currentUser';
import { createStyles } from '../../../theme/createStyles';
import { AuthorLine } from '../card/AuthorLine';
import { FooterButton } from '../card/FooterButton';
import { UpvoteButton } from '../card/UpvoteButton';
import { Verse } from '../card/VersePanel';
import { useSetAcceptedReply } from '../queries';
import type { Reply, Topic } from '../topic';
import { useSetReplyUpvote } from './queries';
import { ReplyExcerpt } from './ReplyExcerpt';

interface ReplyRowProps {
  topic: Topic;
  reply: Reply;
  isFocused: boolean;
  onQuote: () => void;
  onShowReply: (replyId: string) => void;
  onOpenMenu: () => void;
}

export function ReplyRow({
  topic,
  reply,
  isFocused,
  onQuote,
  onShowReply,
  onOpenMenu,
}: ReplyRowProps): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  const setUpvote = useSetReplyUpvote(reply);
  const { quote } = reply;
  const isVerse = topic.kind === 'poetry';
  return (
    <View role="article" style={[styles.reply, isFocused && styles.focused]}>
      <AuthorLine
        content={reply}
        trailing={
          <IconButton
            icon="dots-horizontal"
            variant="plain"
            size={36}
            color="textTertiary"
            label={t('thread.replyMenu')}
            onPress={onOpenMenu}
          />
        }
      />
      {quote && <ReplyExcerpt excerpt={quote} onPress={() => onShowReply(quote.id)} />}
      {isVerse ? <Verse text={reply.body} /> : <Text selectable>{reply.body}</Text>}
      <View style={styles.footer}>
        <UpvoteButton
          authorId={reply.userId}
          count={reply.upvotes}
          isUpvoted={reply.isUpvoted}
          mutation={setUpvote}
        />
        {!topic.isLocked && !isVerse && (
          <FooterButton icon="reply-outline" text={t('thread.quote')} onPress={onQuote} />
        )}
        <View style={styles.acceptance}>
          {topic.kind === 'question' && <Acceptance question={topic} reply={reply} />}
        </View>
      </View>
    </View>
  );
}

/** A toggle for the question's author, and a label for everyone else. */
function Acceptance({ question, reply }: { question: Topic; reply: Reply }): ReactElement | null {
  const { t } = useTranslation('forum');
  const isAsker = useCurrentUser().id === question.authorId;
  const setAcceptedReply = useSetAcceptedReply(question.id);
  const isAccepted = question.acceptedReply?.id === reply.id;
  if (!isAsker) {
    return isAccepted ? (
      <IconLabel icon="check-circle" color="action" weight="bold" label={t('question.accepted')} />
    ) : null;
  }
  return (
    <FooterButton
      icon={isAccepted ? 'check-circle' : 'check-circle-outline'}
      text={t(isAccepted ? 'question.accepted' : 'question.accept')}
      label={t(isAccepted ? 'question.clear' : 'question.accept')}
      isSelected={isAccepted}
      isDisabled={setAcceptedReply.isPending}
      onPress={() => setAcceptedReply.mutate(isAccepted ? null : reply.id)}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  reply: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 3px ${colors.actionSoft}` },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -spacing.sm,
  },
  acceptance: { flexGrow: 1, alignItems: 'flex-end' },
}));
