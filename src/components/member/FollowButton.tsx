import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../services/api/ApiProvider';
import { useCurrentUser } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import { Button, type ButtonProps } from '../ui/Button';
import { useFollow } from './useFollow';

interface FollowButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  member: { id: string; displayName: string };
  /** When omitted, the button loads the member's profile to find out. */
  isFollowing?: boolean;
}

/** Renders nothing for the signed-in member, or while the state is unknown. */
export function FollowButton({
  member,
  isFollowing: knownState,
  size = 'small',
  style,
}: FollowButtonProps): ReactElement | null {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const isSelf = useCurrentUser().id === member.id;
  const follow = useFollow(member.id);
  const profile = useApi().useQuery(
    'get',
    '/users/{id}',
    { params: { path: { id: member.id } } },
    { enabled: knownState === undefined && !isSelf },
  );
  const isFollowing = knownState ?? profile.data?.isFollowing;
  if (isSelf || isFollowing === undefined) {
    return null;
  }

  const state = isFollowing ? 'following' : 'follow';
  const icon = isFollowing ? 'account-check-outline' : 'account-plus-outline';
  const toggleFollow = (): void => {
    // Two requests in flight could reach the server in either order.
    if (!follow.isPending) {
      follow.mutate(!isFollowing);
    }
  };
  return (
    <Button
      size={size}
      variant={isFollowing ? 'soft' : 'primary'}
      icon={size === 'small' ? undefined : icon}
      label={t(`${state}.label`)}
      accessibilityLabel={t(`${state}.action`, { name: member.displayName })}
      isDisabled={!isOnline}
      onPress={toggleFollow}
      style={style}
    />
  );
}
