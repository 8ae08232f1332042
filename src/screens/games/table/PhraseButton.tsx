import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Sheet } from '../../../components/ui/Sheet';
import type { Schemas } from '../../../services/api/types';
import { spacing } from '../../../theme/tokens';
import { useTable } from './TableContext';

type Phrase = Schemas['GameTablePhrase'];

const PHRASES: readonly Phrase[] = [
  'greeting',
  'welcome',
  'wellPlayed',
  'hurry',
  'sorry',
  'luck',
  'thanks',
  'goodGame',
];

/** Opens the quick phrases, for a player who cannot talk. */
export function PhraseButton(): ReactElement | null {
  const { t } = useTranslation('games');
  const { sendCommand, canAct, voice } = useTable();
  const [isOpen, setIsOpen] = useState(false);

  function sayPhrase(phrase: Phrase): void {
    setIsOpen(false);
    sendCommand('table.say', { phrase });
  }

  if (!voice.isAvailable) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="message-outline"
        label={t('phrasesTitle')}
        variant="raised"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('phrasesTitle')}>
        <View style={styles.phrases}>
          {PHRASES.map((phrase) => (
            <Chip
              key={phrase}
              label={t(`phrases.${phrase}`)}
              tint="green"
              isDisabled={!canAct}
              onPress={() => sayPhrase(phrase)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  phrases: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
