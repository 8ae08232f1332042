import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { Button } from './Button';
import { DirectionView } from './DirectionView';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import type { ConfirmOptions } from './overlays';

interface DialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

/** Screens open it with `askConfirmation`. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? 'alert-outline' : 'help-circle-outline',
  onAnswer,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancel = (): void => onAnswer(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancel}
    >
      <DirectionView style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancel}
          style={styles.dialog}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <IconDisc icon={icon} tint={isDestructive ? 'clay' : 'green'} size={56} />
            <Text role="heading" variant="title" align="center">
              {title}
            </Text>
            {!!message && (
              <Text variant="bodySmall" color="textSecondary" align="center">
                {message}
              </Text>
            )}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              style={styles.action}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="outlined"
              onPress={cancel}
              style={styles.action}
            />
          </View>
        </View>
      </DirectionView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacing.xl,
    padding: spacing.xxl,
    backgroundColor: colors.surface,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.lg,
  },
  content: { alignItems: 'center', gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
}));
