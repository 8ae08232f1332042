import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { i18n } from '../../i18n/i18n';
import { getErrorField, getErrorMessage } from '../../services/api/errorMessage';
import { showToast } from '../ui/overlays';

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

/** For a long form, whose invalid field can be a picker that takes no focus and lies off the screen. */
export function showInvalidFormToast(): void {
  showToast(i18n.t('validation.invalidForm'), 'error');
}
