import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { createStyles } from '../../theme/createStyles';
import { Chip } from '../ui/Chip';
import { ChatRow, type ChatRowProps } from './ChatRow';
import type { Chat, ChatEntry } from './chatStore';

interface ChatListProps extends Pick<ChatRowProps, 'onPressAuthor'> {
  chat: Chat;
  /** Must give the list a height, such as `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

const SCROLLED_BACK_OFFSET = 40;

/** Shows the newest entry at the bottom. While the member reads older entries, the list stays still. */
export function ChatList({ chat, onPressAuthor, style }: ChatListProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const listRef = useRef<FlatList<ChatEntry>>(null);
  const entries = useStore(chat.store, (state) => state.entries);
  const [pausedEntries, setPausedEntries] = useState<readonly ChatEntry[] | null>(null);
  const renderItem = useCallback(
    ({ item }: { item: ChatEntry }) => <ChatRow entry={item} onPressAuthor={onPressAuthor} />,
    [onPressAuthor],
  );

  return (
    <View style={style}>
      <FlatList
        ref={listRef}
        inverted
        aria-label={t('title')}
        data={pausedEntries ?? entries}
        renderItem={renderItem}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setPausedEntries((paused) => (contentOffset.y > SCROLLED_BACK_OFFSET ? (paused ?? entries) : null))
        }
        windowSize={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      {pausedEntries !== null && pausedEntries !== entries && (
        <View style={styles.newMessages}>
          <Chip
            isSelected
            icon="arrow-down"
            label={t('newMessages')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  newMessages: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
}));
