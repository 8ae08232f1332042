import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { FormInput } from '../ui/FormInput';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { showSubmitError } from './showErrors';

const MAX_REASON_LENGTH = 300;

interface RejectionMutation {
  mutate: (rejection: { reason: string }, options: { onError: (error: Error) => void }) => void;
  isPending: boolean;
}

interface RejectionSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose' | 'title' | 'subtitle'> {
  mutation: RejectionMutation;
  confirmLabel: string;
  reasonLabel: string;
  reasonHint: string;
  isReasonOptional?: boolean;
  suggestedReasons?: readonly string[];
}

/** Asks an admin why a member's submission is rejected, and passes the reason to `mutation`. */
export function RejectionSheet({
  mutation,
  confirmLabel,
  reasonLabel,
  reasonHint,
  isReasonOptional = false,
  suggestedReasons,
  ...sheetProps
}: RejectionSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const rejectionSchema = z.object({
    reason: createTextSchema({ minLength: isReasonOptional ? 0 : 1, maxLength: MAX_REASON_LENGTH }),
  });
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const submitRejection = form.handleSubmit((values) =>
    mutation.mutate(values, { onError: (error) => showSubmitError(form, error) }),
  );

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Button
          variant="danger"
          label={confirmLabel}
          isDisabled={!isOnline}
          isLoading={mutation.isPending}
          onPress={submitRejection}
        />
      }
    >
      <FormInput
        control={form.control}
        name="reason"
        multiline
        isOptional={isReasonOptional}
        label={reasonLabel}
        hint={reasonHint}
        characterLimit={MAX_REASON_LENGTH}
      />
      {suggestedReasons && (
        <ChipRow isWrapping>
          {suggestedReasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
