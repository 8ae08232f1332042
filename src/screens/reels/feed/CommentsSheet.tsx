import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageComposer } from '../../../components/form/MessageComposer';
import { useDeleteAction } from '../../../components/form/useDeleteAction';
import { useModerationActions } from '../../../components/moderation/useModerationActions';
import { Avatar } from '../../../components/ui/Avatar';
import { MemberName } from '../../../components/ui/MemberName';
import { OverflowMenu } from '../../../components/ui/OverflowMenu';
import { PagedList } from '../../../components/ui/PagedList';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useCurrentUser } from '../../../services/session/currentUser';
import { spacing } from '../../../theme/tokens';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { MAX_COMMENT_LENGTH } from '../limits';
import type { Clip, ReelComment } from '../types';
import { useComments, useCreateComment, useDeleteComment } from './commentQueries';

interface CommentsSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  reel: Clip;
}

export function CommentsSheet({ reel, ...sheetProps }: CommentsSheetProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const createComment = useCreateComment(reel.id);
  return (
    <Sheet
      {...sheetProps}
      title={t('comments.title')}
      subtitle={t('common:counts.comments', { count: reel.commentCount })}
      heightFraction={0.7}
      footer={
        <MessageComposer
          draftKey={`reel-comment.${reel.id}`}
          sendMessage={createComment}
          maxLength={MAX_COMMENT_LENGTH}
          phrases={t('comments.phrases', { returnObjects: true })}
          placeholder={t('comments.placeholder')}
        />
      }
    >
      <CommentList reel={reel} />
    </Sheet>
  );
}

function CommentList({ reel }: { reel: Clip }): ReactElement {
  const { t } = useTranslation('reels');
  return (
    <PagedList
      query={useComments(reel.id)}
      getKey={(comment) => comment.id}
      renderItem={(comment) => <CommentRow comment={comment} reelAuthorId={reel.authorId} />}
      empty={{
        icon: 'comment-outline',
        title: t('comments.emptyTitle'),
        message: t('comments.emptyMessage'),
      }}
    />
  );
}

function CommentRow({ comment, reelAuthorId }: { comment: ReelComment; reelAuthorId: string }): ReactElement {
  const { t } = useTranslation('reels');
  const canDelete = [comment.userId, reelAuthorId].includes(useCurrentUser().id);
  const deleteComment = useDeleteComment(comment.mediaId);
  const deleteAction = useDeleteAction({
    label: t('comments.delete'),
    title: t('comments.deleteTitle'),
    message: t('deleteMessage'),
    onConfirm: () => deleteComment.mutate(comment.id),
  });
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'reelComment', targetId: comment.id },
    author: comment.author,
  });
  return (
    <View style={styles.row}>
      <Avatar member={comment.author} size={40} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <MemberName member={comment.author} />
          <Text variant="caption" color="textTertiary">
            {formatTimeAgo(comment.createdAt)}
          </Text>
        </View>
        <Text color="textSecondary">{comment.text}</Text>
      </View>
      <OverflowMenu variant="plain" actions={[canDelete && deleteAction, reportAction, blockAction]} />
      {reportSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
