import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { CHILD_LEVELS } from '../types';

/** Rows of branch, sub-clan and family names, laid out as in the spreadsheet. */
export function PathTable({ rows }: { rows: readonly (readonly string[])[] }): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View style={[styles.row, styles.header]}>
        {CHILD_LEVELS.map((level) => (
          <Text key={level} variant="bodySmall" weight="bold" color="action" style={styles.cell}>
            {t(`import.columns.${level}`)}
          </Text>
        ))}
      </View>
      {rows.map((names, rowIndex) => (
        <View accessible key={rowIndex} style={styles.row}>
          {CHILD_LEVELS.map((level, column) => (
            <Text key={level} variant="bodySmall" style={styles.cell}>
              {names[column]}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  table: {
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  header: { borderTopWidth: 0, backgroundColor: colors.surfaceRaised },
  cell: { flex: 1 },
}));
