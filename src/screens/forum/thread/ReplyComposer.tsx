import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageComposer } from '../../../components/form/MessageComposer';
import { Banner } from '../../../components/ui/Banner';
import { BottomBar } from '../../../components/ui/BottomBar';
import { IconButton } from '../../../components/ui/IconButton';
import type { InputProps } from '../../../components/ui/Input';
import { spacing } from '../../../theme/tokens';
import { NextLetter } from '../card/VersePanel';
import { getReplyLimit, type Reply, type Topic } from '../topic';
import { useCreateReply } from './queries';
import { ReplyExcerpt } from './ReplyExcerpt';
import type { Quote } from './useQuoteDraft';

interface ReplyComposerProps {
  topic: Topic;
  quote: Quote;
  inputRef: InputProps['ref'];
  onRemoveQuote: () => void;
  onSent: (reply: Reply) => void;
}

export function ReplyComposer({
  topic,
  quote,
  inputRef,
  onRemoveQuote,
  onSent,
}: ReplyComposerProps): ReactElement {
  const { t } = useTranslation('forum');
  const createReply = useCreateReply(topic.id, quote?.id);
  if (topic.isLocked) {
    return (
      <BottomBar>
        <Banner icon="lock-outline" title={t('errors.topic_locked')} />
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      {topic.nextLetter !== undefined && <NextLetter letter={topic.nextLetter} />}
      {quote && (
        <View style={styles.quoteRow}>
          <View style={styles.quote}>
            <ReplyExcerpt excerpt={quote} />
          </View>
          <IconButton
            icon="close"
            variant="plain"
            size={48}
            label={t('thread.removeQuote')}
            onPress={onRemoveQuote}
          />
        </View>
      )}
      <MessageComposer
        draftKey={`reply.${topic.id}`}
        inputRef={inputRef}
        sendMessage={createReply}
        maxLength={getReplyLimit(topic)}
        phrases={topic.kind === 'discussion' && !quote ? t('thread.phrases', { returnObjects: true }) : []}
        placeholder={t(`thread.placeholders.${topic.kind}`)}
        onSent={onSent}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  quoteRow: { flexDirection: 'row', gap: spacing.sm },
  quote: { flex: 1 },
});
