import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { i18n } from '../../i18n/i18n';
import type { Schemas } from '../../services/api/types';
import { createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { showSubmitError } from '../form/showErrors';
import { Button } from '../ui/Button';
import { ChipSelect } from '../ui/ChipRow';
import { Field } from '../ui/Field';
import { FormInput } from '../ui/FormInput';
import { showToast } from '../ui/overlays';
import { Sheet } from '../ui/Sheet';
import { useCreateReport } from './queries';
import type { ReportTarget } from './queries';

const MAX_NOTE_LENGTH = 500;

const REASONS: Schemas['ReportReason'][] = [
  'abuse',
  'inappropriate',
  'spam',
  'misinformation',
  'impersonation',
  'other',
];

const reportSchema = z.object({
  reason: z.enum(REASONS, { error: () => i18n.t('report.reasonRequired', { ns: 'moderation' }) }),
  note: createTextSchema({ minLength: 0, maxLength: MAX_NOTE_LENGTH }),
});

interface ReportSheetProps {
  target: ReportTarget;
  isVisible: boolean;
  onClose: () => void;
}

export function ReportSheet({ target, isVisible, onClose }: ReportSheetProps): ReactElement {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const createReport = useCreateReport();
  const form = useForm({ resolver: zodResolver(reportSchema), defaultValues: { note: '' } });

  const submit = form.handleSubmit((values) =>
    createReport.mutate(
      { ...target, ...values },
      {
        onSuccess: () => {
          onClose();
          form.reset();
          showToast(t('report.sent'));
        },
        onError: (error) => showSubmitError(form, error),
      },
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('report.title')}
      subtitle={t('report.subtitle')}
      footer={
        <Button
          label={t('report.submit')}
          onPress={submit}
          isLoading={createReport.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field label={t('report.reason')} error={fieldState.error?.message}>
            <ChipSelect
              isWrapping
              options={REASONS.map((reason) => ({ value: reason, label: t(`reasons.${reason}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <FormInput
        control={form.control}
        name="note"
        label={t('report.note')}
        isOptional
        multiline
        characterLimit={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
