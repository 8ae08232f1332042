import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';

interface FooterButtonProps {
  icon: IconName;
  text: string;
  label?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** An icon with a count or a word, under a topic or a reply. */
export function FooterButton({
  icon,
  text,
  label = text,
  isSelected,
  isDisabled,
  onPress,
}: FooterButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'action' : 'textSecondary';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={20} color={color} />
      <Text variant="bodySmall" weight={isSelected ? 'bold' : 'medium'} color={color}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
  },
}));
