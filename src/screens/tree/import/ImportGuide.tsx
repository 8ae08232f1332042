import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../../components/ui/Card';
import type { IconName } from '../../../components/ui/Icon';
import { IconLabel } from '../../../components/ui/IconLabel';
import { MenuGroup, MenuRow } from '../../../components/ui/Menu';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import { useIsOnline } from '../../../utils/useIsOnline';
import { PathTable } from './PathTable';
import { useDownload, type DownloadName } from './queries';

const DOWNLOAD_ICONS: [DownloadName, IconName][] = [
  ['template', 'file-download-outline'],
  ['xlsx', 'file-excel-outline'],
  ['csv', 'file-delimited-outline'],
];

/** Explains the file's format, and offers the template and the exports. */
export function ImportGuide(): ReactElement {
  const { t } = useTranslation('tree');
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const download = useDownload();
  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="subtitle">
          {t('import.guide.title')}
        </Text>
        <PathTable rows={t('import.guide.exampleRows', { returnObjects: true })} />
        {t('import.guide.rules', { returnObjects: true }).map((rule) => (
          <IconLabel key={rule} variant="bodySmall" color="textSecondary" icon="check" label={rule} />
        ))}
      </Card>
      <MenuGroup>
        {DOWNLOAD_ICONS.map(([name, icon]) => (
          <MenuRow
            key={name}
            icon={icon}
            title={t(`import.downloads.${name}`)}
            isDisabled={!isOnline || download.isPending}
            trailing={
              download.isPending && download.variables === name ? (
                <ActivityIndicator color={colors.action} />
              ) : undefined
            }
            onPress={() => download.mutate(name)}
          />
        ))}
      </MenuGroup>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
}));
