import type { ComponentProps, ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateTimeField } from '../ui/DateTimeField';
import type { FormControlProps } from '../ui/FormInput';

type Props<Values extends FieldValues> = FormControlProps<Values, string> &
  Omit<ComponentProps<typeof DateTimeField>, 'value' | 'onChange' | 'error'>;

/** A `DateTimeField` bound to a string field of react-hook-form. */
export function FormDateTimeField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: Props<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
