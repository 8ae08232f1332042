import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormInput } from '../../components/ui/FormInput';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useAdapters } from '../../services/native/AdaptersProvider';
import { createStyles } from '../../theme/createStyles';
import { useIsOnline } from '../../utils/useIsOnline';
import { AppleButton } from './AppleButton';
import { LegalLinks } from './LegalLinks';
import { getImpliedPrefix, parsePhoneNumber } from './phoneNumber';
import { useSendOtp } from './queries';
import { SignInHero } from './SignInHero';

/** Keeps the submit button, which is under the field, above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { appleSignIn, keyboard } = useAdapters();
  const isOnline = useIsOnline();
  const sendOtp = useSendOtp();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { phone: '' } });
  const countryPrefix = getImpliedPrefix(useWatch({ control, name: 'phone' }));

  const submit = handleSubmit((values) => {
    const phone = parsePhoneNumber(values.phone);
    if (phone === null) {
      setError('phone', { message: t('errors.invalid_phone') });
      return;
    }
    sendOtp.mutate(phone, {
      onSuccess: (challenge) => navigation.navigate('Otp', challenge),
      onError: (error) => setError('phone', { message: getErrorMessage(error) }),
    });
  });

  return (
    <Screen hasDarkHeader isAvoidingKeyboard={false}>
      <keyboard.AwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <View style={[styles.form, { paddingBottom: insets.bottom }]}>
          <View>
            <Text role="heading" variant="headline">
              {t('signIn.title')}
            </Text>
            <Text variant="bodySmall" color="textSecondary">
              {t('signIn.subtitle')}
            </Text>
          </View>
          {!isOnline && (
            <Banner
              icon="cloud-off-outline"
              title={t('common:states.offlineTitle')}
              message={t('signIn.offline')}
            />
          )}
          <FormInput
            control={control}
            name="phone"
            label={t('signIn.phone')}
            leading={
              countryPrefix !== null && (
                <Text weight="bold" color="textSecondary" style={styles.countryPrefix}>
                  {countryPrefix}
                </Text>
              )
            }
            direction="ltr"
            placeholder="5X XXX XXXX"
            keyboardType="phone-pad"
            textContentType="telephoneNumber"
            autoComplete="tel"
            onSubmitEditing={() => submit()}
          />
          <Button
            size="large"
            label={t('signIn.sendCode')}
            onPress={submit}
            isLoading={sendOtp.isPending}
            isDisabled={!isOnline}
          />
          {appleSignIn.isAvailable && <AppleButton isDisabled={!isOnline} />}
          <LegalLinks />
        </View>
      </keyboard.AwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  content: { flexGrow: 1 },
  form: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.xxl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  countryPrefix: { paddingEnd: spacing.md, borderEndWidth: 1, borderColor: colors.divider },
}));
