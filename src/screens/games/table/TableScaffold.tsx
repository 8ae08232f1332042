import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../../components/ui/Banner';
import { IconButton } from '../../../components/ui/IconButton';
import { SaduBand } from '../../../components/ui/Sadu';
import { Screen } from '../../../components/ui/Screen';
import { MIN_TOUCH_TARGET, spacing } from '../../../theme/tokens';
import { useTable } from './TableContext';
import { TableText } from './TableLabel';
import { TableMenu } from './TableMenu';

export interface TableScaffoldProps {
  /** The centre of the header: a `TableTitle`, or the score. */
  title: ReactNode;
  /** One `IconButton` beside the menu. */
  headerAction?: ReactNode;
  children: ReactNode;
}

export function TableTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View style={styles.title}>
      <TableText role="heading" variant="title" align="center">
        {title}
      </TableText>
      <TableText color="textSecondary" align="center">
        {subtitle}
      </TableText>
    </View>
  );
}

/** What the lobby and every game share: the header, the connection banner and the bottom inset. */
export function TableScaffold({ title, headerAction, children }: TableScaffoldProps): ReactElement {
  const { t } = useTranslation(['games', 'common']);
  const insets = useSafeAreaInsets();
  const { channelState, leaveTable } = useTable();
  return (
    <Screen
      isAvoidingKeyboard={false}
      header={
        <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
          <View style={styles.side}>
            <IconButton icon="arrow-left" label={t('common:actions.back')} onPress={leaveTable} />
          </View>
          {title}
          <View style={[styles.side, styles.trailing, !!headerAction && styles.twoButtons]}>
            {headerAction}
            <TableMenu />
          </View>
        </View>
      }
      footer={<SaduBand height={Math.max(insets.bottom, spacing.md)} opacity={0.14} />}
    >
      {children}
      {channelState.status === 'joining' && (
        <Banner
          icon="wifi-off"
          title={t('connection.title')}
          message={t('connection.message')}
          style={styles.banner}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.md },
  side: { flex: 1, minWidth: MIN_TOUCH_TARGET, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end', gap: spacing.xs },
  twoButtons: { minWidth: 2 * MIN_TOUCH_TARGET + spacing.xs },
  title: { flexShrink: 1 },
  banner: { position: 'absolute', top: spacing.sm, start: spacing.gutter, end: spacing.gutter },
});
