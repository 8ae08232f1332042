import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { SaduBand } from '../../../components/ui/Sadu';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon'>;

interface RunCardProps {
  icon: IconName;
  title: string;
  primaryAction: Action;
  secondaryAction: Action;
  children?: ReactNode;
}

/** A card that covers the arena while it is not running. */
export function RunCard({
  icon,
  title,
  primaryAction,
  secondaryAction,
  children,
}: RunCardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View aria-modal style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <Card isPadded={false}>
          <SaduBand height={18} opacity={0.5} />
          <View style={styles.content}>
            <View style={styles.title}>
              <Icon name={icon} size={36} color="goldAccent" />
              <Text role="heading" variant="headline" align="center">
                {title}
              </Text>
            </View>
            {children}
            <View style={styles.actions}>
              <Button variant="gold" size="large" {...primaryAction} />
              <Button variant="outlined" {...secondaryAction} />
            </View>
          </View>
        </Card>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
  content: { gap: spacing.lg, padding: spacing.xl },
  title: { alignItems: 'center', gap: spacing.xs },
  actions: { gap: spacing.sm },
}));
