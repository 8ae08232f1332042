import type { ReactElement } from 'react';
import type { TintName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that performs an action and has no selected state. */
  isSelected?: boolean;
  /** Fills an unselected chip, as for phrases and suggestions. */
  tint?: TintName;
  icon?: IconName;
  isDisabled?: boolean;
}

export const CHIP_HIT_SLOP = 4;

export function Chip({
  label,
  onPress,
  isSelected,
  tint,
  icon,
  isDisabled = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const tintColors = tint && tints[tint];
  const color = isSelected ? colors.onAction : (tintColors?.text ?? colors.textSecondary);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      hitSlop={CHIP_HIT_SLOP}
      onPress={() => onPress()}
      style={[
        styles.chip,
        tintColors && { backgroundColor: tintColors.fill, borderColor: tintColors.fill },
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size={16} style={{ color }} />}
      <Text variant="bodySmall" weight={isSelected ? 'bold' : 'medium'} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 36,
    minWidth: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  disabled: { opacity: 0.5 },
}));
