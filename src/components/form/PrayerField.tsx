import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../services/api/types';
import { ChipSelect } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import type { FormControlProps } from '../ui/FormInput';

export const PRAYERS = [
  'fajr',
  'dhuhr',
  'jumuah',
  'asr',
  'maghrib',
  'isha',
] as const satisfies Schemas['Prayer'][];

type PrayerValue = Schemas['Prayer'] | null;

/** Chooses the prayer that an event follows. Pressing the chosen prayer again clears it. */
export function PrayerField<Values extends FieldValues>({
  control,
  name,
  label,
}: FormControlProps<Values, PrayerValue> & { label: string }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Field label={label} isOptional>
      <ChipSelect<PrayerValue>
        isWrapping
        options={PRAYERS.map((prayer) => ({ value: prayer, label: t(`afterPrayer.${prayer}`) }))}
        value={field.value}
        onChange={(prayer) => field.onChange(prayer === field.value ? null : prayer)}
      />
    </Field>
  );
}
