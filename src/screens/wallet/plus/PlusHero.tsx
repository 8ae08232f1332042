import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../../components/ui/Gradient';
import { SaduBand, SaduSides } from '../../../components/ui/Sadu';
import { Text } from '../../../components/ui/Text';
import { gold } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { PlusEmblem } from './PlusEmblem';

export function PlusHero({ isPlus }: { isPlus: boolean }): ReactElement {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const textKey = isPlus ? 'active' : 'offer';
  return (
    <View style={styles.hero}>
      <Gradient name="gold" style={StyleSheet.absoluteFill} />
      <SaduSides size={190} top={-8} opacity={0.22} />
      <View style={styles.content}>
        <View style={styles.ring}>
          <PlusEmblem size={72} />
        </View>
        <Text role="heading" variant="display" color="onGold" align="center">
          {t(`plus.${textKey}.title`)}
        </Text>
        <Text variant="bodySmall" weight="medium" color="onGold" align="center">
          {t(`plus.${textKey}.message`)}
        </Text>
      </View>
      <SaduBand height={26} baseColor={gold[800]} accentColor={gold[100]} opacity={0.6} />
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  hero: { borderRadius: radii.card, overflow: 'hidden' },
  content: { alignItems: 'center', padding: spacing.lg },
  ring: { marginBottom: spacing.xs, padding: 5, borderRadius: radii.pill, backgroundColor: gold[300] },
}));
