import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/ui/Avatar';
import { Icon } from '../../../components/ui/Icon';
import { MemberName } from '../../../components/ui/MemberName';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { openTarget } from '../../../navigation/links';
import type { Schemas } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { formatTimeAgo } from '../../../utils/relativeTime';
import { joinDetails } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { formatPoints, getLevel } from '../reputation/levels';

interface AuthorLineProps {
  content: { author: Schemas['Member']; createdAt: string; isEdited: boolean };
  trailing?: ReactNode;
}

/** Who wrote a topic or a reply, with their badge, reputation and level. It opens their profile. */
export function AuthorLine({ content, trailing }: AuthorLineProps): ReactElement {
  const { t } = useTranslation(['forum', 'common']);
  const styles = useStyles();
  const { author, createdAt, isEdited } = content;
  const details = joinDetails([
    t(`levels.${getLevel(author.reputation).name}`),
    formatTimeAgo(createdAt, useNow()),
    isEdited && t('edited'),
  ]);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[author.displayName, t('counts.points', { count: author.reputation }), details].join(
          t('common:listSeparator'),
        )}
        hitSlop={2}
        onPress={() => openTarget({ targetType: 'user', targetId: author.id })}
        style={styles.author}
      >
        <Avatar member={author} size={32} />
        <View style={styles.texts}>
          <MemberName member={author} numberOfLines={2} />
          <View style={styles.details}>
            <Icon name="star-four-points" size={12} color="action" />
            <Text variant="caption" color="textTertiary" style={styles.texts}>
              <Text weight="bold" color="action">
                {formatPoints(author.reputation)}
              </Text>
              {` · ${details}`}
            </Text>
          </View>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  texts: { flexShrink: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
