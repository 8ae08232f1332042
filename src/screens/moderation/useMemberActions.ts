import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../components/ui/ActionSheet';
import type { IconName } from '../../components/ui/Icon';
import { askConfirmation } from '../../components/ui/overlays';
import { openTarget } from '../../navigation/links';
import type { Schemas } from '../../services/api/types';
import { useIsOnline } from '../../utils/useIsOnline';
import { useMemberMutation } from './queries';
import type { MemberAction } from './queries';

interface MemberActions {
  actions: Record<MemberAction | 'viewProfile', SheetAction>;
  pendingAction: MemberAction | undefined;
}

/** What an admin can do to `member`. Every action but admitting and unbanning asks first. */
export function useMemberActions(member: Schemas['Member']): MemberActions {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useMemberMutation(member.id);

  const createAction = (action: MemberAction, icon: IconName, isDestructive = false): SheetAction => {
    const label = t(`members.${action}.action`);
    const runAction = async (): Promise<void> => {
      const isConfirmed =
        action === 'admit' ||
        action === 'unban' ||
        (await askConfirmation({
          icon,
          title: t(`members.${action}.title`, { name: member.displayName }),
          message: t(`members.${action}.message`),
          confirmLabel: label,
          isDestructive,
        }));
      if (isConfirmed) {
        mutate(action);
      }
    };
    return { icon, label, isDestructive, isDisabled: !isOnline, onPress: runAction };
  };

  return {
    pendingAction: isPending ? variables : undefined,
    actions: {
      viewProfile: {
        icon: 'account-outline',
        label: t('members.viewProfile'),
        onPress: () => openTarget({ targetType: 'user', targetId: member.id }),
      },
      admit: createAction('admit', 'check'),
      refuse: createAction('refuse', 'close', true),
      ban: createAction('ban', 'account-cancel-outline', true),
      unban: createAction('unban', 'account-check-outline'),
      appoint: createAction('appoint', 'shield-account-outline'),
      demote: createAction('demote', 'shield-off-outline', true),
    },
  };
}
