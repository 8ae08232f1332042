import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { FormScreen } from '../../components/ui/FormScreen';
import { IconDisc } from '../../components/ui/IconDisc';
import { OTP_LENGTH, OtpInput } from '../../components/ui/OtpInput';
import { showToast } from '../../components/ui/overlays';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { createStyles } from '../../theme/createStyles';
import { formatDuration } from '../../utils/numbers';
import { useIsOnline } from '../../utils/useIsOnline';
import { useNow } from '../../utils/useNow';
import { formatPhoneNumber } from './phoneNumber';
import { useSendOtp, useVerifyOtp } from './queries';

interface ResendControlProps {
  phone: string;
  resendAfterSeconds: number;
  onSent: () => void;
}

function ResendControl({ phone, resendAfterSeconds, onSent }: ResendControlProps): ReactElement {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const sendOtp = useSendOtp();
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + resendAfterSeconds * 1000);
  const remainingSeconds = Math.round((resendAtMs - useNow(1000).getTime()) / 1000);

  const resend = (): void =>
    sendOtp.mutate(phone, {
      onSuccess: (challenge) => {
        setResendAtMs(Date.now() + challenge.resendAfterSeconds * 1000);
        showToast(t('otp.resent'));
        onSent();
      },
      onError: (error) => showToast(getErrorMessage(error), 'error'),
    });

  if (remainingSeconds > 0) {
    return (
      <Text variant="bodySmall" color="textTertiary" align="center">
        {t('otp.resendAfter')}{' '}
        <Text weight="bold" color="text">
          {formatDuration(remainingSeconds)}
        </Text>
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label={t('otp.resend')}
      onPress={resend}
      isLoading={sendOtp.isPending}
      isDisabled={!isOnline}
    />
  );
}

export function OtpScreen({ navigation, route }: ScreenProps<'Otp'>): ReactElement {
  const { phone, resendAfterSeconds } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [code, setCode] = useState('');
  const { mutate: verifyOtp, error, isPending, reset } = useVerifyOtp();

  const submitCode = (enteredCode: string): void =>
    verifyOtp(
      { phone, code: enteredCode },
      { onError: (failure) => hasErrorCode(failure, 'invalid_otp') && setCode('') },
    );

  const changeCode = (enteredCode: string): void => {
    if (isPending || enteredCode === code) {
      return;
    }
    setCode(enteredCode);
    reset();
    if (enteredCode.length === OTP_LENGTH && isOnline) {
      submitCode(enteredCode);
    }
  };

  return (
    <FormScreen header={<StackHeader variant="transparent" />}>
      <View style={styles.introduction}>
        <IconDisc icon="message-lock-outline" size={88} />
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {t('otp.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('otp.subtitle')}
        </Text>
        <View style={styles.phoneRow}>
          <Text weight="bold">{formatPhoneNumber(phone)}</Text>
          <Button
            variant="text"
            size="small"
            icon="pencil-outline"
            label={t('common:actions.edit')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
      <OtpInput label={t('otp.code')} value={code} onChangeText={changeCode} hasError={error !== null} />
      {error && (
        <Text role="alert" variant="bodySmall" weight="medium" color="error" align="center">
          {getErrorMessage(error)}
        </Text>
      )}
      <ResendControl phone={phone} resendAfterSeconds={resendAfterSeconds} onSent={reset} />
      <Button
        size="large"
        label={t('common:actions.confirm')}
        onPress={() => submitCode(code)}
        isLoading={isPending}
        isDisabled={code.length < OTP_LENGTH || !isOnline}
      />
    </FormScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { alignItems: 'center' },
  title: { marginTop: spacing.lg, marginBottom: spacing.xs },
  phoneRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
}));
