import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ChipRow } from '../../../components/ui/ChipRow';
import { FormInput } from '../../../components/ui/FormInput';
import { Sheet } from '../../../components/ui/Sheet';
import { showToast } from '../../../components/ui/overlays';
import { createTextSchema } from '../../../utils/text';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { Occasion } from '../occasion';
import { useRejectOccasion } from '../queries';

const MAX_REASON_LENGTH = 300;

const rejectionSchema = z.object({ reason: createTextSchema({ maxLength: MAX_REASON_LENGTH }) });

interface RejectOccasionSheetProps {
  occasion: Occasion;
  isVisible: boolean;
  onClose: () => void;
}

export function RejectOccasionSheet({
  occasion,
  isVisible,
  onClose,
}: RejectOccasionSheetProps): ReactElement {
  const { t } = useTranslation('occasions');
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const rejectOccasion = useRejectOccasion(occasion.id, () => {
    onClose();
    showToast(t('review.rejected'));
  });
  const submitRejection = form.handleSubmit((values) =>
    rejectOccasion.mutate(values, { onError: (error) => showSubmitError(form, error) }),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('review.rejectTitle')}
      subtitle={occasion.title}
      footer={
        <Button
          variant="danger"
          label={t('review.confirmRejection')}
          isDisabled={!isOnline}
          isLoading={rejectOccasion.isPending}
          onPress={submitRejection}
        />
      }
    >
      <FormInput
        control={form.control}
        name="reason"
        multiline
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        characterLimit={MAX_REASON_LENGTH}
      />
      <ChipRow isWrapping>
        {t('review.reasons', { returnObjects: true }).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
