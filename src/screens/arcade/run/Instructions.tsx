import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import type { ArcadeGame } from '../games';

export function Instructions({ game }: { game: ArcadeGame }): ReactElement {
  const { t } = useTranslation('arcade');
  const instructions: { icon: IconName; text: string }[] = [
    { icon: 'gesture-swipe', text: t(`${game}.steerHint`) },
    { icon: 'coffee-outline', text: t(`${game}.growHint`) },
    { icon: 'alert-outline', text: t(`${game}.dangerHint`) },
    { icon: 'robot-outline', text: t('hint.bots') },
  ];
  return (
    <View style={styles.list}>
      {instructions.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <IconDisc icon={icon} tint="green" size={36} />
          <Text variant="bodySmall" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
