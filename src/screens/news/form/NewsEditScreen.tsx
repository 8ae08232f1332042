import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../../components/form/useDiscardConfirmation';
import { PlaceholderScreen } from '../../../components/ui/PlaceholderScreen';
import { showToast } from '../../../components/ui/overlays';
import type { ScreenProps } from '../../../navigation/types';
import type { NewsItem } from '../news';
import { useNewsItem, useUpdateNews } from '../queries';
import { NewsForm } from './NewsForm';
import { getNewsValues, newsSchema } from './newsSchema';

export function NewsEditScreen({ route }: ScreenProps<'NewsEdit'>): ReactElement {
  const { t } = useTranslation('news');
  const query = useNewsItem(route.params.newsId);
  if (query.data) {
    return <NewsEditor item={query.data} />;
  }
  return <PlaceholderScreen query={query} title={t('form.editTitle')} />;
}

function NewsEditor({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(newsSchema), defaultValues: getNewsValues(item) });
  const markSaved = useDiscardConfirmation(form.formState.isDirty);
  const updateNews = useUpdateNews(item.id);

  const closeEditor = (): void => {
    markSaved();
    showToast(t('form.saved'));
    navigation.goBack();
  };

  return (
    <NewsForm
      canChangeType={false}
      form={form}
      title={t('form.editTitle')}
      submitLabel={t('common:actions.save')}
      mutation={updateNews}
      onSaved={closeEditor}
    />
  );
}
