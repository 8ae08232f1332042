import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme';
import { DirectionView } from './DirectionView';
import { MenuRow, type MenuRowProps } from './Menu';

interface SwitchRowProps extends Pick<MenuRowProps, 'title' | 'subtitle' | 'icon' | 'tint' | 'isDisabled'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ value, onValueChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MenuRow
      {...rowProps}
      trailing={
        <DirectionView direction="ltr">
          <Switch
            aria-label={rowProps.title}
            value={value}
            onValueChange={onValueChange}
            disabled={isDisabled}
            trackColor={{ false: colors.outline, true: colors.action }}
            thumbColor={colors.onHero}
          />
        </DirectionView>
      }
    />
  );
}
