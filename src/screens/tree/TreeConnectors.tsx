import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Path, Svg } from 'react-native-svg';
import { useDirection } from '../../i18n/direction';
import { green } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import type { RowPosition } from './treeRows';

/** The gap above each row, which the connectors cross. */
export const ROW_GAP = 6;
export const ROW_HEIGHT = 50;

const INDENT = 26;
const LINE_OFFSET = 14;
const CORNER_RADIUS = 8;
const ELBOW_Y = ROW_GAP + ROW_HEIGHT / 2;

export function getIndent(depth: number): number {
  return depth * INDENT;
}

interface TreeConnectorsProps extends RowPosition {
  isHighlighted: boolean;
}

/** Draws the lines that pass a row and the elbow that reaches it, in the indent before the row. */
export function TreeConnectors({ hasNextSiblings, isHighlighted }: TreeConnectorsProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isMirrored = useDirection() === 'rtl';
  const depth = hasNextSiblings.length;
  const width = getIndent(depth);
  const lineColor = isDark ? green[600] : green[300];
  const elbowX = getIndent(depth - 1) + LINE_OFFSET;
  return (
    <View aria-hidden style={[styles.gutter, { width }, isMirrored && styles.mirrored]}>
      <Svg width={width} height="100%">
        {hasNextSiblings.map((hasNextSibling, level) => {
          const x = getIndent(level) + LINE_OFFSET;
          return (
            hasNextSibling && (
              <Line key={level} x1={x} x2={x} y1={0} y2="100%" stroke={lineColor} strokeWidth={1.5} />
            )
          );
        })}
        <Path
          d={`M${elbowX} 0V${ELBOW_Y - CORNER_RADIUS}q0 ${CORNER_RADIUS} ${CORNER_RADIUS} ${CORNER_RADIUS}H${width}`}
          fill="none"
          stroke={isHighlighted ? colors.action : lineColor}
          strokeWidth={isHighlighted ? 3 : 1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  gutter: { position: 'absolute', top: 0, bottom: 0, start: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
