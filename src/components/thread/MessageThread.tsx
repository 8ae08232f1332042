import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { invalidateQueries } from '../../services/api/queryKeys';
import { createStyles } from '../../theme/createStyles';
import { formatNumber } from '../../utils/numbers';
import { PagedList } from '../ui/PagedList';
import { SkeletonRows } from '../ui/Skeleton';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { ThreadComposer } from './ThreadComposer';
import { ThreadMessageMenu } from './ThreadMessageMenu';
import { ThreadMessageRow } from './ThreadMessageRow';
import { getThreadQueryKeys, useThreadMessages, type ThreadMessage, type ThreadSubject } from './queries';
import { THREAD_TINTS, type ThreadTone } from './tones';

interface MessageThreadProps {
  subject: ThreadSubject;
  tone: ThreadTone;
  messageCount: number;
  /** The subject's own content, which scrolls above the messages. */
  children: ReactNode;
  /** Shown at the end of the thread's title row. */
  summary?: ReactNode;
}

/** The body of a detail screen: its subject, the congratulations or condolences, and the composer. */
export function MessageThread({
  subject,
  tone,
  messageCount,
  children,
  summary,
}: MessageThreadProps): ReactElement {
  const { t } = useTranslation('thread');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const messages = useThreadMessages(subject);
  // The message outlives `isMenuVisible`, because the menu's action runs after the menu has closed.
  const [menuMessage, setMenuMessage] = useState<ThreadMessage | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const tint = THREAD_TINTS[tone];

  const openMenu = (message: ThreadMessage): void => {
    setMenuMessage(message);
    setIsMenuVisible(true);
  };

  const header = (
    <View style={styles.header}>
      {children}
      <View style={styles.titleRow}>
        <Text role="heading" variant="subtitle">
          {t(`${tone}.title`)}
        </Text>
        {messageCount > 0 && <Tag label={formatNumber(messageCount)} tone={tint} />}
        <View style={styles.summary}>{summary}</View>
      </View>
    </View>
  );

  return (
    <>
      <PagedList
        isInline
        query={messages}
        header={header}
        skeleton={<SkeletonRows rowCount={2} />}
        getKey={(message) => message.id}
        renderItem={(message) => (
          <ThreadMessageRow message={message} tone={tone} onOpenMenu={() => openMenu(message)} />
        )}
        empty={{
          icon: 'message-text-outline',
          tint,
          title: t(`${tone}.emptyTitle`),
          message: t(`${tone}.emptyMessage`),
        }}
        onRefresh={() => invalidateQueries(queryClient, getThreadQueryKeys(subject))}
      />
      <ThreadComposer subject={subject} tone={tone} />
      {menuMessage && (
        <ThreadMessageMenu
          subject={subject}
          message={menuMessage}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.listGap },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  summary: { flexGrow: 1, alignItems: 'flex-end' },
}));
