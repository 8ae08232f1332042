import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Mutation } from '../../services/api/mutations';
import { useTextDraft } from '../../services/drafts/useTextDraft';
import { createStyles } from '../../theme/createStyles';
import { cleanText, countCharacters, createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { Input, type InputProps } from '../ui/Input';

/** The count appears only above this fraction of the limit, to keep the composer low. */
const COUNTER_THRESHOLD = 0.8;

interface MessageComposerProps<Message> {
  draftKey: string;
  sendMessage: Mutation<Message, string>;
  maxLength: number;
  phrases: readonly string[];
  placeholder: string;
  isCondolence?: boolean;
  inputRef?: InputProps['ref'];
  onSent?: (message: Message) => void;
}

/** Phrase chips, an input that keeps its draft, and a send button: for a `BottomBar` or a sheet's footer. */
export function MessageComposer<Message>({
  draftKey,
  sendMessage,
  maxLength,
  phrases,
  placeholder,
  isCondolence = false,
  inputRef,
  onSent,
}: MessageComposerProps<Message>): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [text, setText] = useTextDraft(draftKey);

  const characterCount = countCharacters(text);
  const validation = createTextSchema({ maxLength }).safeParse(text);
  const lengthError = characterCount > 0 ? validation.error?.issues[0]?.message : undefined;
  const sendError = sendMessage.error ? getErrorMessage(sendMessage.error) : undefined;

  const changeText = (newText: string): void => {
    if (!sendMessage.isPending) {
      sendMessage.reset();
      setText(newText);
    }
  };
  const appendPhrase = (phrase: string): void =>
    changeText(characterCount > 0 ? text.trimEnd() + t('common:listSeparator') + phrase : phrase);
  const submitMessage = (): void =>
    sendMessage.mutate(cleanText(text), {
      onSuccess: (message) => {
        setText('');
        onSent?.(message);
      },
    });

  return (
    <>
      {phrases.length > 0 && (
        <ChipRow style={styles.phrases}>
          {phrases.map((phrase) => (
            <Chip
              key={phrase}
              label={phrase}
              tint={isCondolence ? 'slate' : 'green'}
              onPress={() => appendPhrase(phrase)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.inputRow}>
        <Input
          ref={inputRef}
          multiline
          value={text}
          onChangeText={changeText}
          placeholder={placeholder}
          characterLimit={characterCount > maxLength * COUNTER_THRESHOLD ? maxLength : undefined}
          error={lengthError ?? sendError}
          hint={isOnline ? undefined : t('offline')}
          style={styles.field}
          inputStyle={styles.input}
        />
        <IconButton
          icon="send"
          size={48}
          variant={isCondolence ? 'condolence' : 'primary'}
          label={t('common:actions.send')}
          isDisabled={!isOnline || !validation.success}
          isLoading={sendMessage.isPending}
          onPress={submitMessage}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  phrases: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  inputRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: 46, maxHeight: 120 },
}));
