import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { FormScreen } from '../../../components/ui/FormScreen';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { Mutation } from '../../../services/api/mutations';
import type { Schemas } from '../../../services/api/types';
import { useIsOnline } from '../../../utils/useIsOnline';
import { NEWS_TYPES, type NewsItem } from '../news';
import { CondolenceFields } from './CondolenceFields';
import { ImagesField } from './ImagesField';
import { buildNewsInput, NEWS_LIMITS, type NewsValues } from './newsSchema';
import { useImageAttachments } from './useImageAttachments';

interface NewsFormProps {
  form: UseFormReturn<NewsValues>;
  title: string;
  submitLabel: string;
  /** False for a published item, whose condolence messages depend on its type. */
  canChangeType: boolean;
  mutation: Mutation<NewsItem, Schemas['NewsInput']>;
  onSaved: (item: NewsItem) => void;
}

export function NewsForm({
  form,
  title,
  submitLabel,
  canChangeType,
  mutation,
  onSaved,
}: NewsFormProps): ReactElement {
  const { t } = useTranslation('news');
  const isOnline = useIsOnline();
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  const attachments = useImageAttachments(form);
  const isCondolence = typeField.value === 'condolence';

  const submitNews = form.handleSubmit((values) =>
    mutation.mutate(buildNewsInput(values), {
      onSuccess: onSaved,
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <FormScreen
      header={<StackHeader title={title} />}
      footer={
        <Button
          size="large"
          variant={isCondolence ? 'condolence' : 'primary'}
          label={submitLabel}
          isDisabled={!isOnline || attachments.isUploading}
          isLoading={mutation.isPending}
          onPress={submitNews}
        />
      }
    >
      {canChangeType && (
        <SegmentedControl
          options={NEWS_TYPES.map((value) => ({ value, label: t(`form.types.${value}`) }))}
          value={typeField.value}
          onChange={typeField.onChange}
        />
      )}
      {isCondolence && <CondolenceFields control={control} />}
      {isCondolence && <SectionHeader title={t('form.textSection')} />}
      <FormInput
        control={control}
        name="title"
        label={t('form.title')}
        isOptional={isCondolence}
        hint={isCondolence ? t('form.condolenceTitleHint') : undefined}
        characterLimit={NEWS_LIMITS.title}
      />
      <FormInput
        control={control}
        name="body"
        multiline
        label={t('form.body')}
        isOptional={isCondolence}
        characterLimit={NEWS_LIMITS.body}
        inputStyle={!isCondolence && styles.body}
      />
      <ImagesField attachments={attachments} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 200 },
});
