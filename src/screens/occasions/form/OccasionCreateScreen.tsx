import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useFormDraft } from '../../../services/drafts/useFormDraft';
import type { Occasion } from '../occasion';
import { useCreateOccasion } from '../queries';
import { OccasionForm, useOccasionForm } from './OccasionForm';
import { EMPTY_OCCASION } from './occasionSchema';

export function OccasionCreateScreen({ navigation }: ScreenProps<'OccasionCreate'>): ReactElement {
  const { t } = useTranslation('occasions');
  const form = useOccasionForm(EMPTY_OCCASION);
  const { clearDraft } = useFormDraft('occasion', form);
  const createOccasion = useCreateOccasion();

  const openSavedOccasion = (occasion: Occasion): void => {
    clearDraft();
    navigation.replace('OccasionDetail', { occasionId: occasion.id });
  };

  return (
    <OccasionForm
      form={form}
      title={t('form.createTitle')}
      subtitle={t('form.reviewNotice')}
      submitLabel={t('form.submit')}
      mutation={createOccasion}
      onSaved={openSavedOccasion}
    />
  );
}
