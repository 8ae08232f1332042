import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../../components/form/useDiscardConfirmation';
import { PlaceholderScreen } from '../../../components/ui/PlaceholderScreen';
import { showToast } from '../../../components/ui/overlays';
import type { ScreenProps } from '../../../navigation/types';
import type { Occasion } from '../occasion';
import { useOccasion, useUpdateOccasion } from '../queries';
import { OccasionForm, useOccasionForm } from './OccasionForm';
import { getOccasionValues } from './occasionSchema';

export function OccasionEditScreen({ route }: ScreenProps<'OccasionEdit'>): ReactElement {
  const { t } = useTranslation('occasions');
  const query = useOccasion(route.params.occasionId);
  if (query.data) {
    return <OccasionEditor occasion={query.data} />;
  }
  return <PlaceholderScreen query={query} title={t('form.editTitle')} />;
}

function OccasionEditor({ occasion }: { occasion: Occasion }): ReactElement {
  const { t } = useTranslation(['occasions', 'common']);
  const navigation = useNavigation();
  const form = useOccasionForm(getOccasionValues(occasion));
  const markSaved = useDiscardConfirmation(form.formState.isDirty);
  const updateOccasion = useUpdateOccasion(occasion.id);

  const closeEditor = (): void => {
    markSaved();
    showToast(t('form.saved'));
    navigation.goBack();
  };

  return (
    <OccasionForm
      form={form}
      title={t('form.editTitle')}
      submitLabel={occasion.status === 'rejected' ? t('form.submit') : t('common:actions.save')}
      mutation={updateOccasion}
      onSaved={closeEditor}
    />
  );
}
