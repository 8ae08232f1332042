import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorField, getErrorMessage } from '../../services/api/errorMessage';
import { showToast } from '../ui/overlays';
import type { FieldPath } from 'react-hook-form';

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

/** Shows a refused submission beside the field that the server names, or else in a toast. */
export function showSubmitError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const field = getErrorField(error);
  if (field !== undefined && field in form.getValues()) {
    form.setError(field as FieldPath<Values>, { message: getErrorMessage(error) }, { shouldFocus: true });
  } else {
    showErrorToast(error);
  }
}
