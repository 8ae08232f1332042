import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui/overlays';
import type { ScreenProps } from '../../../navigation/types';
import { useFormDraft } from '../../../services/drafts/useFormDraft';
import type { NewsItem } from '../news';
import { useCreateNews } from '../queries';
import { NewsForm } from './NewsForm';
import { EMPTY_NEWS, newsSchema } from './newsSchema';

export function NewsCreateScreen({ route, navigation }: ScreenProps<'NewsCreate'>): ReactElement {
  const { t } = useTranslation('news');
  const initialType = route.params?.type ?? 'news';
  const form = useForm({
    resolver: zodResolver(newsSchema),
    defaultValues: { ...EMPTY_NEWS, type: initialType },
  });
  // Each type has its own draft, so that an urgent condolence leaves a half-written article intact.
  const { clearDraft } = useFormDraft(`news.${initialType}`, form);
  const type = useWatch({ control: form.control, name: 'type' });
  const createNews = useCreateNews();

  const openPublishedItem = (item: NewsItem): void => {
    clearDraft();
    showToast(t('form.published'));
    navigation.replace('NewsDetail', { newsId: item.id });
  };

  return (
    <NewsForm
      canChangeType
      form={form}
      title={t(`form.titles.${type}`)}
      submitLabel={t('form.publish')}
      mutation={createNews}
      onSaved={openPublishedItem}
    />
  );
}
