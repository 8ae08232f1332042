import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { useIsAdmin } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import { CondolenceCard } from './CondolenceCard';
import { NewsRow } from './NewsRow';
import { NEWS_TYPES, type NewsItem, type NewsType } from './news';
import { useNewsList } from './queries';

export function NewsListScreen(): ReactElement {
  const { t } = useTranslation(['news', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [type, setType] = useState<NewsType>();
  const news = useNewsList(type);

  const filters = [
    { value: undefined, label: t('common:all') },
    ...NEWS_TYPES.map((value) => ({ value, label: t(`filters.${value}`) })),
  ];
  const empty: EmptyStateProps =
    type === 'condolence'
      ? {
          icon: 'mosque-outline',
          tint: 'slate',
          title: t('empty.condolenceTitle'),
          message: t('empty.condolenceMessage'),
        }
      : { icon: 'newspaper-variant-outline', title: t('empty.title'), message: t('empty.message') };

  const renderItem = (item: NewsItem, index: number): ReactElement =>
    item.type === 'condolence' ? (
      <CondolenceCard item={item} />
    ) : (
      <Card isPadded={false}>
        <NewsRow item={item} isFeatured={index === 0} />
      </Card>
    );

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          trailing={
            isAdmin && (
              <IconButton
                icon="square-edit-outline"
                label={t(`form.titles.${type ?? 'news'}`)}
                onPress={() => navigation.navigate('NewsCreate', { type })}
              />
            )
          }
        />
      }
    >
      <SegmentedControl options={filters} value={type} onChange={setType} style={styles.filters} />
      <PagedList query={news} getKey={(item) => item.id} renderItem={renderItem} empty={empty} />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { marginHorizontal: spacing.gutter, marginTop: spacing.md },
}));
