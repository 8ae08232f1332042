import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Gradient } from '../../components/ui/Gradient';
import { MemberName } from '../../components/ui/MemberName';
import { SaduBand, SaduDiamond } from '../../components/ui/Sadu';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useCurrentUser } from '../../services/session/currentUser';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import type { LiveStream } from './queries';

export const COLUMN_COUNT = 2;
const SKELETON_KEYS = [1, 2, 3, 4];

function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * spacing.gutter - spacing.listGap) / COLUMN_COUNT);
}

export function StreamCard({ stream, onPress }: { stream: LiveStream; onPress: () => void }): ReactElement {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const width = useCardWidth();
  const { host, title, viewerCount } = stream;
  const isOwn = useCurrentUser().id === host.id;
  // The id picks the colour, so that a card keeps it when the list changes.
  const gradient = stream.id.charCodeAt(stream.id.length - 1) % 2 === 0 ? 'hero' : 'clay';

  return (
    <Touchable
      aria-label={joinDetails([title, host.displayName, t('viewerCount', { count: viewerCount })])}
      onPress={onPress}
      style={[styles.card, { width }]}
    >
      <Gradient name={gradient} style={StyleSheet.absoluteFill} />
      <View style={styles.tags}>
        <Tag tone="live" icon="access-point" label={t('badge')} />
        <Tag tone="translucent" icon="eye-outline" label={formatNumber(viewerCount)} />
      </View>
      <View style={styles.portrait}>
        <SaduDiamond size={width} opacity={0.14} />
        <View style={styles.ring}>
          <Avatar member={host} size={72} />
        </View>
      </View>
      <SaduBand height={10} />
      <View style={styles.caption}>
        <Text variant="bodySmall" weight="bold" color="onHero" numberOfLines={2}>
          {title}
        </Text>
        {isOwn ? (
          <Text variant="caption" weight="medium" color="onHeroGold">
            {t('list.ownStream')}
          </Text>
        ) : (
          <MemberName
            member={host}
            variant="caption"
            weight="regular"
            color="onHeroSecondary"
            numberOfLines={1}
          />
        )}
      </View>
    </Touchable>
  );
}

export function StreamCardSkeletons(): ReactElement {
  const styles = useStyles();
  const width = useCardWidth();
  return (
    <View style={styles.skeletons}>
      {SKELETON_KEYS.map((key) => (
        <View key={key} style={[styles.card, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: { minHeight: 248, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.skeleton },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  portrait: { height: 116, alignItems: 'center', justifyContent: 'center' },
  ring: { padding: 3, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.onHeroGold },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.scrim,
  },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.listGap },
}));
