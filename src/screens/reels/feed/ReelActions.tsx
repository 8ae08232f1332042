import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showErrorToast } from '../../../components/form/showErrors';
import { GiftButton } from '../../../components/gifts/GiftButton';
import { useModerationActions } from '../../../components/moderation/useModerationActions';
import { IconButton } from '../../../components/ui/IconButton';
import { OverflowMenu } from '../../../components/ui/OverflowMenu';
import { Text } from '../../../components/ui/Text';
import { useShareLink } from '../../../navigation/links';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { useDeleteClipAction } from '../queries';
import type { Clip } from '../types';
import { CommentsSheet } from './CommentsSheet';
import { FloatingHearts } from '../../../components/ui/FloatingHearts';

const BUTTON_SIZE = 46;

interface ReelActionsProps {
  reel: Clip;
  isVisible: boolean;
  onSetLiked: (isLiked: boolean) => void;
  onOpenGifts: () => void;
}

/** The column of buttons beside a reel. */
export function ReelActions({ reel, isVisible, onSetLiked, onOpenGifts }: ReelActionsProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const styles = useStyles();
  const { share } = useAdapters();
  const getShareLink = useShareLink();
  const isAuthor = useCurrentUser().id === reel.authorId;
  const [isShowingComments, setIsShowingComments] = useState(false);
  const deleteAction = useDeleteClipAction(reel);
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'reel', targetId: reel.id },
    author: reel.author,
  });

  const shareReel = (): void => {
    const text = `${t('reel.shareText', { name: reel.author.displayName })}\n${getShareLink(`reels/${reel.id}`)}`;
    share.shareText(text).catch(showErrorToast);
  };

  return (
    <View style={styles.column}>
      {isVisible && <FloatingHearts likeCount={reel.likeCount} />}
      <Action caption={formatNumber(reel.likeCount)}>
        <IconButton
          icon={reel.isLiked ? 'heart' : 'heart-outline'}
          color={reel.isLiked ? 'error' : 'onHero'}
          variant="scrim"
          size={BUTTON_SIZE}
          label={t(reel.isLiked ? 'reel.unlike' : 'reel.like', { total: reel.likeCount })}
          onPress={() => onSetLiked(!reel.isLiked)}
        />
      </Action>
      <Action caption={formatNumber(reel.commentCount)}>
        <IconButton
          icon="comment-outline"
          variant="scrim"
          size={BUTTON_SIZE}
          label={t('common:counts.comments', { count: reel.commentCount })}
          onPress={() => setIsShowingComments(true)}
        />
      </Action>
      {!isAuthor && (
        <Action caption={t('reel.gift')}>
          <GiftButton variant="scrim" size={BUTTON_SIZE} onPress={onOpenGifts} />
        </Action>
      )}
      <Action caption={t('common:actions.share')}>
        <IconButton
          icon="share-variant-outline"
          variant="scrim"
          size={BUTTON_SIZE}
          label={t('common:actions.share')}
          onPress={shareReel}
        />
      </Action>
      <OverflowMenu variant="scrim" actions={[isAuthor && deleteAction, reportAction, blockAction]} />
      {reportSheet}
      {isVisible && (
        <CommentsSheet
          reel={reel}
          isVisible={isShowingComments}
          onClose={() => setIsShowingComments(false)}
        />
      )}
    </View>
  );
}

/** The caption repeats the button's label, so screen readers skip it. */
function Action({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.action}>
      {children}
      <Text
        aria-hidden
        variant="caption"
        weight="bold"
        color="onHero"
        maxFontSizeMultiplier={1.3}
        style={styles.caption}
      >
        {caption}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  column: { alignItems: 'center', gap: spacing.sm },
  action: { alignItems: 'center', gap: spacing.xxs },
  caption: {
    textShadowColor: colors.scrimStrong,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 4,
  },
}));
