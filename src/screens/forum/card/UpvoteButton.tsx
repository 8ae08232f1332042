import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/overlays';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { useCurrentUser } from '../../../services/session/currentUser';
import { formatNumber } from '../../../utils/numbers';
import { FooterButton } from './FooterButton';

interface UpvoteButtonProps {
  authorId: string;
  count: number;
  isUpvoted: boolean;
  mutation: { isPending: boolean; mutate: (isUpvoted: boolean) => void };
}

export function UpvoteButton({ authorId, count, isUpvoted, mutation }: UpvoteButtonProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const { haptics } = useAdapters();
  const isOwn = useCurrentUser().id === authorId;

  const toggleUpvote = (): void => {
    if (isOwn) {
      showToast(t('errors.own_upvote'), 'info');
      return;
    }
    haptics.playEffect('selection');
    mutation.mutate(!isUpvoted);
  };

  return (
    <FooterButton
      icon={isUpvoted ? 'arrow-up-bold' : 'arrow-up-bold-outline'}
      text={formatNumber(count)}
      label={t('common:labelWithCount', { label: t(isUpvoted ? 'withdrawUpvote' : 'upvote'), total: count })}
      isSelected={isUpvoted}
      // Two requests in flight could reach the server in either order.
      isDisabled={mutation.isPending}
      onPress={toggleUpvote}
    />
  );
}
