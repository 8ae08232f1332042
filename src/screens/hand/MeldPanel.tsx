import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';
import { TableText } from '../games/table/TableLabel';
import { sumValues } from './arrangement';
import type { HandView } from './types';
import type { Arrangement } from './useArrangement';
import type { TurnActions } from './useTurnActions';

/** Where the threshold's mark stands on the bar. */
const THRESHOLD_FRACTION = 0.8;

interface MeldPanelProps {
  view: HandView;
  arrangement: Arrangement;
  actions: TurnActions;
}

/** The running total of the arranged groups, or what can be done with the selected cards. */
export function MeldPanel(props: MeldPanelProps): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const { selectedCards, clearSelection, sortHand } = props.arrangement;
  return selectedCards.length > 0 ? (
    <View style={styles.panel}>
      <SelectionAction {...props} />
      <IconButton
        icon="close"
        label={t('actions.clearSelection')}
        variant="raised"
        onPress={clearSelection}
      />
    </View>
  ) : (
    <View style={styles.panel}>
      <RunningTotal {...props} />
      <IconButton icon="sort" label={t('actions.sort')} variant="raised" onPress={sortHand} />
    </View>
  );
}

function SelectionAction({ arrangement, actions }: MeldPanelProps): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const [card, ...otherCards] = arrangement.selectedCards;
  if (otherCards.length > 0) {
    return (
      <Button
        label={t('actions.gather')}
        size="small"
        onPress={arrangement.gatherSelection}
        style={styles.fill}
      />
    );
  }
  if (card && actions.canDiscard) {
    return (
      <Button
        label={t('actions.discard')}
        icon="fire"
        size="small"
        onPress={() => actions.discardCard(card)}
        style={styles.fill}
      />
    );
  }
  return (
    <TableText color="textSecondary" numberOfLines={2} style={[styles.fill, styles.total]}>
      {t('hints.selectMore')}
    </TableText>
  );
}

function RunningTotal({ view, arrangement, actions }: MeldPanelProps): ReactElement {
  const { t } = useTranslation('hand');
  const styles = useStyles();
  const total = sumValues(arrangement.groups);
  const { requiredValue } = view;
  const isOpened = requiredValue === 0;
  const status = isOpened
    ? t('opened', { value: view.players[view.seat]?.openingValue })
    : t('total.required', { value: requiredValue });
  return (
    <View style={[styles.fill, styles.total]}>
      <View aria-live="polite" style={styles.line}>
        <TableText>{t(isOpened ? 'total.melds' : 'total.opening')}</TableText>
        <TableText variant="subtitle" color="goldText" style={styles.fill}>
          {formatNumber(total)}
        </TableText>
        {(isOpened || actions.isEnough) && <Icon name="check-circle" size={16} color="action" />}
        <TableText color={isOpened || actions.isEnough ? 'action' : 'textSecondary'}>{status}</TableText>
      </View>
      {!isOpened && (
        <View>
          <ProgressBar
            progress={(total / requiredValue) * THRESHOLD_FRACTION}
            label={t('total.progress', { total, value: requiredValue })}
            color={actions.isEnough ? 'goldAccent' : 'action'}
            height={6}
          />
          <View style={styles.mark} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.sheet + spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  total: { paddingStart: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mark: {
    position: 'absolute',
    start: `${THRESHOLD_FRACTION * 100}%`,
    top: -3,
    width: 3,
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
