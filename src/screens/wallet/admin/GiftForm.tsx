import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showInvalidFormToast, showSubmitError } from '../../../components/form/showErrors';
import { useDiscardConfirmation } from '../../../components/form/useDiscardConfirmation';
import { getGiftName, GIFT_TIERS, type Gift } from '../../../components/gifts/gift';
import { Button } from '../../../components/ui/Button';
import { Field } from '../../../components/ui/Field';
import { FormInput } from '../../../components/ui/FormInput';
import { FormScreen } from '../../../components/ui/FormScreen';
import { askConfirmation, showToast } from '../../../components/ui/overlays';
import { PermissionGuidance } from '../../../components/ui/PermissionGuidance';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { StackHeader } from '../../../components/ui/StackHeader';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import type { LocalFile } from '../../../services/native/files';
import { createStyles } from '../../../theme/createStyles';
import { useIsOnline } from '../../../utils/useIsOnline';
import { GiftAssetField } from './GiftAssetField';
import { getInitialValues, giftFormSchema, MAX_NAME_LENGTH, type GiftFormValues } from './giftFormRules';
import { useCreateGift, useUpdateGift } from './queries';

/** Edits `gift`, or adds a gift when it is undefined. */
export function GiftForm({ gift, onSaved }: { gift: Gift | undefined; onSaved: () => void }): ReactElement {
  const { t } = useTranslation(['wallet', 'gifts', 'common']);
  const styles = useStyles();
  const { files, mediaPicker, permissions } = useAdapters();
  const isOnline = useIsOnline();
  const createGift = useCreateGift();
  const updateGift = useUpdateGift();
  const form = useForm<GiftFormValues>({
    resolver: zodResolver(giftFormSchema),
    defaultValues: getInitialValues(gift),
  });
  const { control } = form;
  const tierField = useController({ control, name: 'tier' }).field;
  const markSaved = useDiscardConfirmation(form.formState.isDirty);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);
  const isSaving = createGift.isPending || updateGift.isPending;

  const callbacks = {
    onSuccess: () => {
      showToast(t('admin.saved'));
      markSaved();
      onSaved();
    },
    onError: (error: Error) => showSubmitError(form, error),
  };

  const saveGift = ({ price, animation, icon, ...fields }: GiftFormValues, isRetired?: boolean): void => {
    const body = { ...fields, priceCoins: Number(price) };
    if (gift) {
      updateGift.mutate(
        { ...body, giftId: gift.id, animationKey: animation.key, iconKey: icon.key, isRetired },
        callbacks,
      );
    } else if (animation.key && icon.key) {
      createGift.mutate({ ...body, animationKey: animation.key, iconKey: icon.key }, callbacks);
    }
  };
  const submitForm = (isRetired?: boolean): Promise<void> =>
    form.handleSubmit((values) => saveGift(values, isRetired), showInvalidFormToast)();

  const toggleRetirement = async (current: Gift): Promise<void> => {
    const confirmation = {
      title: t('admin.retire.title', { gift: getGiftName(current) }),
      message: t('admin.retire.message'),
      confirmLabel: t('admin.retire.action'),
      isDestructive: true,
    };
    if (current.isRetired || (await askConfirmation(confirmation))) {
      await submitForm(!current.isRetired);
    }
  };

  const pickIcon = async (): Promise<LocalFile | null> => {
    const isDenied = (await permissions.requestPermission('photos')) === 'denied';
    setIsPhotoAccessDenied(isDenied);
    return isDenied ? null : ((await mediaPicker.pickImages(1))[0] ?? null);
  };

  return (
    <FormScreen
      header={<StackHeader title={t(gift ? 'admin.editGift' : 'admin.addGift')} />}
      footer={
        <Button
          label={t('common:actions.save')}
          size="large"
          isLoading={isSaving}
          isDisabled={!isOnline}
          onPress={submitForm}
        />
      }
    >
      <View style={styles.row}>
        <GiftAssetField control={control} name="animation" pickFile={() => files.pickDocument('animation')} />
        <GiftAssetField control={control} name="icon" pickFile={pickIcon} />
      </View>
      {isPhotoAccessDenied && (
        <PermissionGuidance
          isInline
          icon="image-off-outline"
          title={t('admin.form.photoAccess.title')}
          message={t('admin.form.photoAccess.message')}
        />
      )}
      <FormInput
        control={control}
        name="name"
        label={t('admin.form.name')}
        characterLimit={MAX_NAME_LENGTH}
        direction="rtl"
      />
      <FormInput
        control={control}
        name="englishName"
        label={t('admin.form.englishName')}
        characterLimit={MAX_NAME_LENGTH}
        direction="ltr"
      />
      <FormInput
        control={control}
        name="price"
        label={t('admin.form.price')}
        hint={gift && t('admin.form.priceHint')}
        keyboardType="number-pad"
      />
      <Field label={t('admin.form.tier')} hint={t(`admin.form.tierHints.${tierField.value}`)}>
        <SegmentedControl
          options={GIFT_TIERS.map((value) => ({ value, label: t(`gifts:tiers.${value}`) }))}
          value={tierField.value}
          onChange={tierField.onChange}
        />
      </Field>
      {gift && (
        <Button
          label={t(gift.isRetired ? 'admin.retire.undo' : 'admin.retire.action')}
          variant={gift.isRetired ? 'outlined' : 'dangerOutlined'}
          isDisabled={!isOnline || isSaving}
          onPress={() => toggleRetirement(gift)}
        />
      )}
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md },
}));
