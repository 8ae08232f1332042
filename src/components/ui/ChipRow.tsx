import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Chip, CHIP_HIT_SLOP } from './Chip';
import type { IconName } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChipRowProps {
  children: ReactNode;
  /** True wraps onto several lines, as in forms. Otherwise the row scrolls from edge to edge. */
  isWrapping?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ children, isWrapping = false, style }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (isWrapping) {
    return <View style={[styles.wrappingRow, style]}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.scrollingRow}
    >
      {children}
    </ScrollView>
  );
}

interface ChipSelectProps<Value> extends Omit<ChipRowProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of chips of which one is selected. */
export function ChipSelect<Value>({
  options,
  value,
  onChange,
  ...rowProps
}: ChipSelectProps<Value>): ReactElement {
  return (
    <ChipRow {...rowProps}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: CHIP_HIT_SLOP },
}));
