import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { showToast } from '../../../components/ui/overlays';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { createTextSchema } from '../../../utils/text';
import { useIsOnline } from '../../../utils/useIsOnline';
import type { TreeRequest } from '../types';
import { useRejectRequest } from './queries';
import { z } from 'zod';

const MAX_REASON_LENGTH = 300;

const rejectionSchema = z.object({
  reason: createTextSchema({ minLength: 0, maxLength: MAX_REASON_LENGTH }),
});

interface RejectRequestSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  request: TreeRequest;
}

export function RejectRequestSheet({ request, ...sheetProps }: RejectRequestSheetProps): ReactElement {
  const { t } = useTranslation('tree');
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(rejectionSchema), defaultValues: { reason: '' } });
  const reject = useRejectRequest(request.id, () => {
    sheetProps.onClose();
    showToast(t('review.rejected'));
  });
  const submit = form.handleSubmit((values) =>
    reject.mutate(values, { onError: (error) => showSubmitError(form, error) }),
  );
  return (
    <Sheet
      {...sheetProps}
      title={t('review.rejectTitle')}
      subtitle={request.member.displayName}
      footer={
        <Button
          variant="danger"
          label={t('review.confirmRejection')}
          isDisabled={!isOnline}
          isLoading={reject.isPending}
          onPress={submit}
        />
      }
    >
      <FormInput
        control={form.control}
        name="reason"
        multiline
        isOptional
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        characterLimit={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}
