import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { useIsAdmin } from '../../services/session/currentUser';

/** Shown while the tribe has no content at all. */
export function FirstPostPrompt(): ReactElement {
  const { t } = useTranslation(['home', 'news', 'forum']);
  const navigation = useNavigation();
  const action = useIsAdmin()
    ? { label: t('news:form.titles.news'), onPress: () => navigation.navigate('NewsCreate') }
    : { label: t('forum:empty.action'), onPress: () => navigation.navigate('TopicCreate') };
  return (
    <EmptyState
      icon="newspaper-variant-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ ...action, icon: 'pencil-outline' }}
    />
  );
}
