import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAction } from '../../components/form/useDeleteAction';
import { useModerationActions } from '../../components/moderation/useModerationActions';
import { ShareButton } from '../../components/share/ShareButton';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { showToast } from '../../components/ui/overlays';
import { useIsAdmin } from '../../services/session/currentUser';
import { formatNewsShareText, getNewsPath, type NewsItem } from './news';
import { useDeleteNews } from './queries';

export function NewsHeaderActions({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const deleteNews = useDeleteNews(item.id, () => {
    showToast(t('delete.done'));
    navigation.goBack();
  });
  const deleteAction = useDeleteAction({
    label: t('delete.action'),
    title: t('delete.title'),
    message: t('delete.message'),
    onConfirm: () => deleteNews.mutate(),
  });
  const { reportAction, reportSheet } = useModerationActions({
    target: { targetType: 'news', targetId: item.id },
    author: item.author,
  });

  return (
    <>
      <ShareButton path={getNewsPath(item.id)} formatText={(link) => formatNewsShareText(item, link)} />
      <OverflowMenu
        actions={[
          isAdmin && {
            label: t('form.editTitle'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('NewsEdit', { newsId: item.id }),
          },
          reportAction,
          isAdmin && deleteAction,
        ]}
      />
      {reportSheet}
    </>
  );
}
