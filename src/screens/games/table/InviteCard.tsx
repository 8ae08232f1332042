import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { DirectionView } from '../../../components/ui/DirectionView';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { useTable } from './TableContext';
import { useShareTable } from './useShareTable';

export function InviteCard({ isViewerHost }: { isViewerHost: boolean }): ReactElement {
  const { t } = useTranslation('games');
  const styles = useStyles();
  const { state, canAct, sendCommand } = useTable();
  const { link, shareLink, copyLink } = useShareTable();
  const { visibility } = state.table;
  const isPublic = visibility === 'public';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text weight="bold">{t('invite.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`invite.hints.${visibility}`)}
          </Text>
        </View>
        {isViewerHost && (
          <Chip
            label={t(isPublic ? 'invite.makePrivate' : 'invite.makePublic')}
            icon={isPublic ? 'lock-outline' : 'earth'}
            isDisabled={!canAct}
            onPress={() =>
              sendCommand('table.setVisibility', { visibility: isPublic ? 'private' : 'public' })
            }
          />
        )}
      </View>
      <View style={styles.row}>
        <Touchable
          aria-label={t('invite.copy')}
          onPress={copyLink}
          style={[styles.row, styles.fill, styles.link]}
        >
          <Icon name="content-copy" size={20} color="action" />
          <DirectionView direction="ltr" style={styles.fill}>
            <Text variant="caption" numberOfLines={1} ellipsizeMode="head">
              {link.replace(/^https?:\/\//, '')}
            </Text>
          </DirectionView>
        </Touchable>
        <Button label={t('invite.share')} icon="share-variant" size="small" onPress={shareLink} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
