import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconDisc } from '../../components/ui/IconDisc';
import { Screen } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { Tile } from '../../components/ui/TileGrid';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { AdmissionNotice } from '../moderation/AdmissionNotice';
import { AdminGate } from './AdminGate';
import { sumQueueCounts, useQueueCounts } from './queries';
import { ADMIN_QUEUES } from './sections';

export function AdminScreen({ route, navigation }: ScreenProps<'Admin'>): ReactElement {
  const { t } = useTranslation(['admin', 'news']);
  const styles = useStyles();
  const counts = useQueueCounts();
  const selectedQueue = ADMIN_QUEUES.find(({ name }) => name === route.params?.queue) ?? ADMIN_QUEUES[0];

  return (
    <AdminGate>
      <Screen
        header={
          <StackHeader
            title={t('title')}
            subtitle={t('waiting', { count: sumQueueCounts(counts) })}
            trailing={
              <IconButton
                icon="cog-outline"
                label={t('tools')}
                onPress={() => navigation.navigate('AdminTools')}
              />
            }
          />
        }
      >
        <View style={styles.controls}>
          <View style={styles.shortcuts}>
            <Shortcut
              icon="newspaper-variant-outline"
              tint="green"
              label={t('news:form.titles.news')}
              onPress={() => navigation.navigate('NewsCreate', { type: 'news' })}
            />
            <Shortcut
              icon="mosque-outline"
              tint="slate"
              label={t('news:form.titles.condolence')}
              onPress={() => navigation.navigate('NewsCreate', { type: 'condolence' })}
            />
          </View>
          <AdmissionNotice count={counts.members} />
          <SegmentedControl
            options={ADMIN_QUEUES.map(({ name, getLabel }) => ({
              value: name,
              label: getLabel(),
              count: counts[name],
            }))}
            value={selectedQueue?.name}
            onChange={(queue) => navigation.setParams({ queue })}
          />
        </View>
        {selectedQueue && <selectedQueue.Queue />}
      </Screen>
    </AdminGate>
  );
}

function Shortcut({ icon, tint, label, onPress }: Tile): ReactElement {
  const styles = useStyles();
  return (
    <Card accessibilityLabel={label} onPress={onPress} style={styles.shortcut}>
      <IconDisc icon={icon} tint={tint} size={40} />
      <Text variant="bodySmall" weight="bold" maxFontSizeMultiplier={1.4} style={styles.shortcutLabel}>
        {label}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  controls: { gap: spacing.listGap, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  shortcuts: { flexDirection: 'row', gap: spacing.sm },
  shortcut: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderRadius: radii.row,
  },
  shortcutLabel: { flex: 1 },
}));
