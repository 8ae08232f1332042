import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSubmitError } from '../../components/form/showErrors';
import { useDiscardConfirmation } from '../../components/form/useDiscardConfirmation';
import { Button } from '../../components/ui/Button';
import { FormInput } from '../../components/ui/FormInput';
import { FormScreen } from '../../components/ui/FormScreen';
import { showToast } from '../../components/ui/overlays';
import { PlaceholderScreen } from '../../components/ui/PlaceholderScreen';
import { StackHeader } from '../../components/ui/StackHeader';
import type { Schemas } from '../../services/api/types';
import { useTribe } from '../../services/api/useTribe';
import { createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { AdminGate } from '../admin/AdminGate';
import { useUpdateTribe } from './queries';

const MAX_NAME_LENGTH = 60;

// The server validates the number and the address, and names the field that it refuses.
const tribeSchema = z.object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  contactPhone: createTextSchema({ minLength: 0, maxLength: 64 }),
  contactEmail: createTextSchema({ minLength: 0, maxLength: 254 }),
});

function TribeForm({ name, contactEmail, contactPhone }: Schemas['Tribe']): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const updateTribe = useUpdateTribe();
  const form = useForm({
    resolver: zodResolver(tribeSchema),
    defaultValues: { name, contactEmail, contactPhone },
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  const submit = form.handleSubmit((values) =>
    updateTribe.mutate(values, {
      onSuccess: () => {
        showToast(t('tribe.saved'));
        allowLeaving();
        navigation.goBack();
      },
      onError: (error) => showSubmitError(form, error),
    }),
  );
  const contactProps = { control: form.control, hint: t('tribe.contactHint'), isOptional: true };

  return (
    <FormScreen
      header={<StackHeader title={t('tribe.title')} />}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          onPress={submit}
          isLoading={updateTribe.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <FormInput
        control={form.control}
        name="name"
        label={t('tribe.name')}
        hint={t('tribe.nameHint')}
        characterLimit={MAX_NAME_LENGTH}
      />
      <FormInput
        {...contactProps}
        name="contactPhone"
        label={t('tribe.phone')}
        direction="ltr"
        keyboardType="phone-pad"
      />
      <FormInput
        {...contactProps}
        name="contactEmail"
        label={t('tribe.email')}
        direction="ltr"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function TribeSettingsScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const tribe = useTribe();
  return (
    <AdminGate>
      {tribe.data ? (
        <TribeForm {...tribe.data} />
      ) : (
        <PlaceholderScreen query={tribe} title={t('tribe.title')} />
      )}
    </AdminGate>
  );
}
