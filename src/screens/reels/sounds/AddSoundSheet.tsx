import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { showErrorToast, showSubmitError } from '../../../components/form/showErrors';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { FormInput } from '../../../components/ui/FormInput';
import { showToast } from '../../../components/ui/overlays';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Sheet } from '../../../components/ui/Sheet';
import { i18n } from '../../../i18n/i18n';
import { useCreateMutation } from '../../../services/api/mutations';
import { useUpload } from '../../../services/api/useUpload';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { LocalFile } from '../../../services/native/files';
import { createTextSchema } from '../../../utils/text';
import { MAX_SOUND_NAME_LENGTH } from '../limits';

const soundSchema = z.object({
  file: z.custom<LocalFile>(Boolean, { error: () => i18n.t('sounds.fileRequired', { ns: 'reels' }) }),
  arabicName: createTextSchema({ maxLength: MAX_SOUND_NAME_LENGTH }),
  englishName: createTextSchema({ minLength: 0, maxLength: MAX_SOUND_NAME_LENGTH }),
});

type SoundForm = z.infer<typeof soundSchema>;

export function AddSoundSheet({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['reels', 'common']);
  const { files } = useAdapters();
  const { uploadFile, progress } = useUpload();
  const form = useForm<SoundForm>({
    resolver: zodResolver(soundSchema),
    defaultValues: { arabicName: '', englishName: '' },
  });
  const { field: fileField, fieldState: fileState } = useController({ control: form.control, name: 'file' });

  const creation = useCreateMutation({
    mutationFn: ({ file, ...fields }: SoundForm, headers) =>
      uploadFile('post', '/admin/sounds', { file, fields, headers }),
    invalidates: ['/sounds'],
    onSuccess: () => {
      form.reset();
      onClose();
      showToast(t('sounds.added'));
    },
    onError: (error) => showSubmitError(form, error),
  });
  const pickFile = (): void => {
    files.pickDocument('audio').then((file) => file && fileField.onChange(file), showErrorToast);
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('sounds.add')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={creation.isPending}
          onPress={form.handleSubmit((values) => creation.mutate(values))}
        />
      }
    >
      <Field label={t('sounds.file')} hint={t('sounds.fileHint')} error={fileState.error?.message}>
        <Button
          variant="outlined"
          icon="file-music-outline"
          label={fileField.value?.name ?? t('sounds.chooseFile')}
          onPress={pickFile}
        />
      </Field>
      <FormInput
        control={form.control}
        name="arabicName"
        label={t('sounds.arabicName')}
        characterLimit={MAX_SOUND_NAME_LENGTH}
      />
      <FormInput
        control={form.control}
        name="englishName"
        label={t('sounds.englishName')}
        isOptional
        direction="ltr"
        characterLimit={MAX_SOUND_NAME_LENGTH}
      />
      {progress !== null && <ProgressBar progress={progress} label={t('sounds.uploading')} />}
    </Sheet>
  );
}
