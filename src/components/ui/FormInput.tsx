import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from './Input';

export interface FormControlProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

type FormInputProps<Values extends FieldValues> = FormControlProps<Values, string> &
  Omit<InputProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

/** An `Input` bound to a string field of react-hook-form. */
export function FormInput<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FormInputProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Input
      {...inputProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
