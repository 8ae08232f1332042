import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDirection } from '../../i18n/direction';
import type { Schemas } from '../../services/api/types';
import { createStyles } from '../../theme/createStyles';
import { applyBaseDirection, isolateText } from '../../utils/bidi';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { ChatEntry } from './chatStore';

export interface ChatRowProps {
  entry: ChatEntry;
  /** `messageId` is absent for a highlight, which cannot be reported. */
  onPressAuthor: (author: Schemas['Member'], messageId?: string) => void;
}

export const ChatRow = memo(function Row({ entry, onPressAuthor }: ChatRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const direction = useDirection();

  if (entry.kind === 'notice') {
    return (
      <View style={[styles.bubble, styles.notice]}>
        <Icon name={entry.icon} size={16} color="textTertiary" />
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {entry.text}
        </Text>
      </View>
    );
  }

  const { author, text } = entry;
  const isHighlight = entry.kind === 'highlight';
  return (
    <Touchable
      aria-label={t('memberMessage', { name: author.displayName, text })}
      hitSlop={4}
      onPress={() => onPressAuthor(author, isHighlight ? undefined : entry.id)}
      style={[styles.bubble, isHighlight && styles.highlight]}
    >
      <Avatar member={author} size={28} style={styles.avatar} />
      <Text variant="bodySmall" color={isHighlight ? 'goldText' : 'text'} style={styles.text}>
        <Text weight="bold" color={isHighlight ? 'goldText' : 'action'}>
          {applyBaseDirection(isolateText(author.displayName, direction), direction)}
        </Text>{' '}
        {author.isPlus && (
          <>
            <Icon name="check-decagram" size={14} color="goldAccent" />{' '}
          </>
        )}
        {isolateText(text, direction)}
      </Text>
      {isHighlight && entry.trailing}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 3,
    paddingStart: 3,
    paddingEnd: spacing.md,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.scrimStrong,
  },
  notice: { paddingStart: spacing.md, paddingVertical: spacing.xs },
  highlight: { borderColor: colors.goldAccent },
  avatar: { alignSelf: 'flex-start' },
  text: { flexShrink: 1 },
}));
