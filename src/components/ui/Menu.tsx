import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { TintName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { Card } from './Card';
import { CountBadge } from './CountBadge';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one card, with a divider between them. */
export function MenuGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  return (
    <Card isPadded={false} style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

export interface MenuRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tint?: TintName;
  /** Replaces the icon, for example with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows. */
  trailing?: ReactNode;
  value?: string;
  count?: number;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function MenuRow({
  title,
  subtitle,
  icon,
  tint,
  leading,
  trailing,
  value,
  count = 0,
  isDestructive = false,
  isDisabled = false,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const label = [title, subtitle, value, count].filter(Boolean).join(t('listSeparator'));
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tint={isDestructive ? 'clay' : tint} size={40} />)}
      <View style={styles.texts}>
        <Text weight="medium" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <Text variant="bodySmall" color="textTertiary">
          {value}
        </Text>
      )}
      <CountBadge count={count} />
      {trailing ?? (onPress && <Icon name="chevron-right" size={22} color="textTertiary" />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={trailing ? undefined : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

interface MenuLinkProps {
  leading: ReactNode;
  children: ReactNode;
  onPress: () => void;
}

/** A row that opens a screen, for texts that `MenuRow`'s title and subtitle cannot express. */
export function MenuLink({ leading, children, onPress }: MenuLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {leading}
      <View style={styles.texts}>{children}</View>
      <Icon name="chevron-right" size={22} color="textTertiary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.5 },
}));
