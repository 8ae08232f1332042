import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Avatar, type AvatarMember } from '../../../components/ui/Avatar';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useChannelInvalidation } from '../../../services/realtime/useChannel';
import { useCurrentUser } from '../../../services/session/currentUser';
import { createStyles } from '../../../theme/createStyles';
import { getGivenName } from '../../../utils/text';
import type { StoryGroup } from '../types';
import { PendingUploads } from '../uploads/PendingUploads';
import { useActiveStories } from './useActiveStories';

const AVATAR_SIZE = 56;
const ITEM_WIDTH = 70;

/** The row at the top of Home. It extends over the screen's gutters. */
export function StoriesRow(): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { groups, loadNextPage } = useActiveStories();
  useChannelInvalidation('feed', { 'story.changed': ['/stories'] });
  // In right-to-left layout a list can report its end at rest, again and again. Each scroll allows one request.
  const hasScrolled = useRef(false);

  const ownGroup = groups.find(({ author }) => author.id === user.id);
  const openCamera = (): void => navigation.navigate('ClipCapture', { kind: 'story' });
  const openStories = (authorId: string): void => navigation.navigate('Stories', { authorId });
  const handleEndReached = (): void => {
    if (hasScrolled.current) {
      hasScrolled.current = false;
      loadNextPage();
    }
  };

  const ownItem = (
    <View>
      <StoryRing
        member={user}
        group={ownGroup}
        name={t('story.yours')}
        onPress={ownGroup ? () => openStories(user.id) : openCamera}
      />
      <IconButton
        icon="plus"
        variant="primary"
        size={26}
        label={t('story.create')}
        onPress={openCamera}
        style={styles.add}
      />
    </View>
  );

  return (
    <>
      <FlatList
        horizontal
        testID="stories-row"
        data={groups.filter((group) => group !== ownGroup)}
        keyExtractor={({ author }) => author.id}
        renderItem={({ item }) => (
          <StoryRing
            member={item.author}
            group={item}
            name={item.author.displayName}
            shortName={getGivenName(item.author.displayName)}
            onPress={() => openStories(item.author.id)}
          />
        )}
        ListHeaderComponent={ownItem}
        ListEmptyComponent={
          <Text variant="bodySmall" color="textSecondary" style={styles.hint}>
            {t('story.emptyHint')}
          </Text>
        }
        onScroll={() => (hasScrolled.current = true)}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.items}
      />
      <PendingUploads />
    </>
  );
}

interface StoryRingProps {
  member: AvatarMember;
  group: StoryGroup | undefined;
  name: string;
  shortName?: string;
  onPress: () => void;
}

function StoryRing({ member, group, name, shortName = name, onPress }: StoryRingProps): ReactElement {
  const { t } = useTranslation('reels');
  const styles = useStyles();
  const hasUnseen = group?.stories.some((story) => !story.isViewed) ?? false;
  return (
    <Touchable
      aria-label={hasUnseen ? t('story.unseenLabel', { name }) : name}
      onPress={onPress}
      style={styles.item}
    >
      <View style={[styles.ring, group && styles.seenRing, hasUnseen && styles.unseenRing]}>
        <Avatar member={member} size={AVATAR_SIZE} />
      </View>
      <Text
        variant="caption"
        weight={hasUnseen ? 'bold' : 'regular'}
        color={hasUnseen ? 'text' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {shortName}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  row: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  items: { gap: spacing.xxs, paddingHorizontal: spacing.md },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: spacing.xxs },
  name: { width: ITEM_WIDTH - spacing.xs },
  ring: { padding: 2.5, borderWidth: 2.5, borderRadius: radii.pill, borderColor: 'transparent' },
  seenRing: { borderColor: isDark ? colors.divider : colors.skeleton },
  unseenRing: { borderColor: colors.action },
  add: { position: 'absolute', top: 42, end: 0, borderWidth: 2, borderColor: colors.canvas },
  hint: { width: 240, alignSelf: 'center', paddingStart: spacing.sm, paddingBottom: spacing.lg },
}));
