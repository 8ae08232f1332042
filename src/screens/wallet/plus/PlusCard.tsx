import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../../components/ui/Gradient';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useCurrentUser } from '../../../services/session/currentUser';
import { gold } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';
import { PlusEmblem } from './PlusEmblem';

/** The entry to Plus on the More tab. */
export function PlusCard(): ReactElement {
  const { t } = useTranslation(['wallet', 'gifts']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { isPlus } = useCurrentUser();
  return (
    <Touchable onPress={() => navigation.navigate('Plus')} style={styles.card}>
      <Gradient name="gold" style={[StyleSheet.absoluteFill, styles.wash]} />
      <PlusEmblem size={40} />
      <View style={styles.texts}>
        <Text weight="bold">{t('plus.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('plus.summary')}
        </Text>
      </View>
      <Text variant="bodySmall" weight="bold">
        {t(isPlus ? 'plus.activeTag' : 'gifts:vip.subscribe')}
      </Text>
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: isDark ? gold[800] : gold[400],
    backgroundColor: colors.warningSoft,
    overflow: 'hidden',
  },
  wash: { opacity: isDark ? 0.14 : 0.26 },
  texts: { flex: 1 },
}));
