import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { OccasionRow } from '../occasions/OccasionRow';
import type { Occasion } from '../occasions/occasion';
import { HomeSection } from './HomeSection';

export function OccasionsSection({ occasions }: { occasions: readonly Occasion[] }): ReactElement {
  const { t } = useTranslation(['home', 'occasions', 'common']);
  const navigation = useNavigation();
  return (
    <HomeSection title={t('occasions')} onSeeAll={() => navigation.navigate('Occasions')}>
      {occasions.map((occasion) => (
        <OccasionRow key={occasion.id} occasion={occasion} />
      ))}
      {occasions.length === 0 && (
        <EmptyState
          isInline
          icon="calendar-blank-outline"
          tint="gold"
          title={t('occasions:empty.title')}
          message={t('occasions:empty.message')}
          action={{ label: t('common:actions.add'), onPress: () => navigation.navigate('OccasionCreate') }}
        />
      )}
    </HomeSection>
  );
}
