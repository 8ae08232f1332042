import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { FormInput } from '../../../components/ui/FormInput';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { getErrorMessage } from '../../../services/api/errorMessage';
import { parseInviteCode } from '../inviteLinks';
import { useRedeemInviteCode } from '../queries';

interface InviteLinkSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  onAdmitted: (roomId: string) => void;
}

export function InviteLinkSheet({ isVisible, onClose, onAdmitted }: InviteLinkSheetProps): ReactElement {
  const { t } = useTranslation('rooms');
  const redeem = useRedeemInviteCode();
  const { control, handleSubmit, setError, reset } = useForm({ defaultValues: { link: '' } });

  const submit = handleSubmit(({ link }) => {
    const inviteCode = parseInviteCode(link);
    if (inviteCode === null) {
      setError('link', { message: t('invite.invalidLink') });
      return;
    }
    redeem.mutate(inviteCode, {
      onSuccess: onClose,
      onError: (error) => setError('link', { message: getErrorMessage(error) }),
    });
  });
  const enterAdmittedRoom = (): void => {
    if (redeem.data) {
      onAdmitted(redeem.data.id);
      redeem.reset();
      reset();
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onHidden={enterAdmittedRoom}
      title={t('invite.joinByLink')}
      footer={<Button label={t('list.enter')} isLoading={redeem.isPending} onPress={submit} />}
    >
      <FormInput
        control={control}
        name="link"
        label={t('invite.linkLabel')}
        icon="link-variant"
        direction="ltr"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
