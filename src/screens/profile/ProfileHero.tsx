import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { MemberName } from '../../components/ui/MemberName';
import { SaduBand } from '../../components/ui/Sadu';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { green } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import type { TreePathNode } from '../tree/types';
import type { Profile } from './queries';

const AVATAR_SIZE = 96;
const AVATAR_BORDER_WIDTH = 4;
const BAND_HEIGHT = 48;

/** Continues the screen's header, so it cancels the padding of the scrolling content around it. */
export function ProfileHero({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { member, lineage, treePath, isFollower } = profile;
  return (
    <View style={styles.hero}>
      <View style={styles.band}>
        <SaduBand height={BAND_HEIGHT} opacity={0.55} />
      </View>
      <View style={styles.avatarBorder}>
        <Avatar member={member} size={AVATAR_SIZE} />
      </View>
      <View style={styles.names}>
        <MemberName member={member} variant="headline" numberOfLines={2} />
        {!!lineage && (
          <Text variant="bodySmall" color="textSecondary" align="center">
            {lineage}
          </Text>
        )}
      </View>
      {isFollower && <Tag tone="slate" label={t('followsYou')} />}
      {treePath.length > 0 && <TreePathPills path={treePath} />}
    </View>
  );
}

function TreePathPills({ path }: { path: readonly TreePathNode[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.path}>
      {path.map((node, index) => (
        <View key={node.id} style={styles.pathStep}>
          {index > 0 && <Icon name="chevron-right" size={16} color="textTertiary" />}
          <Tag label={node.name} tone={index === path.length - 1 ? 'action' : 'green'} style={styles.pill} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  hero: { alignItems: 'center', gap: spacing.sm, marginTop: -spacing.md },
  band: {
    position: 'absolute',
    top: 0,
    start: -spacing.gutter,
    end: -spacing.gutter,
    backgroundColor: green[800],
  },
  avatarBorder: { padding: AVATAR_BORDER_WIDTH, borderRadius: radii.pill, backgroundColor: colors.canvas },
  names: { alignSelf: 'stretch', alignItems: 'center' },
  path: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
  },
  pathStep: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  pill: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.row },
}));
