import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useTextDraft } from '../../services/drafts/useTextDraft';
import { createStyles } from '../../theme/createStyles';
import { cleanText, countCharacters, createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { BottomBar } from '../ui/BottomBar';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { showToast } from '../ui/overlays';
import { useSendThreadMessage, type ThreadSubject } from './queries';
import type { ThreadTone } from './tones';

const MAX_MESSAGE_LENGTH = 500;
/** The count appears only near the limit, to keep the composer low. */
const COUNTER_THRESHOLD = 400;

const messageSchema = createTextSchema({ maxLength: MAX_MESSAGE_LENGTH });

export function ThreadComposer({
  subject,
  tone,
}: {
  subject: ThreadSubject;
  tone: ThreadTone;
}): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [text, setText] = useTextDraft(`thread.${subject.kind}.${subject.id}`);
  const sendMessage = useSendThreadMessage(subject);

  const isCondolence = tone === 'condolence';
  const characterCount = countCharacters(text);
  const validation = messageSchema.safeParse(text);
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
      onSuccess: () => {
        setText('');
        showToast(t(`${tone}.sent`));
      },
    });

  return (
    <BottomBar>
      <ChipRow style={styles.phrases}>
        {t(`${tone}.phrases`, { returnObjects: true }).map((phrase) => (
          <Chip
            key={phrase}
            label={phrase}
            tint={isCondolence ? 'slate' : 'green'}
            onPress={() => appendPhrase(phrase)}
          />
        ))}
      </ChipRow>
      <View style={styles.inputRow}>
        <Input
          multiline
          value={text}
          onChangeText={changeText}
          placeholder={t(`${tone}.placeholder`)}
          characterLimit={characterCount > COUNTER_THRESHOLD ? MAX_MESSAGE_LENGTH : undefined}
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
    </BottomBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  phrases: { marginHorizontal: -spacing.gutter, marginTop: -spacing.xs },
  inputRow: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
  input: { minHeight: 46, maxHeight: 120 },
}));
