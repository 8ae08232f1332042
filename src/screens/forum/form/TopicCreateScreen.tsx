import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { ChipSelect } from '../../../components/ui/ChipRow';
import { Field } from '../../../components/ui/Field';
import { FormInput } from '../../../components/ui/FormInput';
import { FormScreen } from '../../../components/ui/FormScreen';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useFormDraft } from '../../../services/drafts/useFormDraft';
import { getLocalDate } from '../../../utils/dates';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useCreateTopic } from '../queries';
import { FORUM_LIMITS, KIND_STYLES, TOPIC_KINDS } from '../topic';
import { OptionFields } from './OptionFields';
import { BodyField, TitleField } from './TextFields';
import {
  buildTopicInput,
  createEmptyTopic,
  DEFAULT_CLOSING_TIME,
  hasClosingTime,
  newTopicSchema,
  type TopicValues,
} from './topicSchema';

export function TopicCreateScreen({ navigation, route }: ScreenProps<'TopicCreate'>): ReactElement {
  const { t } = useTranslation('forum');
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(newTopicSchema),
    defaultValues: createEmptyTopic(route.params?.kind ?? 'discussion'),
  });
  const { control } = form;
  const { clearDraft } = useFormDraft('topic', form);
  const { field: kindField } = useController({ control, name: 'kind' });
  const kind = kindField.value;
  const createTopic = useCreateTopic();

  const submitTopic = form.handleSubmit((values) =>
    createTopic.mutate(buildTopicInput(values), {
      onSuccess: (topic) => {
        clearDraft();
        navigation.replace('Topic', { topicId: topic.id });
      },
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <FormScreen
      header={<StackHeader title={t('form.createTitle')} />}
      footer={
        <Button
          size="large"
          label={t('form.publish')}
          isDisabled={!isOnline}
          isLoading={createTopic.isPending}
          onPress={submitTopic}
        />
      }
    >
      <Field label={t('form.kind')} hint={t(`form.descriptions.${kind}`)}>
        <ChipSelect
          isWrapping
          options={TOPIC_KINDS.map((value) => ({
            value,
            label: t(`kinds.${value}`),
            icon: KIND_STYLES[value].icon,
          }))}
          value={kind}
          onChange={kindField.onChange}
        />
      </Field>
      <TitleField control={control} kind={kind} />
      {kind === 'poll' && <OptionFields control={control} error={form.formState.errors.options?.message} />}
      {kind === 'riddle' && (
        <FormInput
          control={control}
          name="answer"
          label={t('form.answer')}
          hint={t('form.answerHint')}
          characterLimit={FORUM_LIMITS.answer}
        />
      )}
      {hasClosingTime(kind) && <ClosingFields control={control} label={t(`form.closingDates.${kind}`)} />}
      <BodyField control={control} kind={kind} />
    </FormScreen>
  );
}

function ClosingFields({ control, label }: { control: Control<TopicValues>; label: string }): ReactElement {
  const { t } = useTranslation('forum');
  const today = getLocalDate(new Date());
  return (
    <>
      <FormDateTimeField
        control={control}
        name="closingDate"
        mode="date"
        label={label}
        placeholder={label}
        initialValue={today}
        minimumDate={today}
      />
      <FormDateTimeField
        control={control}
        name="closingTime"
        mode="time"
        label={t('form.closingTime')}
        placeholder={t('form.closingTime')}
        initialValue={DEFAULT_CLOSING_TIME}
      />
    </>
  );
}
