import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { showToast } from '../../components/ui/overlays';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { getErrorMessage } from '../../services/api/errorMessage';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { useAppleSignIn } from './queries';

/** Apple's guidelines allow only black or white for this button. */
const APPLE_COLORS = { black: '#000000', white: '#FFFFFF' };

export function AppleButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const labelStyle = { color: useTheme().isDark ? APPLE_COLORS.black : APPLE_COLORS.white };
  const { mutate: signIn, isPending } = useAppleSignIn();

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.rule} />
        <Text variant="caption" color="textTertiary">
          {t('signIn.or')}
        </Text>
        <View style={styles.rule} />
      </View>
      <Touchable
        aria-label={t('signIn.apple')}
        aria-busy={isPending}
        disabled={isDisabled || isPending}
        onPress={() => signIn(undefined, { onError: (error) => showToast(getErrorMessage(error), 'error') })}
        style={[styles.button, isDisabled && styles.disabled]}
      >
        {isPending ? (
          <ActivityIndicator color={labelStyle.color} />
        ) : (
          <>
            <Icon name="apple" size={22} style={labelStyle} />
            <Text weight="bold" align="center" style={[styles.label, labelStyle]}>
              {t('signIn.apple')}
            </Text>
          </>
        )}
      </Touchable>
    </>
  );
}

const useStyles = createStyles(({ colors, isDark, radii, spacing }) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: colors.outline, opacity: 0.3 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: isDark ? APPLE_COLORS.white : APPLE_COLORS.black,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
}));
