import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/form/showErrors';
import { IconButton } from '../../components/ui/IconButton';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { askConfirmation, showToast } from '../../components/ui/overlays';
import { useShareLink } from '../../navigation/links';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { useIsAdmin } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import { formatNewsShareText, getNewsPath, type NewsItem } from './news';
import { useDeleteNews } from './queries';

export function NewsHeaderActions({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const { share } = useAdapters();
  const getShareLink = useShareLink();
  const isOnline = useIsOnline();
  const isAdmin = useIsAdmin();
  const deleteNews = useDeleteNews(item.id, () => {
    showToast(t('delete.done'));
    navigation.goBack();
  });

  const shareItem = (): void => {
    share.shareText(formatNewsShareText(item, getShareLink(getNewsPath(item.id)))).catch(showErrorToast);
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
      deleteNews.mutate();
    }
  };

  return (
    <>
      <IconButton icon="share-variant-outline" label={t('common:actions.share')} onPress={shareItem} />
      {isAdmin && (
        <OverflowMenu
          actions={[
            {
              label: t('form.editTitle'),
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('NewsEdit', { newsId: item.id }),
            },
            {
              label: t('delete.action'),
              icon: 'trash-can-outline',
              isDestructive: true,
              isDisabled: !isOnline,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
    </>
  );
}
