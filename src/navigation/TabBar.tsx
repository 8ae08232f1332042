import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../components/ui/Icon';
import type { IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { createStyles } from '../theme/createStyles';
import type { TabParamList } from './types';

/** The bar's height above the bottom inset, for overlays that float over it. */
export const TAB_BAR_HEIGHT = 64;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  Live: { active: 'video', inactive: 'video-outline' },
  Rooms: { active: 'microphone', inactive: 'microphone-outline' },
  Reels: { active: 'play-box-multiple', inactive: 'play-box-multiple-outline' },
  More: { active: 'view-grid', inactive: 'view-grid-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();

  return (
    <View style={styles.backdrop}>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const isActive = index === state.index;
          const color = isActive ? 'action' : 'textTertiary';
          const selectTab = (): void => {
            // Lists listen for this event to scroll to the top.
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!isActive && !event.defaultPrevented) {
              navigation.navigate(name);
            }
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={isActive}
              onPress={selectTab}
              style={styles.tab}
            >
              <View style={[styles.pill, isActive && styles.activePill]}>
                <Icon name={TAB_ICONS[name][isActive ? 'active' : 'inactive']} size={23} color={color} />
              </View>
              <Text
                variant="micro"
                weight={isActive ? 'bold' : 'medium'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, shadows, spacing }) => ({
  backdrop: { backgroundColor: colors.canvas },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    boxShadow: isDark ? `0 -1px 0 ${colors.divider}` : shadows.docked,
  },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  pill: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 16 },
  activePill: { backgroundColor: colors.surfaceRaised },
}));
