import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { Schemas } from '../../services/api/types';
import { useCursorList } from '../../services/api/useCursorList';
import { createStyles } from '../../theme/createStyles';
import { formatDayLabel, formatTimeOfDay, getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useNow } from '../../utils/useNow';
import { AdminGate } from '../admin/AdminGate';

type AuditEntry = Schemas['AuditEntry'];

function getEntryDate({ createdAt }: AuditEntry): string {
  return getLocalDate(new Date(createdAt));
}

function AuditEntryRow({ entry, heading }: { entry: AuditEntry; heading: string | null }): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {heading !== null && (
        <Text role="heading" variant="bodySmall" weight="bold" color="textSecondary">
          {heading}
        </Text>
      )}
      <Card style={styles.row}>
        <Avatar member={entry.admin} size={48} />
        <View style={styles.texts}>
          <Text weight="bold">{t(`auditActions.${entry.action}`, { defaultValue: entry.action })}</Text>
          {!!entry.subject && (
            <Text variant="bodySmall" color="textSecondary" numberOfLines={3}>
              {entry.subject}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {joinDetails([entry.admin.displayName, formatTimeOfDay(entry.createdAt)])}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function AuditLog(): ReactElement {
  const { t } = useTranslation('moderation');
  const today = getLocalDate(useNow());
  const auditLog = useCursorList('/admin/audit-log');
  return (
    <Screen header={<StackHeader title={t('audit.title')} />}>
      <PagedList
        query={auditLog}
        getKey={(entry) => entry.id}
        renderItem={(entry, index, entries) => {
          const previousEntry = entries[index - 1];
          const date = getEntryDate(entry);
          const isFirstOfDay = previousEntry === undefined || getEntryDate(previousEntry) !== date;
          return <AuditEntryRow entry={entry} heading={isFirstOfDay ? formatDayLabel(date, today) : null} />;
        }}
        empty={{ icon: 'history', title: t('audit.emptyTitle'), message: t('audit.emptyMessage') }}
      />
    </Screen>
  );
}

export function AuditLogScreen(): ReactElement {
  return (
    <AdminGate>
      <AuditLog />
    </AdminGate>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.row,
  },
  texts: { flex: 1 },
}));
