import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { Icon } from '../../../components/ui/Icon';
import { createTextSchema } from '../../../utils/text';
import { BackgroundPicker } from '../BackgroundPicker';
import type { BackgroundName } from '../backgrounds';
import { MODE_NAMES, modes, type RoomMode } from '../modes';
import { useIsJoined, useRoomCommand } from '../session/hooks';
import { RoomSheet, SheetActions } from './RoomSheet';
import { closeSheet } from './sheetStore';

const MAX_SUBJECT_LENGTH = 140;

const subjectSchema = z.object({
  subject: createTextSchema({ minLength: 0, maxLength: MAX_SUBJECT_LENGTH }),
});

export function BackgroundSheet({ background }: { background: BackgroundName }): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  return (
    <RoomSheet title={t('form.background')}>
      <BackgroundPicker
        value={background}
        onChange={(name) => sendCommand('room.update', { background: name })}
      />
    </RoomSheet>
  );
}

export function ModeSheet({ mode }: { mode: RoomMode }): ReactElement {
  const { t } = useTranslation('rooms');
  const sendCommand = useRoomCommand();
  return (
    <RoomSheet title={t('form.mode')}>
      <SheetActions
        actions={MODE_NAMES.map((name) => ({
          ...modes[name],
          title: t(`modes.${name}`),
          subtitle: t(`modeHints.${name}`),
          trailing: name === mode && <Icon name="check-circle" color="action" />,
          onPress: () => sendCommand('room.update', { mode: name }),
        }))}
      />
    </RoomSheet>
  );
}

export function SubjectSheet({ subject }: { subject: string }): ReactElement {
  const { t } = useTranslation(['rooms', 'common']);
  const sendCommand = useRoomCommand();
  const isJoined = useIsJoined();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(subjectSchema),
    defaultValues: { subject },
  });
  const submit = handleSubmit(async (values) => {
    if (await sendCommand('room.update', values)) {
      closeSheet();
    }
  });
  return (
    <RoomSheet
      title={t('room.pinSubject')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          isDisabled={!isJoined}
          onPress={submit}
        />
      }
    >
      <FormInput
        control={control}
        name="subject"
        label={t('room.subject')}
        hint={t('room.subjectHint')}
        characterLimit={MAX_SUBJECT_LENGTH}
        multiline
      />
    </RoomSheet>
  );
}
