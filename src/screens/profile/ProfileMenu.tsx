import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/form/showErrors';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { useShareLink } from '../../navigation/links';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { getProfilePath, type Profile } from './queries';

export function ProfileMenu({ profile: { member } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const { share } = useAdapters();
  const getLink = useShareLink();
  const shareProfile = (): void => {
    share.shareText(`${member.displayName}\n${getLink(getProfilePath(member.id))}`).catch(showErrorToast);
  };
  return (
    <OverflowMenu
      variant="translucent"
      actions={[{ icon: 'share-variant-outline', label: t('share'), onPress: shareProfile }]}
    />
  );
}
