import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { HeroCard } from '../../components/ui/HeroCard';
import { Icon } from '../../components/ui/Icon';
import { MemberName } from '../../components/ui/MemberName';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { openTarget } from '../../navigation/links';
import { useTribe } from '../../services/api/useTribe';
import { useCurrentUser } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const user = useCurrentUser();
  const tribeName = useTribe().data?.name;
  const subtitle = user.lineage || tribeName;

  return (
    <HeroCard
      accessibilityLabel={t('more.openProfile')}
      onPress={() => openTarget({ targetType: 'user', targetId: user.id })}
      style={styles.card}
    >
      <Avatar member={user} size={64} tint="green" style={styles.avatar} />
      <View style={styles.texts}>
        <MemberName member={user} variant="subtitle" color="onHero" numberOfLines={2} />
        <View style={styles.details}>
          {!!subtitle && (
            <Text variant="bodySmall" color="onHeroSecondary" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
          <Tag tone="translucent" icon="star-four-points" label={formatNumber(user.reputation)} />
        </View>
      </View>
      <Icon name="chevron-right" color="onHero" />
    </HeroCard>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  avatar: { borderWidth: 2, borderColor: colors.onHeroSecondary },
  texts: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  subtitle: { flexShrink: 1 },
}));
