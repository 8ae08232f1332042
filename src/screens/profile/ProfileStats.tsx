import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';
import type { Profile } from './queries';

export function ProfileStats({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { member } = profile;
  const counts = { followers: profile.followerCount, following: profile.followingCount };
  return (
    <Card style={styles.card}>
      {(['followers', 'following'] as const).map((list) => (
        <Touchable
          key={list}
          aria-label={t('common:labelWithCount', { label: t(`lists.${list}.title`), total: counts[list] })}
          onPress={() => navigation.navigate('Follows', { userId: member.id, list })}
          style={[styles.stat, styles.divided]}
        >
          <Stat value={counts[list]} label={t(`lists.${list}.title`)} />
        </Touchable>
      ))}
      <View accessible style={styles.stat}>
        <Stat value={member.reputation} label={t('reputation')} icon="star-four-points" />
      </View>
    </Card>
  );
}

function Stat({ value, label, icon }: { value: number; label: string; icon?: IconName }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.value}>
        {icon && <Icon name={icon} size={16} color="action" />}
        <Text variant="subtitle" color={icon ? 'action' : 'text'} maxFontSizeMultiplier={1.4}>
          {formatNumber(value)}
        </Text>
      </View>
      <Text variant="caption" color="textTertiary" align="center">
        {label}
      </Text>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: spacing.md },
  stat: { flex: 1, alignItems: 'center' },
  divided: { borderEndWidth: 1, borderColor: colors.divider },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
