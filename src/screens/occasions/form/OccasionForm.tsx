import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { PrayerField } from '../../../components/form/PrayerField';
import { showInvalidFormToast, showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { ChipSelect } from '../../../components/ui/ChipRow';
import { Field } from '../../../components/ui/Field';
import { FormInput } from '../../../components/ui/FormInput';
import { FormScreen } from '../../../components/ui/FormScreen';
import { StackHeader } from '../../../components/ui/StackHeader';
import type { Mutation } from '../../../services/api/mutations';
import type { Schemas } from '../../../services/api/types';
import { useIsOnline } from '../../../utils/useIsOnline';
import { useToday } from '../../../utils/useToday';
import { OCCASION_TYPES, type Occasion } from '../occasion';
import { CityField } from './CityField';
import {
  buildOccasionInput,
  createOccasionSchema,
  OCCASION_LIMITS,
  type OccasionValues,
} from './occasionSchema';

const INITIAL_TIME = '20:00';

export function useOccasionForm(defaultValues: OccasionValues): UseFormReturn<OccasionValues> {
  return useForm({ resolver: zodResolver(createOccasionSchema(useToday())), defaultValues });
}

interface OccasionFormProps {
  form: UseFormReturn<OccasionValues>;
  title: string;
  subtitle?: string;
  submitLabel: string;
  mutation: Mutation<Occasion, Schemas['OccasionInput']>;
  onSaved: (occasion: Occasion) => void;
}

export function OccasionForm({
  form,
  title,
  subtitle,
  submitLabel,
  mutation,
  onSaved,
}: OccasionFormProps): ReactElement {
  const { t } = useTranslation('occasions');
  const today = useToday();
  const isOnline = useIsOnline();
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  const type = typeField.value;

  const submitOccasion = form.handleSubmit(
    (values) =>
      mutation.mutate(buildOccasionInput(values), {
        onSuccess: onSaved,
        onError: (error) => showSubmitError(form, error),
      }),
    showInvalidFormToast,
  );

  return (
    <FormScreen
      header={<StackHeader title={title} subtitle={subtitle} />}
      footer={
        <Button
          size="large"
          label={submitLabel}
          isDisabled={!isOnline}
          isLoading={mutation.isPending}
          onPress={submitOccasion}
        />
      }
    >
      <Field label={t('form.type')}>
        <ChipSelect
          isWrapping
          options={OCCASION_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
          value={type}
          onChange={typeField.onChange}
        />
      </Field>
      <FormInput
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t(`form.titleExamples.${type}`)}
        characterLimit={OCCASION_LIMITS.title}
      />
      <FormInput
        control={control}
        name="hosts"
        label={t(type === 'condolence' ? 'form.condolenceHosts' : 'form.hosts')}
        placeholder={t('form.hostsPlaceholder')}
      />
      <FormDateTimeField
        control={control}
        name="date"
        mode="date"
        label={t('form.date')}
        placeholder={t('form.datePlaceholder')}
        initialValue={today}
      />
      <CityField control={control} />
      <FormInput
        control={control}
        name="venue"
        isOptional
        label={t('form.venue')}
        placeholder={t('form.venuePlaceholder')}
      />
      <PrayerField control={control} name="afterPrayer" label={t('form.afterPrayer')} />
      <FormDateTimeField
        control={control}
        name="time"
        mode="time"
        isOptional
        label={t('form.time')}
        placeholder={t('form.timePlaceholder')}
        initialValue={INITIAL_TIME}
      />
      <FormInput
        control={control}
        name="note"
        multiline
        isOptional
        label={t('form.note')}
        characterLimit={OCCASION_LIMITS.note}
      />
    </FormScreen>
  );
}
