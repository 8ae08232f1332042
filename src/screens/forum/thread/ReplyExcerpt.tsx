import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel } from '../../../components/ui/IconLabel';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { joinDetails } from '../../../utils/text';

interface ReplyExcerptProps {
  excerpt: Schemas['ReplyExcerpt'];
  /** True for the accepted answer under a question. Otherwise the excerpt is a quote. */
  isAccepted?: boolean;
  onPress?: () => void;
}

export function ReplyExcerpt({ excerpt, isAccepted = false, onPress }: ReplyExcerptProps): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  const content = (
    <View style={isAccepted ? styles.accepted : styles.quote}>
      <IconLabel
        icon={isAccepted ? 'check-circle' : 'format-quote-close'}
        color="action"
        weight="bold"
        numberOfLines={isAccepted ? 2 : 1}
        label={joinDetails([isAccepted && t('question.accepted'), excerpt.author.displayName])}
      />
      <Text
        variant="bodySmall"
        color={isAccepted ? 'text' : 'textSecondary'}
        numberOfLines={isAccepted ? 4 : 2}
      >
        {excerpt.body}
      </Text>
    </View>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  quote: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tag,
    borderStartWidth: 3,
    borderColor: colors.action,
    backgroundColor: colors.surfaceRaised,
  },
  accepted: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.actionSoft,
  },
}));
