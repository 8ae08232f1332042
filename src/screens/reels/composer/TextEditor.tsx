import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui/Button';
import { DirectionView } from '../../../components/ui/DirectionView';
import { Text } from '../../../components/ui/Text';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { countCharacters } from '../../../utils/text';
import { TEXT_COLORS, TEXT_FONTS } from '../canvas/textStyles';
import { MAX_LAYER_TEXT_LENGTH } from '../limits';
import type { ClipText } from '../types';
import { TextStyleBar } from './TextStyleBar';

/** The reference canvas is about twice as wide as a phone. */
const INPUT_SCALE = 0.5;

interface TextEditorProps {
  initialText: ClipText;
  onSave: (text: ClipText) => void;
}

export function TextEditor({ initialText, onSave }: TextEditorProps): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { colors } = useTheme();
  const { keyboard } = useAdapters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState(initialText);
  const isTooLong = countCharacters(text.content) > MAX_LAYER_TEXT_LENGTH;
  const { fontFamily, fontSize, lineHeight } = TEXT_FONTS[text.font];
  const { fill, contrast } = TEXT_COLORS[text.color];

  const saveText = (): void => {
    if (!isTooLong) {
      onSave(text);
    }
  };

  return (
    <Modal transparent statusBarTranslucent onRequestClose={saveText}>
      <DirectionView style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <keyboard.AvoidingView style={styles.fill}>
          <View style={styles.header}>
            <Text role="alert" variant="bodySmall" color="error" style={styles.fill}>
              {isTooLong && t('common:validation.tooLong', { count: MAX_LAYER_TEXT_LENGTH })}
            </Text>
            <Button label={t('common:actions.done')} isDisabled={isTooLong} onPress={saveText} />
          </View>
          <View style={styles.inputArea}>
            <TextInput
              aria-label={t('composer.textPlaceholder')}
              autoFocus
              multiline
              allowFontScaling={false}
              placeholder={t('composer.textPlaceholder')}
              placeholderTextColor={colors.outline}
              value={text.content}
              onChangeText={(content) => setText({ ...text, content })}
              style={[
                styles.input,
                { fontFamily, fontSize: fontSize * INPUT_SCALE, lineHeight: lineHeight * INPUT_SCALE },
                { color: fill, backgroundColor: contrast },
              ]}
            />
          </View>
          <TextStyleBar text={text} onChange={setText} />
        </keyboard.AvoidingView>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrimStrong },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.gutter },
  inputArea: { flex: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  input: {
    flexShrink: 1,
    padding: spacing.lg,
    borderRadius: radii.card,
    textAlign: 'center',
    outlineWidth: 0,
  },
}));
