import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Text } from './Text';

export interface FieldProps {
  label?: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Puts a label above a form control, and its error or hint below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  counter,
  children,
  style,
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <View style={styles.row}>
          <Text variant="bodySmall" weight="medium">
            {label}
          </Text>
          {isOptional && (
            <Text variant="caption" color="textTertiary">
              {t('optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!(error || hint || counter) && (
        <View style={styles.row}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            weight={error ? 'medium' : 'regular'}
            color={error ? 'error' : 'textTertiary'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {!!counter && (
            <Text variant="caption" color={error ? 'error' : 'textTertiary'}>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
}));
