import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAction } from '../../components/form/useDeleteAction';
import { useModerationActions } from '../../components/moderation/useModerationActions';
import { ShareButton } from '../../components/share/ShareButton';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { showToast } from '../../components/ui/overlays';
import { useCurrentUser, useIsAdmin } from '../../services/session/currentUser';
import { formatOccasionShareText, getOccasionPath, type Occasion } from './occasion';
import { useDeleteOccasion } from './queries';

export function OccasionHeaderActions({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation('occasions');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isSubmitter = useCurrentUser().id === occasion.createdBy;
  const isApproved = occasion.status === 'approved';
  const deleteOccasion = useDeleteOccasion(occasion.id, () => {
    showToast(t('delete.done'));
    navigation.goBack();
  });
  const deleteAction = useDeleteAction({
    label: t('delete.action'),
    title: t('delete.title'),
    message: t('delete.message'),
    onConfirm: () => deleteOccasion.mutate(),
  });
  const { reportAction, reportSheet } = useModerationActions({
    target: { targetType: 'occasion', targetId: occasion.id },
    author: occasion.submitter,
  });

  return (
    <>
      {isApproved && (
        <ShareButton
          path={getOccasionPath(occasion.id)}
          formatText={(link) => formatOccasionShareText(occasion, link)}
        />
      )}
      <OverflowMenu
        actions={[
          (isAdmin || (isSubmitter && !isApproved)) && {
            label: t('form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('OccasionEdit', { occasionId: occasion.id }),
          },
          isApproved && reportAction,
          (isAdmin || isSubmitter) && deleteAction,
        ]}
      />
      {reportSheet}
    </>
  );
}
