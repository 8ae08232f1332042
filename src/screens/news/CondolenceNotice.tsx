import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Gradient } from '../../components/ui/Gradient';
import type { IconName } from '../../components/ui/Icon';
import { IconDisc } from '../../components/ui/IconDisc';
import { Text } from '../../components/ui/Text';
import { lightTints } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { formatFullDate, getLocalDate } from '../../utils/dates';
import { countCharacters, joinDetails } from '../../utils/text';
import { useToday } from '../../utils/useToday';
import { listCondolenceFacts, type CondolenceFact, type NewsItem } from './news';

/** Venues up to this length share one row. */
const MAX_SIDE_BY_SIDE_LENGTH = 32;

const FACT_ICONS: Record<CondolenceFact['name'], IconName> = {
  prayer: 'mosque-outline',
  cemetery: 'map-marker-outline',
  menVenue: 'account-group-outline',
  womenVenue: 'home-outline',
  days: 'calendar-blank-outline',
};

/** The card at the top of a condolence: who died, and where to pray and pay respects. */
export function CondolenceNotice({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation('news');
  const styles = useStyles();
  const details = item.condolence ?? {};
  const facts = listCondolenceFacts(details, useToday());
  const hasShortVenues = [details.menVenue, details.womenVenue].every(
    (venue = '') => countCharacters(venue) <= MAX_SIDE_BY_SIDE_LENGTH,
  );
  const publishedDate = formatFullDate(getLocalDate(new Date(item.publishedAt)));
  return (
    <Card isPadded={false} style={styles.card}>
      <Gradient name="condolence" style={styles.hero}>
        <Text variant="title" weight="calligraphy" color="onCondolence" align="center" style={styles.verse}>
          {t('condolence.verse')}
        </Text>
        {!!details.deceasedName && (
          <Text variant="bodySmall" align="center" style={styles.subdued}>
            {t(`condolence.passed.${details.deceasedGender ?? 'male'}`)}
          </Text>
        )}
        <Text role="heading" variant="headline" color="onCondolence" align="center" selectable>
          {details.deceasedName || item.title}
        </Text>
        <Text variant="caption" align="center" style={styles.subdued}>
          {joinDetails([details.relatives, publishedDate, item.editedAt && t('detail.edited')])}
        </Text>
      </Gradient>
      <View style={styles.facts}>
        {facts.map(({ name, value }) => (
          <View
            key={name}
            style={[
              styles.fact,
              hasShortVenues && (name === 'menVenue' || name === 'womenVenue') && styles.venue,
            ]}
          >
            <IconDisc icon={FACT_ICONS[name]} tint="slate" size={36} />
            <View style={styles.factTexts}>
              <Text variant="caption" color="textTertiary">
                {t(`condolence.${name}`)}
              </Text>
              <Text variant="bodySmall" weight="bold" selectable>
                {value}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, tints }) => ({
  card: { borderColor: tints.slate.fill },
  hero: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
  verse: { fontSize: 24, lineHeight: 48 },
  subdued: { color: lightTints.slate.fill },
  // The negative margin lets the card clip the last row's divider.
  facts: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.lg, marginBottom: -1 },
  fact: {
    flexGrow: 1,
    flexBasis: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  venue: { flexBasis: '50%', paddingEnd: spacing.xs },
  factTexts: { flex: 1 },
}));
