import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showSubmitError } from '../../components/form/showErrors';
import { useDiscardConfirmation } from '../../components/form/useDiscardConfirmation';
import { Button } from '../../components/ui/Button';
import { FormInput } from '../../components/ui/FormInput';
import { FormScreen } from '../../components/ui/FormScreen';
import { MenuGroup, MenuRow } from '../../components/ui/Menu';
import { showToast } from '../../components/ui/overlays';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { useCurrentUser } from '../../services/session/currentUser';
import { useIsOnline } from '../../utils/useIsOnline';
import { AvatarEditor } from '../auth/AvatarEditor';
import { formatPhoneNumber } from '../auth/phoneNumber';
import { displayNameSchema, lineageSchema, MAX_LINEAGE_LENGTH, MAX_NAME_LENGTH } from '../auth/profileRules';
import { useUpdateUser } from '../auth/queries';

const profileSchema = z.object({ displayName: displayNameSchema, lineage: lineageSchema });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth', 'common']);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const updateUser = useUpdateUser();
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: user.displayName, lineage: user.lineage },
  });
  const displayName = useWatch({ control: form.control, name: 'displayName' });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  const submit = form.handleSubmit((values) =>
    updateUser.mutate(values, {
      onSuccess: () => {
        showToast(t('editProfile.saved'));
        allowLeaving();
        navigation.goBack();
      },
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <FormScreen
      header={<StackHeader title={t('editProfile.title')} />}
      footer={
        <Button
          size="large"
          label={t('common:actions.save')}
          onPress={submit}
          isLoading={updateUser.isPending}
          isDisabled={!isOnline}
        />
      }
    >
      <AvatarEditor displayName={displayName} />
      <FormInput
        control={form.control}
        name="displayName"
        label={t('auth:profile.name')}
        characterLimit={MAX_NAME_LENGTH}
        textContentType="name"
      />
      <FormInput
        control={form.control}
        name="lineage"
        label={t('editProfile.lineage')}
        placeholder={t('editProfile.lineagePlaceholder')}
        hint={t('editProfile.lineageHint')}
        isOptional
        characterLimit={MAX_LINEAGE_LENGTH}
      />
      {user.phone !== null && (
        <MenuGroup>
          <MenuRow
            icon="cellphone-lock"
            title={formatPhoneNumber(user.phone)}
            subtitle={t('editProfile.phoneHint')}
          />
        </MenuGroup>
      )}
    </FormScreen>
  );
}
