import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { IconLabel } from '../../components/ui/IconLabel';
import { MemberName } from '../../components/ui/MemberName';
import { OverflowMenu } from '../../components/ui/OverflowMenu';
import { askConfirmation } from '../../components/ui/overlays';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Tag } from '../../components/ui/Tag';
import { Text } from '../../components/ui/Text';
import { openTarget } from '../../navigation/links';
import { canOpenTarget } from '../../navigation/registry';
import { createStyles } from '../../theme/createStyles';
import { formatTimeAgo } from '../../utils/relativeTime';
import { useIsOnline } from '../../utils/useIsOnline';
import { useResolveReport } from './queries';
import type { Report } from './queries';
import { useMemberActions } from './useMemberActions';

/** The content as it was when it was reported, with its author. */
function ReportedContent({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { author, targetType, targetId, contentText, contentImageUrl } = report;
  const { actions } = useMemberActions(author);
  const openAction = canOpenTarget(targetType) && {
    icon: 'open-in-app' as const,
    label: t('reports.open'),
    onPress: () => openTarget({ targetType, targetId }),
  };

  return (
    <View style={styles.content}>
      <View style={styles.authorRow}>
        <Avatar member={author} size={32} />
        <View style={styles.fill}>
          <MemberName member={author} variant="bodySmall" />
          <Text variant="caption" color="textSecondary">
            {t(`reportTargets.${targetType}`, { defaultValue: '' })}
          </Text>
        </View>
        <OverflowMenu variant="plain" actions={[openAction, actions.viewProfile, actions.ban]} />
      </View>
      {!!contentText && <Text selectable>{contentText}</Text>}
      {contentImageUrl !== null && (
        <RemoteImage
          url={contentImageUrl}
          aria-label={t('reports.image')}
          resizeMode="contain"
          style={styles.image}
        />
      )}
    </View>
  );
}

export function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { mutate: resolveReport, isPending, variables: decision } = useResolveReport(report.id);

  const confirmUphold = async (): Promise<void> => {
    const isConfirmed = await askConfirmation({
      icon: 'gavel',
      title: t('reports.upholdTitle'),
      message: t('reports.upholdMessage', { name: report.author.displayName }),
      confirmLabel: t('reports.uphold'),
      isDestructive: true,
    });
    if (isConfirmed) {
      resolveReport('uphold');
    }
  };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Tag tone="clay" icon="flag-outline" label={t(`reasons.${report.reason}`)} />
        <IconLabel icon="clock-outline" color="warning" label={formatTimeAgo(report.createdAt)} />
      </View>
      <ReportedContent report={report} />
      <View>
        <Text variant="caption" color="textTertiary">
          {t('reports.reportedBy', { name: report.reporter.displayName })}
        </Text>
        {!!report.note && (
          <Text variant="bodySmall" color="textSecondary">
            {report.note}
          </Text>
        )}
      </View>
      <Divider />
      <View style={styles.row}>
        <Button
          variant="outlined"
          size="small"
          label={t('reports.dismiss')}
          onPress={() => resolveReport('dismiss')}
          isLoading={isPending && decision === 'dismiss'}
          isDisabled={!isOnline || (isPending && decision === 'uphold')}
          style={styles.button}
        />
        <Button
          size="small"
          icon="gavel"
          label={t('reports.uphold')}
          onPress={confirmUphold}
          isLoading={isPending && decision === 'uphold'}
          isDisabled={!isOnline || (isPending && decision === 'dismiss')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  content: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.canvas,
  },
  authorRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  image: { height: 200, borderRadius: radii.tag },
  button: { flexGrow: 1 },
}));
