import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { MemberName } from '../../components/ui/MemberName';
import { Touchable } from '../../components/ui/Touchable';
import { openTarget } from '../../navigation/links';
import { MIN_TOUCH_TARGET, spacing } from '../../theme/tokens';
import type { Clip } from './types';

/** A clip's author, over its video. It opens their profile. */
export function AuthorLink({ author }: { author: Clip['author'] }): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={author.displayName}
      onPress={() => openTarget({ targetType: 'user', targetId: author.id })}
      style={styles.link}
    >
      <Avatar member={author} size={40} />
      <MemberName member={author} variant="body" weight="bold" color="onHero" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
