import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatNumber } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { CHILD_LEVELS, type TreeImportResult } from '../types';
import { PathTable } from './PathTable';

interface ImportSummaryProps {
  result: TreeImportResult;
  /** False for a preview. */
  isImported: boolean;
}

export function ImportSummary({ result, isImported }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  if (result.errorCount > 0) {
    return <RowErrors result={result} />;
  }
  if (result.createdCount === 0) {
    return (
      <EmptyState
        icon="check-all"
        title={t('import.nothingNewTitle')}
        message={t('import.nothingNewMessage')}
      />
    );
  }

  const counts = { branch: result.branchCount, subclan: result.subclanCount, family: result.familyCount };
  return (
    <>
      <Banner
        tone="success"
        icon={isImported ? 'check-circle-outline' : 'eye-outline'}
        title={t(isImported ? 'import.imported' : 'import.ready')}
        message={isImported ? undefined : t('import.readyMessage')}
      />
      <View style={styles.counts}>
        {CHILD_LEVELS.map((level) => (
          <Card key={level} style={styles.count}>
            <Text variant="title" color="action" maxFontSizeMultiplier={1.2}>
              {formatNumber(counts[level])}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`import.newCounts.${level}`)}
            </Text>
          </Card>
        ))}
      </View>
      <SectionHeader title={t('import.firstRows')} />
      <PathTable rows={result.preview} />
    </>
  );
}

function RowErrors({ result: { errors, errorCount } }: { result: TreeImportResult }): ReactElement {
  const { t } = useTranslation('tree');
  return (
    <>
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={t('import.errorCount', { count: errorCount })}
        message={t('import.errorsMessage')}
      />
      <MenuGroup>
        {errors.map(({ sheet, row, level, code, value }) => (
          <MenuRow
            key={`${sheet}:${row}:${level}`}
            title={joinDetails([
              t('import.row', { row: String(row) }),
              code !== 'malformed_row' && level !== 'tribe' && t(`import.columns.${level}`),
              sheet,
            ])}
            subtitle={t(`import.rowErrors.${code}`, { value })}
          />
        ))}
      </MenuGroup>
      {errorCount > errors.length && (
        <Text variant="bodySmall" color="textTertiary" align="center">
          {t('import.moreErrors')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  counts: { flexDirection: 'row', gap: spacing.sm },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
}));
