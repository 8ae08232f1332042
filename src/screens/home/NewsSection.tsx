import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { MenuGroup } from '../../components/ui/Menu';
import { useNow } from '../../utils/useNow';
import { CondolenceCard } from '../news/CondolenceCard';
import { NewsRow } from '../news/NewsRow';
import type { NewsItem } from '../news/news';
import { HomeSection } from './HomeSection';

/** Condolences are customarily received for three days. */
const CONDOLENCE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

/** Recent condolences as cards of their own, then the other headlines. */
export function NewsSection({ news }: { news: readonly NewsItem[] }): ReactElement {
  const { t } = useTranslation(['home', 'news']);
  const navigation = useNavigation();
  const now = useNow();
  const condolences = news.filter(
    (item) =>
      item.type === 'condolence' && now.getTime() - Date.parse(item.publishedAt) < CONDOLENCE_PERIOD_MS,
  );
  const headlines = news.filter((item) => !condolences.includes(item));
  return (
    <>
      {condolences.map((item) => (
        <CondolenceCard key={item.id} item={item} />
      ))}
      <HomeSection title={t('news:title')} onSeeAll={() => navigation.navigate('NewsList')}>
        {headlines.length > 0 ? (
          <MenuGroup>
            {headlines.map((item, index) => (
              <NewsRow key={item.id} item={item} isFeatured={index === 0} />
            ))}
          </MenuGroup>
        ) : (
          <EmptyState
            isInline
            icon="newspaper-variant-outline"
            title={news.length > 0 ? t('noOtherNews') : t('news:empty.title')}
            message={t('news:empty.message')}
          />
        )}
      </HomeSection>
    </>
  );
}
