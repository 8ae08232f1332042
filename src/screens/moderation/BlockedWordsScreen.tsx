import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSubmitError } from '../../components/form/showErrors';
import { Button } from '../../components/ui/Button';
import { FormInput } from '../../components/ui/FormInput';
import { IconButton } from '../../components/ui/IconButton';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { askConfirmation } from '../../components/ui/overlays';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';
import { useCursorList } from '../../services/api/useCursorList';
import { createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { AdminGate } from '../admin/AdminGate';
import { useAddBlockedWord, useDeleteBlockedWord } from './queries';
import type { BlockedWord } from './queries';

const MAX_WORD_LENGTH = 60;

const wordSchema = z.object({ word: createTextSchema({ maxLength: MAX_WORD_LENGTH }) });

function AddWordForm(): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const isOnline = useIsOnline();
  const addWord = useAddBlockedWord();
  const form = useForm({ resolver: zodResolver(wordSchema), defaultValues: { word: '' } });
  const submit = form.handleSubmit((values) =>
    addWord.mutate(values, {
      onSuccess: () => form.reset(),
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <FormInput
      control={form.control}
      name="word"
      label={t('words.label')}
      hint={t('words.subtitle')}
      autoCorrect={false}
      onSubmitEditing={() => submit()}
      trailing={
        <Button
          variant="text"
          size="small"
          icon="plus"
          label={t('common:actions.add')}
          onPress={submit}
          isLoading={addWord.isPending}
          isDisabled={!isOnline}
        />
      }
    />
  );
}

function BlockedWordRow({ id, word }: BlockedWord): ReactElement {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const deleteWord = useDeleteBlockedWord();
  const confirmDeletion = async (): Promise<void> => {
    if (
      await askConfirmation({
        title: t('words.removeTitle', { word }),
        confirmLabel: t('words.removeConfirm'),
      })
    ) {
      deleteWord.mutate(id);
    }
  };

  return (
    <MenuGroup>
      <MenuRow
        title={word}
        trailing={
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            size={36}
            label={t('words.remove', { word })}
            isDisabled={!isOnline}
            onPress={confirmDeletion}
          />
        }
      />
    </MenuGroup>
  );
}

function BlockedWordList(): ReactElement {
  const { t } = useTranslation('moderation');
  const words = useCursorList('/admin/blocked-words');
  return (
    <Screen header={<StackHeader title={t('words.title')} />}>
      <PagedList
        query={words}
        header={<AddWordForm />}
        getKey={(word) => word.id}
        renderItem={(word) => <BlockedWordRow {...word} />}
        empty={{
          icon: 'message-off-outline',
          title: t('words.emptyTitle'),
          message: t('words.emptyMessage'),
        }}
      />
    </Screen>
  );
}

export function BlockedWordsScreen(): ReactElement {
  return (
    <AdminGate>
      <BlockedWordList />
    </AdminGate>
  );
}
