import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { Field } from '../../components/ui/Field';
import { FormInput } from '../../components/ui/FormInput';
import { FormScreen } from '../../components/ui/FormScreen';
import { MenuGroup } from '../../components/ui/Menu';
import { StackHeader } from '../../components/ui/StackHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { i18n } from '../../i18n/i18n';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { logError } from '../../utils/logError';
import { useIsOnline } from '../../utils/useIsOnline';
import { BranchField } from '../tree/BranchField';
import { useRequestLink } from '../tree/requests/queries';
import type { TreeNode } from '../tree/types';
import { AvatarEditor } from './AvatarEditor';
import { LegalLinks } from './LegalLinks';
import { displayNameSchema, MAX_NAME_LENGTH } from './profileRules';
import { APPLE_NAME_STORAGE_KEY, useSignOut, useUpdateUser } from './queries';

const profileSchema = z.object({
  displayName: displayNameSchema,
  acceptTerms: z.boolean().refine(Boolean, { error: () => i18n.t('setup.termsRequired', { ns: 'auth' }) }),
});

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { storage } = useAdapters();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  const updateUser = useUpdateUser();
  const requestLink = useRequestLink();
  const [branch, setBranch] = useState<TreeNode | null>(null);
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: '', acceptTerms: false },
  });
  const displayName = useWatch({ control, name: 'displayName' });

  useEffect(() => {
    storage.getItem(APPLE_NAME_STORAGE_KEY).then(
      (appleName) => appleName !== null && setValue('displayName', appleName),
      (error) => logError('reading the name from Apple', error),
    );
  }, [setValue, storage]);

  // A saved profile unmounts this screen, which would drop an onSuccess passed to mutate.
  const submit = handleSubmit((values) =>
    updateUser.mutateAsync(values).then(
      () => branch && requestLink.mutate(branch.id),
      (error) => setError('displayName', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <FormScreen
      header={<StackHeader variant="transparent" onBack={signOut} />}
      footer={
        <Button
          size="large"
          label={t('setup.submit')}
          onPress={submit}
          isLoading={updateUser.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <View>
        <Text role="heading" variant="headline" align="center">
          {t('setup.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('setup.subtitle')}
        </Text>
      </View>
      <AvatarEditor displayName={displayName} />
      <FormInput
        control={control}
        name="displayName"
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
        textContentType="name"
        autoComplete="name"
      />
      <BranchField value={branch} onChange={setBranch} />
      <View>
        <Controller
          control={control}
          name="acceptTerms"
          render={({ field, fieldState }) => (
            <Field error={fieldState.error?.message}>
              <MenuGroup>
                <SwitchRow
                  title={t('setup.acceptTerms')}
                  value={field.value}
                  onValueChange={field.onChange}
                />
              </MenuGroup>
            </Field>
          )}
        />
        <LegalLinks />
      </View>
    </FormScreen>
  );
}
