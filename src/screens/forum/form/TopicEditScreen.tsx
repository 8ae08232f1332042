import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSubmitError } from '../../../components/form/showErrors';
import { useDiscardConfirmation } from '../../../components/form/useDiscardConfirmation';
import { Button } from '../../../components/ui/Button';
import { FormScreen } from '../../../components/ui/FormScreen';
import { PlaceholderScreen } from '../../../components/ui/PlaceholderScreen';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useTopic, useUpdateTopic } from '../queries';
import type { Topic } from '../topic';
import { BodyField, TitleField } from './TextFields';
import { createEmptyTopic, topicEditSchema } from './topicSchema';

export function TopicEditScreen({ route }: ScreenProps<'TopicEdit'>): ReactElement {
  const { t } = useTranslation('forum');
  const query = useTopic(route.params.topicId);
  return query.data ? (
    <TopicEditor topic={query.data} />
  ) : (
    <PlaceholderScreen query={query} title={t('form.editTitle')} />
  );
}

function TopicEditor({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(topicEditSchema),
    defaultValues: { ...createEmptyTopic(topic.kind), title: topic.title, body: topic.body },
  });
  const markSaved = useDiscardConfirmation(form.formState.isDirty);
  const updateTopic = useUpdateTopic(topic.id);

  const submitEdit = form.handleSubmit(({ title, body }) =>
    updateTopic.mutate(
      { title, body },
      {
        onSuccess: () => {
          markSaved();
          navigation.goBack();
        },
        onError: (error) => showSubmitError(form, error),
      },
    ),
  );

  return (
    <FormScreen
      header={<StackHeader title={t('form.editTitle')} />}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          isDisabled={!isOnline}
          isLoading={updateTopic.isPending}
          onPress={submitEdit}
        />
      }
    >
      <TitleField control={form.control} kind={topic.kind} />
      <BodyField control={form.control} kind={topic.kind} />
    </FormScreen>
  );
}
