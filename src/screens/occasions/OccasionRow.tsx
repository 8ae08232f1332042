import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconLabel } from '../../components/ui/IconLabel';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import type { ColorRole, TintName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { formatGregorianDate, getHijriParts, type IsoDate } from '../../utils/dates';
import { listTimeLabels, OCCASION_TINTS, type Occasion } from './occasion';

const STATUS_STYLES: Record<Occasion['status'], { icon: IconName; color: ColorRole }> = {
  pending: { icon: 'clock-outline', color: 'warning' },
  approved: { icon: 'check-circle', color: 'success' },
  rejected: { icon: 'close-circle', color: 'error' },
};

interface OccasionRowProps {
  occasion: Occasion;
  /** Shows the approval status in place of the member's attendance. */
  isStatusShown?: boolean;
}

export function OccasionRow({ occasion, isStatusShown = false }: OccasionRowProps): ReactElement {
  const { t } = useTranslation('occasions');
  const styles = useStyles();
  const navigation = useNavigation();
  const tint = OCCASION_TINTS[occasion.type];
  const [timeLabel] = listTimeLabels(occasion);
  return (
    <Card
      onPress={() => navigation.navigate('OccasionDetail', { occasionId: occasion.id })}
      style={styles.card}
    >
      <DateBlock date={occasion.date} tint={tint} />
      <View style={styles.content}>
        <View style={styles.facts}>
          <Tag label={t(`types.${occasion.type}`)} tone={tint} />
          {isStatusShown && (
            <IconLabel
              {...STATUS_STYLES[occasion.status]}
              weight="bold"
              label={t(`statuses.${occasion.status}`)}
            />
          )}
          {!isStatusShown && occasion.attendance === 'going' && (
            <IconLabel icon="check-circle" color="action" weight="bold" label={t('attendance.confirmed')} />
          )}
        </View>
        <Text weight="bold" numberOfLines={2}>
          {occasion.title}
        </Text>
        <View style={styles.facts}>
          <IconLabel icon="map-marker-outline" label={occasion.city} numberOfLines={1} />
          {!!timeLabel && <IconLabel icon="clock-outline" label={timeLabel} />}
        </View>
      </View>
      <Icon name="chevron-right" size={22} color="textTertiary" />
    </Card>
  );
}

function DateBlock({ date, tint }: { date: IsoDate; tint: TintName }): ReactElement {
  const styles = useStyles();
  const { fill, text: color } = useTheme().tints[tint];
  const { day, monthName } = getHijriParts(date);
  return (
    <View style={[styles.dateBlock, { backgroundColor: fill }]}>
      <Text variant="headline" align="center" style={[styles.day, { color }]}>
        {day}
      </Text>
      <Text variant="caption" weight="bold" align="center" style={[styles.month, { color }]}>
        {monthName}
      </Text>
      <View style={styles.gregorian}>
        <Text variant="caption" weight="medium" align="center" style={{ color }}>
          {formatGregorianDate(date)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10, borderRadius: radii.row },
  content: { flex: 1, gap: 3 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  dateBlock: { minWidth: 64, borderRadius: radii.input, overflow: 'hidden' },
  day: { marginTop: spacing.xxs, marginBottom: -spacing.xs },
  month: { paddingHorizontal: spacing.xs, marginBottom: spacing.xs },
  gregorian: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    backgroundColor: `${colors.surface}73`,
  },
}));
