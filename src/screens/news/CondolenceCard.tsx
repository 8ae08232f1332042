import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconLabel } from '../../components/ui/IconLabel';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { formatTimeAgo } from '../../utils/relativeTime';
import { useNow } from '../../utils/useNow';
import { useToday } from '../../utils/useToday';
import { formatFuneralPrayer, type NewsItem } from './news';

/** A death notice in a list. */
export function CondolenceCard({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const prayer = formatFuneralPrayer(item.condolence ?? {}, useToday());
  return (
    <Card
      isPadded={false}
      onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
      style={styles.card}
    >
      <View style={styles.content}>
        <View style={styles.row}>
          <Tag tone="condolence" label={t('condolence.tag')} />
          <Text variant="bodySmall" color="textSecondary" style={styles.fill}>
            {t('condolence.verse')}
          </Text>
          <Text variant="caption" color="textTertiary">
            {formatTimeAgo(item.publishedAt, now)}
          </Text>
        </View>
        <Text variant="subtitle" numberOfLines={3}>
          {item.title}
        </Text>
        {prayer !== '' && (
          <IconLabel
            icon="mosque-outline"
            variant="bodySmall"
            color="textSecondary"
            label={t('condolence.prayerSummary', { details: prayer })}
          />
        )}
      </View>
      <View style={[styles.row, styles.footer]}>
        <Text variant="bodySmall" weight="bold" color="onCondolence" style={styles.fill}>
          {t('condolence.offer')}
        </Text>
        <Icon name="chevron-right" size={22} color="onCondolence" />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, tints }) => ({
  card: { borderColor: tints.slate.fill },
  content: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  footer: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg, backgroundColor: colors.condolence },
}));
