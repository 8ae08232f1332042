import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MessageThread } from '../../components/thread/MessageThread';
import { Avatar } from '../../components/ui/Avatar';
import { Divider } from '../../components/ui/Divider';
import { MemberName } from '../../components/ui/MemberName';
import { getAvailableData, QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SkeletonDetail } from '../../components/ui/Skeleton';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { formatFullDate, formatTimeOfDay, getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { CondolenceNotice } from './CondolenceNotice';
import { ImageGallery } from './ImageGallery';
import { NewsHeaderActions } from './NewsHeaderActions';
import type { NewsItem } from './news';
import { useNewsItem } from './queries';

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactElement {
  const { t } = useTranslation('news');
  const query = useNewsItem(route.params.newsId);
  const item = getAvailableData(query);
  return (
    <Screen
      background="surface"
      header={
        <StackHeader
          title={t(`detail.${item?.type ?? 'news'}`)}
          trailing={item && <NewsHeaderActions item={item} />}
        />
      }
    >
      <QueryView query={query} skeleton={<SkeletonDetail />}>
        {(data) =>
          data.type === 'condolence' ? (
            <MessageThread
              subject={{ kind: 'news', id: data.id }}
              tone="condolence"
              messageCount={data.messageCount}
            >
              <CondolenceNotice item={data} />
              {data.body !== '' && (
                <Text selectable color="textSecondary">
                  {data.body}
                </Text>
              )}
              <ImageGallery images={data.images} />
            </MessageThread>
          ) : (
            <ScrollContent onRefresh={query.refetch}>
              <NewsArticle item={data} />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

function NewsArticle({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const publishedDate = formatFullDate(getLocalDate(new Date(item.publishedAt)));
  return (
    <>
      <ImageGallery images={item.images} />
      <Text role="heading" variant="headline" selectable>
        {item.title}
      </Text>
      <View style={styles.byline}>
        <Avatar member={item.author} size={40} />
        <View style={styles.bylineTexts}>
          <MemberName member={item.author} />
          <Text variant="caption" color="textTertiary">
            {joinDetails([
              publishedDate,
              formatTimeOfDay(item.publishedAt),
              item.editedAt && t('detail.edited'),
            ])}
          </Text>
        </View>
      </View>
      <Divider />
      <Text variant="reading" selectable>
        {item.body}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bylineTexts: { flex: 1 },
}));
