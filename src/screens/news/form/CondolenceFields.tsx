import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { PrayerField } from '../../../components/form/PrayerField';
import { ChipSelect } from '../../../components/ui/ChipRow';
import { FormInput } from '../../../components/ui/FormInput';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { useToday } from '../../../utils/useToday';
import type { NewsValues } from './newsSchema';

const GENDERS = ['male', 'female'] as const;

export function CondolenceFields({ control }: { control: Control<NewsValues> }): ReactElement {
  const { t } = useTranslation('news');
  const today = useToday();
  const { field: genderField } = useController({ control, name: 'deceasedGender' });
  return (
    <>
      <FormInput control={control} name="deceasedName" label={t('form.deceasedName')} />
      <ChipSelect
        isWrapping
        options={GENDERS.map((value) => ({ value, label: t(`form.genders.${value}`) }))}
        value={genderField.value}
        onChange={genderField.onChange}
      />
      <FormInput
        control={control}
        name="relatives"
        isOptional
        label={t('form.relatives')}
        placeholder={t('form.relativesPlaceholder')}
      />

      <SectionHeader title={t('form.prayerSection')} />
      <FormDateTimeField
        control={control}
        name="prayerDate"
        mode="date"
        isOptional
        label={t('form.prayerDate')}
        placeholder={t('form.prayerDatePlaceholder')}
        initialValue={today}
      />
      <PrayerField control={control} name="afterPrayer" label={t('form.afterPrayer')} />
      <FormInput control={control} name="mosque" isOptional label={t('form.mosque')} />
      <FormInput control={control} name="cemetery" isOptional label={t('form.cemetery')} />

      <SectionHeader title={t('form.venueSection')} />
      <FormInput control={control} name="menVenue" isOptional label={t('condolence.menVenue')} />
      <FormInput control={control} name="womenVenue" isOptional label={t('condolence.womenVenue')} />
      <FormInput
        control={control}
        name="days"
        isOptional
        label={t('condolence.days')}
        placeholder={t('form.daysPlaceholder')}
      />
    </>
  );
}
