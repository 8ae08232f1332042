import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/ui/Divider';
import type { EmptyStateProps } from '../../../components/ui/EmptyState';
import { PagedList, type PagedQueryState } from '../../../components/ui/PagedList';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatDayLabel, getLocalDate, type IsoDate } from '../../../utils/dates';
import { useNow } from '../../../utils/useNow';
import type { Transaction } from '../queries';
import type { Perspective } from './describeTransaction';
import { TransactionRow } from './TransactionRow';

interface TransactionListProps {
  query: PagedQueryState<Transaction>;
  empty: EmptyStateProps;
  perspective?: Perspective;
  header?: ReactElement;
  isInline?: boolean;
  onRefresh?: () => Promise<unknown>;
}

function getDay(transaction: Transaction | undefined): IsoDate | undefined {
  return transaction && getLocalDate(new Date(transaction.createdAt));
}

/** A ledger in which each day's rows form one card under that day's heading. */
export function TransactionList({ perspective = 'own', ...listProps }: TransactionListProps): ReactElement {
  const styles = useStyles();
  const today = getLocalDate(useNow());
  return (
    <PagedList
      {...listProps}
      getKey={({ id }) => id}
      contentContainerStyle={styles.list}
      renderItem={(transaction, index, transactions) => {
        const day = getDay(transaction);
        const isFirst = day !== getDay(transactions[index - 1]);
        const isLast = day !== getDay(transactions[index + 1]);
        return (
          <View>
            {isFirst && day && (
              <Text role="heading" variant="caption" weight="bold" color="textSecondary" style={styles.day}>
                {formatDayLabel(day, today)}
              </Text>
            )}
            <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
              {!isFirst && <Divider isInset />}
              <TransactionRow transaction={transaction} perspective={perspective} />
            </View>
          </View>
        );
      }}
    />
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { gap: 0 },
  day: { marginBottom: spacing.sm },
  row: {
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopStartRadius: radii.card, borderTopEndRadius: radii.card },
  last: {
    marginBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
}));
