import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/ui/Button';
import { ChipSelect } from '../../components/ui/ChipRow';
import { Field } from '../../components/ui/Field';
import { FormInput } from '../../components/ui/FormInput';
import { FormScreen } from '../../components/ui/FormScreen';
import { showToast } from '../../components/ui/overlays';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import type { ScreenProps } from '../../navigation/types';
import { getErrorField, getErrorMessage } from '../../services/api/errorMessage';
import { useFormDraft } from '../../services/drafts/useFormDraft';
import { createTextSchema } from '../../utils/text';
import { useIsOnline } from '../../utils/useIsOnline';
import { BackgroundPicker } from './BackgroundPicker';
import { BACKGROUND_NAMES } from './backgrounds';
import { MODE_NAMES, modes } from './modes';
import { useCreateRoom } from './queries';
import { SOUND_PACK_NAMES, soundPacks } from './sounds';

const MAX_NAME_LENGTH = 40;
const SEAT_COUNTS = [4, 8, 12] as const;

const roomSchema = z.object({
  name: createTextSchema({ maxLength: MAX_NAME_LENGTH }),
  visibility: z.enum(['public', 'private']),
  seatCount: z.literal(SEAT_COUNTS),
  mode: z.enum(MODE_NAMES),
  background: z.enum(BACKGROUND_NAMES),
  soundPack: z.enum(SOUND_PACK_NAMES),
});

const defaultValues: z.infer<typeof roomSchema> = {
  name: '',
  visibility: 'public',
  seatCount: 8,
  mode: 'chat',
  background: 'desertNight',
  soundPack: 'heritage',
};

export function CreateRoomScreen({ navigation }: ScreenProps<'CreateRoom'>): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const isOnline = useIsOnline();
  const createRoom = useCreateRoom();
  const form = useForm({ resolver: zodResolver(roomSchema), defaultValues });
  const { clearDraft } = useFormDraft('room', form);
  const { control, setValue } = form;
  const [visibility, seatCount, mode, background, soundPack] = useWatch({
    control,
    name: ['visibility', 'seatCount', 'mode', 'background', 'soundPack'],
  });

  const submit = form.handleSubmit((values) =>
    createRoom.mutate(values, {
      onSuccess: (room) => {
        clearDraft();
        navigation.replace('Room', { roomId: room.id });
      },
      onError: (error) => {
        const message = getErrorMessage(error);
        return getErrorField(error) === 'name'
          ? form.setError('name', { message })
          : showToast(message, 'error');
      },
    }),
  );

  return (
    <FormScreen
      header={<StackHeader title={t('form.title')} />}
      footer={
        <Button
          size="large"
          icon="microphone"
          label={t('form.submit')}
          isLoading={createRoom.isPending}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }
    >
      <FormInput
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        characterLimit={MAX_NAME_LENGTH}
      />
      <Field label={t('form.visibility')} hint={t(`form.${visibility}Hint`)}>
        <SegmentedControl<typeof visibility>
          options={[
            { value: 'public', label: t('visibility.public'), icon: 'earth' },
            { value: 'private', label: t('visibility.private'), icon: 'lock-outline' },
          ]}
          value={visibility}
          onChange={(value) => setValue('visibility', value)}
        />
      </Field>
      <Field label={t('form.seatCount')}>
        <SegmentedControl
          options={SEAT_COUNTS.map((count) => ({ value: count, label: t('counts.seats', { count }) }))}
          value={seatCount}
          onChange={(value) => setValue('seatCount', value)}
        />
      </Field>
      <Field label={t('form.mode')} hint={t(`modeHints.${mode}`)}>
        <ChipSelect
          isWrapping
          options={MODE_NAMES.map((name) => ({
            value: name,
            label: t(`modes.${name}`),
            icon: modes[name].icon,
          }))}
          value={mode}
          onChange={(value) => setValue('mode', value)}
        />
      </Field>
      <Field label={t('form.background')}>
        <BackgroundPicker value={background} onChange={(value) => setValue('background', value)} />
      </Field>
      <Field
        label={t('form.soundPack')}
        hint={soundPacks[soundPack].map((sound) => t(`sounds.${sound}`)).join(t('common:listSeparator'))}
      >
        <SegmentedControl
          options={SOUND_PACK_NAMES.map((name) => ({ value: name, label: t(`soundPacks.${name}`) }))}
          value={soundPack}
          onChange={(value) => setValue('soundPack', value)}
        />
      </Field>
    </FormScreen>
  );
}
