import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { CursorList } from '../../../services/api/useCursorList';
import type { Reply } from '../topic';
import { useReplies, type ThreadAnchor } from './queries';

const SCROLL_DELAY_MS = 100;
/** Rows render in batches, and each batch can move the reply that the list has just scrolled to. */
const LAYOUT_DURATION_MS = 3000;

interface ThreadPosition {
  replies: CursorList<Reply>;
  /** The reply to highlight. */
  focusedId: string | undefined;
  /** Scrolls to a reply, after loading its page if necessary. */
  showReply: (replyId: string) => void;
  /** Scrolls to a reply that was just added to the end of the thread. */
  showNewReply: (replyId: string) => void;
  showFirstPage: () => void;
  showLastPage: () => void;
  listProps: { ref: RefObject<FlatList<Reply> | null> } & Pick<
    FlatListProps<Reply>,
    'onScrollToIndexFailed' | 'onContentSizeChange' | 'onScrollBeginDrag'
  >;
}

/** Decides which pages of a thread are loaded, and scrolls its list to the requested reply. */
export function useThreadPosition(topicId: string, initialReplyId: string | undefined): ThreadPosition {
  const listRef = useRef<FlatList<Reply>>(null);
  const [anchor, setAnchor] = useState<ThreadAnchor>({ replyId: initialReplyId });
  // Each request is a new object, so that asking for the same reply scrolls again.
  const [focus, setFocus] = useState(anchor);
  const scrolledFocus = useRef<ThreadAnchor | null>(null);
  const layoutEndsAtMs = useRef(0);
  const replies = useReplies(topicId, anchor);
  const items = replies.data ?? [];
  const focusIndex = focus.isLastPage
    ? items.length - 1
    : items.findIndex((reply) => reply.id === focus.replyId);

  useEffect(() => {
    if (focusIndex < 0 || scrolledFocus.current === focus) {
      return undefined;
    }
    // The delay lets the list measure the rows that it has just rendered.
    const timer = setTimeout(() => {
      scrolledFocus.current = focus;
      layoutEndsAtMs.current = Date.now() + LAYOUT_DURATION_MS;
      listRef.current?.scrollToIndex({ index: focusIndex, viewPosition: 0.3 });
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focus, focusIndex]);

  const repeatScroll = (): void => setFocus((current) => ({ ...current }));
  const openAnchor = (newAnchor: ThreadAnchor): void => {
    setAnchor(newAnchor);
    setFocus({ ...newAnchor });
  };

  return {
    replies,
    focusedId: focus.replyId,
    showReply: (replyId) =>
      (items.some((reply) => reply.id === replyId) ? setFocus : openAnchor)({ replyId }),
    showNewReply: (replyId) => (replies.hasNextPage ? openAnchor : setFocus)({ replyId }),
    showFirstPage: () => openAnchor({}),
    showLastPage: () => openAnchor({ isLastPage: true }),
    listProps: {
      ref: listRef,
      // The row is not rendered yet. Scrolling towards it renders it, and the new request tries again.
      onScrollToIndexFailed: () => {
        listRef.current?.scrollToEnd({ animated: false });
        repeatScroll();
      },
      onContentSizeChange: () => {
        if (Date.now() < layoutEndsAtMs.current) {
          repeatScroll();
        }
      },
      onScrollBeginDrag: () => {
        layoutEndsAtMs.current = 0;
      },
    },
  };
}
