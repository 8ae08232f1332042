import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TintName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tint?: TintName;
  size?: number;
}

export function IconDisc({ icon, tint = 'green', size = 48 }: IconDiscProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: tints[tint].fill },
      ]}
    >
      <Icon name={icon} size={size / 2} tint={tint} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
