import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { formatTimeAgo } from '../../utils/relativeTime';
import { joinDetails } from '../../utils/text';
import { useNow } from '../../utils/useNow';
import type { NewsItem } from './news';

interface NewsRowProps {
  item: NewsItem;
  /** Shows the first image as a full-width cover instead of a thumbnail. */
  isFeatured?: boolean;
}

/** A headline inside an unpadded `Card`. */
export function NewsRow({ item, isFeatured = false }: NewsRowProps): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const [image] = item.images;
  const source = item.type === 'condolence' ? t('condolence.tag') : item.author.displayName;
  return (
    <Touchable onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}>
      {image && isFeatured && <RemoteImage url={image.url} style={styles.cover} />}
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text weight="bold" numberOfLines={2}>
            {item.title}
          </Text>
          {!image && item.body !== '' && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
              {item.body}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {joinDetails([source, formatTimeAgo(item.publishedAt, now)])}
          </Text>
        </View>
        {image && !isFeatured && <RemoteImage url={image.thumbUrl} style={styles.thumbnail} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cover: { width: '100%', aspectRatio: 2.4, backgroundColor: colors.skeleton },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  thumbnail: { width: 72, height: 72, borderRadius: radii.input, backgroundColor: colors.skeleton },
}));
