import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { FollowButton } from '../../../components/member/FollowButton';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { joinDetails } from '../../../utils/text';
import { AuthorLink } from '../AuthorLink';
import { useSoundName } from '../sounds/queries';
import type { Clip } from '../types';

const COLLAPSED_LINE_COUNT = 2;
const EXPANDED_LINE_COUNT = 12;

/** The author, the caption and the sound. A tap expands a long caption. */
export function ReelDetails({ reel, isNearby }: { reel: Clip; isNearby: boolean }): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const getSoundName = useSoundName();
  const [isExpanded, setIsExpanded] = useState(false);
  const soundName = reel.soundName ? getSoundName(reel.soundName) : t('reel.originalSound');
  return (
    <View style={styles.details}>
      <View style={styles.authorRow}>
        <AuthorLink author={reel.author} />
        {isNearby && !reel.isAuthorFollowed && <FollowButton member={reel.author} />}
      </View>
      {!!reel.caption && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.caption, isExpanded && styles.expandedCaption]}
        >
          <Text
            variant="bodySmall"
            weight="medium"
            color="onHero"
            numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : COLLAPSED_LINE_COUNT}
          >
            {reel.caption}
          </Text>
        </Pressable>
      )}
      <View style={styles.sound}>
        <Icon name="music-note" size={14} color="onHeroGold" />
        <Text variant="caption" color="onHero" numberOfLines={1} style={styles.soundName}>
          {joinDetails([soundName, formatTimeAgo(reel.createdAt)])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  details: { gap: spacing.sm, alignItems: 'flex-start', pointerEvents: 'box-none' },
  authorRow: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { maxWidth: '100%' },
  expandedCaption: { padding: spacing.sm, borderRadius: radii.input, backgroundColor: colors.scrim },
  sound: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.translucent,
  },
  soundName: { flexShrink: 1 },
}));
