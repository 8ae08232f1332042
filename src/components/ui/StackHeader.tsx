import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** One or two `IconButton`s. */
  trailing?: ReactNode;
  /** `transparent` lies on the canvas, and `hero` on a gradient or video. */
  variant?: 'paper' | 'transparent' | 'hero';
  /** Defaults to going back. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  trailing,
  variant = 'paper',
  onBack,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // Measured so that a long title shrinks instead of running under the buttons.
  const [actionsWidth, setActionsWidth] = useState(0);
  const isOnHero = variant === 'hero';
  return (
    <View style={[styles.header, variant === 'paper' && styles.paper, { paddingTop: insets.top + 6 }]}>
      <View style={styles.side}>
        <IconButton
          icon="arrow-left"
          label={t('actions.back')}
          variant={isOnHero ? 'translucent' : 'surface'}
          onPress={onBack ?? navigation.goBack}
        />
      </View>
      <View style={styles.titles}>
        {!!title && (
          <Text
            role="heading"
            variant="title"
            align="center"
            color={isOnHero ? 'onHero' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text
            variant="caption"
            align="center"
            color={isOnHero ? 'onHeroSecondary' : 'textTertiary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing, { minWidth: Math.max(MIN_TOUCH_TARGET, actionsWidth) }]}>
        <View onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)} style={styles.actions}>
          {trailing}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  paper: { backgroundColor: colors.surface, borderBottomWidth: 1, borderBottomColor: colors.divider },
  // Equal sides keep the title centred, whatever the number of trailing buttons.
  side: { flex: 1, minWidth: MIN_TOUCH_TARGET, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flexShrink: 1 },
  subtitle: { marginTop: -spacing.xs },
}));
