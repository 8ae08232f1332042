import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/form/showErrors';
import { IconButton } from '../../components/ui/IconButton';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { askConfirmation, showToast } from '../../components/ui/overlays';
import { useShareLink } from '../../navigation/links';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import { formatOccasionShareText, getOccasionPath, type Occasion } from './occasion';
import { useDeleteOccasion } from './queries';

export function OccasionHeaderActions({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation(['occasions', 'common']);
  const navigation = useNavigation();
  const { share } = useAdapters();
  const getShareLink = useShareLink();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const isSubmitter = useCurrentUser().id === occasion.createdBy;
  const isApproved = occasion.status === 'approved';
  const deleteOccasion = useDeleteOccasion(occasion.id, () => {
    showToast(t('delete.done'));
    navigation.goBack();
  });

  const shareOccasion = (): void => {
    share
      .shareText(formatOccasionShareText(occasion, getShareLink(getOccasionPath(occasion.id))))
      .catch(showErrorToast);
  };
  const confirmDeletion = async (): Promise<void> => {
    if (
      await askConfirmation({
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('common:actions.delete'),
        isDestructive: true,
      })
    ) {
      deleteOccasion.mutate();
    }
  };

  return (
    <>
      {isApproved && (
        <IconButton icon="share-variant-outline" label={t('common:actions.share')} onPress={shareOccasion} />
      )}
      <OverflowMenu
        actions={[
          (isAdmin || (isSubmitter && !isApproved)) && {
            label: t('form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('OccasionEdit', { occasionId: occasion.id }),
          },
          (isAdmin || isSubmitter) && {
            label: t('delete.action'),
            icon: 'trash-can-outline',
            isDestructive: true,
            isDisabled: !isOnline,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
}
