import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { formatTimeAgo } from '../../utils/relativeTime';
import { useNow } from '../../utils/useNow';
import { Avatar } from '../ui/Avatar';
import { IconButton } from '../ui/IconButton';
import { MemberName } from '../ui/MemberName';
import { Text } from '../ui/Text';
import type { ThreadMessage } from './queries';
import type { ThreadTone } from './tones';

interface ThreadMessageRowProps {
  message: ThreadMessage;
  tone: ThreadTone;
  onOpenMenu: () => void;
}

export function ThreadMessageRow({ message, tone, onOpenMenu }: ThreadMessageRowProps): ReactElement {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const now = useNow();
  const isCondolence = tone === 'condolence';
  // A condolence shows no gold, so it hides the Plus badge and the avatar's own tint.
  const author = isCondolence ? { ...message.author, isPlus: false } : message.author;
  return (
    <View style={styles.row}>
      <Avatar member={author} size={36} tint={isCondolence ? 'slate' : undefined} />
      <View style={styles.content}>
        <View style={styles.byline}>
          <MemberName member={author} />
          <Text variant="caption" color="textTertiary">
            {formatTimeAgo(message.createdAt, now)}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary" selectable>
          {message.text}
        </Text>
      </View>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        size={32}
        color="textTertiary"
        label={t('messageOptions', { name: author.displayName })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
