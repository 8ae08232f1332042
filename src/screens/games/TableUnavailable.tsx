import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';

import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { useIsOnline } from '../../utils/useIsOnline';
import { Felt } from './table/Felt';

interface TableUnavailableProps {
  /** Null while the table is still loading. */
  error: unknown;
  onRetry?: () => void;
}

/** Stands in for a table that is loading or that the member cannot sit at. */
export function TableUnavailable({ error, onRetry }: TableUnavailableProps): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const action = onRetry
    ? { label: t('common:actions.retry'), onPress: onRetry }
    : {
        label: t('unavailable.action'),
        onPress: () => navigation.navigate('Games', undefined, { pop: true }),
      };
  return (
    <Screen header={<StackHeader variant="transparent" />}>
      {error ? (
        <EmptyState
          icon="cards-playing-outline"
          title={t('unavailable.title')}
          message={getErrorMessage(error, 'games')}
          action={action}
        />
      ) : (
        <View style={styles.loading}>
          {!isOnline && <Banner icon="wifi-off" title={t('common:states.offlineTitle')} />}
          <Felt style={styles.felt}>
            <ActivityIndicator
              aria-label={t('common:states.loading')}
              size="large"
              color={colors.goldAccent}
            />
          </Felt>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { gap: spacing.lg, padding: spacing.xxl },
  felt: { height: 340 },
});
