import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipSelect } from '../../components/ui/ChipRow';
import type { EmptyStateProps } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import { createStyles } from '../../theme/createStyles';
import { formatHijriMonth, getGregorianParts } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useToday } from '../../utils/useToday';
import { AddOccasionBar } from './AddOccasionBar';
import { OccasionRow } from './OccasionRow';
import { getDateGroup } from './dateGroups';
import { OCCASION_TINTS, OCCASION_TYPES, type Occasion, type OccasionType } from './occasion';
import { useUpcomingOccasions } from './queries';

export function OccasionsScreen(): ReactElement {
  const { t } = useTranslation(['occasions', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const [type, setType] = useState<OccasionType>();
  const occasions = useUpcomingOccasions(type);

  const { monthName, year } = getGregorianParts(today);
  const filters = [
    { value: undefined, label: t('common:all') },
    ...OCCASION_TYPES.map((value) => ({ value, label: t(`types.${value}`) })),
  ];
  const empty: EmptyStateProps = type
    ? {
        icon: 'calendar-search',
        tint: OCCASION_TINTS[type],
        title: t('empty.filteredTitle'),
        action: { label: t('empty.showAll'), onPress: () => setType(undefined) },
      }
    : { icon: 'calendar-blank-outline', tint: 'gold', title: t('empty.title'), message: t('empty.message') };

  const renderOccasion = (occasion: Occasion, index: number, items: readonly Occasion[]): ReactElement => {
    const group = getDateGroup(occasion.date, today);
    const previous = items[index - 1];
    const isFirstOfGroup = !previous || getDateGroup(previous.date, today).title !== group.title;
    return (
      <>
        {isFirstOfGroup && (
          <View style={[styles.heading, index > 0 && styles.laterHeading]}>
            <Text role="heading" variant="bodySmall" weight="bold" color="textSecondary">
              {group.title}
            </Text>
            <Text variant="caption" color="textTertiary">
              {group.subtitle}
            </Text>
          </View>
        )}
        <OccasionRow occasion={occasion} />
      </>
    );
  };

  return (
    <Screen
      header={
        <StackHeader
          title={t('title')}
          subtitle={joinDetails([formatHijriMonth(today), `${monthName} ${year}`])}
          trailing={
            <IconButton
              icon="calendar-account-outline"
              label={t('mine.title')}
              onPress={() => navigation.navigate('MyOccasions')}
            />
          }
        />
      }
      footer={<AddOccasionBar />}
    >
      <ChipSelect options={filters} value={type} onChange={setType} style={styles.filters} />
      <PagedList
        query={occasions}
        getKey={(occasion) => occasion.id}
        renderItem={renderOccasion}
        empty={empty}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  filters: { marginTop: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  laterHeading: { marginTop: spacing.xs },
}));
