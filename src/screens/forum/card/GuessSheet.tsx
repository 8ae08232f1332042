import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { showToast } from '../../../components/ui/overlays';
import { Sheet } from '../../../components/ui/Sheet';
import { getErrorMessage } from '../../../services/api/errorMessage';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { createTextSchema } from '../../../utils/text';
import { useGuessRiddle } from '../queries';
import { FORUM_LIMITS, type Topic } from '../topic';

const guessSchema = z.object({ text: createTextSchema({ maxLength: FORUM_LIMITS.answer }) });

interface GuessSheetProps {
  topic: Topic;
  isVisible: boolean;
  onClose: () => void;
}

export function GuessSheet({ topic, isVisible, onClose }: GuessSheetProps): ReactElement {
  const { t } = useTranslation('forum');
  const { haptics } = useAdapters();
  const form = useForm({ resolver: zodResolver(guessSchema), defaultValues: { text: '' } });
  const guessRiddle = useGuessRiddle(topic.id);

  const showOutcome = ({ riddle }: Topic): void => {
    haptics.playEffect(riddle?.isSolved ? 'success' : 'warning');
    if (riddle?.isSolved) {
      onClose();
      showToast(t('riddle.correct'));
    } else {
      form.setError('text', { message: t('riddle.wrong') });
    }
  };
  const submitGuess = form.handleSubmit((values) =>
    guessRiddle.mutate(values, {
      onSuccess: showOutcome,
      onError: (error) => form.setError('text', { message: getErrorMessage(error) }),
    }),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('riddle.sheetTitle')}
      subtitle={topic.title}
      footer={
        <Button
          size="large"
          label={t('riddle.submit')}
          isLoading={guessRiddle.isPending}
          onPress={submitGuess}
        />
      }
    >
      <FormInput
        control={form.control}
        name="text"
        autoFocus
        label={t('riddle.guessLabel')}
        hint={t('riddle.guessHint')}
        returnKeyType="send"
        submitBehavior="submit"
        onSubmitEditing={() => submitGuess()}
      />
    </Sheet>
  );
}
