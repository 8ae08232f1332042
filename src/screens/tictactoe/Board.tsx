import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { DirectionView } from '../../components/ui/DirectionView';
import { HeroCard } from '../../components/ui/HeroCard';
import { Touchable } from '../../components/ui/Touchable';
import type { Schemas } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { durations } from '../../theme/tokens';
import { tablePalette } from '../games/palette';
import { useTable } from '../games/table/TableContext';
import { getMarkName, Mark } from './Mark';

const SIDE_INDEXES = [0, 1, 2];
const MAX_BOARD_SIZE = 380;
const MARK_SHARE_OF_BOARD = 0.18;

interface CellProps {
  view: Schemas['TicTacToeView'];
  row: number;
  column: number;
  markSize: number;
}

function Cell({ view, row, column, markSize }: CellProps): ReactElement {
  const { t } = useTranslation('tictactoe');
  const styles = useStyles();
  const { canAct, playMove } = useTable();
  const cell = row * SIDE_INDEXES.length + column;
  const seat = view.cells[cell] ?? -1;
  const markName = getMarkName(seat);
  return (
    <Touchable
      role="button"
      aria-label={t('cell', { row: row + 1, column: column + 1, mark: t(`marks.${markName}`) })}
      disabled={!canAct || !view.legalCells.includes(cell)}
      onPress={() => playMove({ cell })}
      style={[styles.cell, view.winningLine.includes(cell) && styles.winningCell]}
    >
      {markName !== 'empty' && (
        <Animated.View entering={ZoomIn.duration(durations.normal)}>
          <Mark seat={seat} size={markSize} />
        </Animated.View>
      )}
    </Touchable>
  );
}

/** The largest square that fits the free space. It is never mirrored, so both players see one board. */
export function Board({ view }: { view: Schemas['TicTacToeView'] }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(layout.width, layout.height, MAX_BOARD_SIZE))
      }
    >
      <HeroCard style={[styles.board, { width: size, height: size }]}>
        {SIDE_INDEXES.map((row) => (
          <DirectionView key={row} direction="ltr" style={styles.row}>
            {SIDE_INDEXES.map((column) => (
              <Cell
                key={column}
                view={view}
                row={row}
                column={column}
                markSize={size * MARK_SHARE_OF_BOARD}
              />
            ))}
          </DirectionView>
        ))}
      </HeroCard>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: spacing.gutter },
  board: { position: 'absolute', gap: spacing.sm, padding: spacing.md },
  row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
    borderWidth: 3,
    borderColor: 'transparent',
    backgroundColor: tablePalette.label,
  },
  winningCell: { borderColor: colors.goldAccent },
}));
