import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/form/showErrors';
import { useModerationActions } from '../../components/moderation/useModerationActions';
import type { SheetAction } from '../../components/ui/ActionSheet';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { useShareLink } from '../../navigation/links';
import { useAdapters } from '../../services/native/AdaptersProvider';

import { getProfilePath, type Profile } from './queries';

export function ProfileMenu({ profile: { member, isBlocked } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const { share } = useAdapters();
  const getLink = useShareLink();
  const { reportAction, blockAction, reportSheet } = useModerationActions({
    target: { targetType: 'user', targetId: member.id },
    author: member,
  });
  const shareAction: SheetAction = {
    icon: 'share-variant-outline',
    label: t('share'),
    onPress: () =>
      share.shareText(`${member.displayName}\n${getLink(getProfilePath(member.id))}`).catch(showErrorToast),
  };
  return (
    <>
      <OverflowMenu variant="translucent" actions={[shareAction, reportAction, !isBlocked && blockAction]} />
      {reportSheet}
    </>
  );
}
