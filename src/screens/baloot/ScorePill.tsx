import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { tablePalette } from '../games/palette';
import { TableText } from '../games/table/TableLabel';
import { splitByTeam } from './round';
import type { BalootView } from './types';

export function ScorePill({ view }: { view: BalootView }): ReactElement {
  const { t } = useTranslation('baloot');
  const styles = useStyles();
  const { us, them } = splitByTeam(view.scores, view.seat);
  return (
    <View accessible role="status" aria-label={t('score', { us, them })} style={styles.pill}>
      <TableText color="action">{t('us')}</TableText>
      <TableText variant="title" color="action">
        {us}
      </TableText>
      <View style={styles.diamond} />
      <TableText variant="title">{them}</TableText>
      <TableText color="textSecondary">{t('them')}</TableText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: tablePalette.rim,
    backgroundColor: colors.surface,
  },
  diamond: {
    width: 8,
    height: 8,
    marginHorizontal: spacing.xs,
    backgroundColor: tablePalette.rimLine,
    transform: [{ rotate: '45deg' }],
  },
}));
