import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { useAdapters } from '../../../services/native/AdaptersProvider';
import { createStyles } from '../../../theme/createStyles';
import { durations, MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { useCastVote } from '../queries';
import { getPercentages, type Topic } from '../topic';

export function PollOptions({ topic, poll }: { topic: Topic; poll: Schemas['Poll'] }): ReactElement {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const castVote = useCastVote(topic.id);
  const chosenId = castVote.isPending ? castVote.variables : poll.votedOptionId;
  const percentages = getPercentages(topic.options.map((option) => option.votes));

  const chooseOption = (optionId: string): void => {
    haptics.playEffect('selection');
    castVote.mutate(optionId);
  };

  return (
    <View role="radiogroup" aria-label={topic.title} style={styles.options}>
      {topic.options.map((option, index) => (
        <OptionRow
          key={option.id}
          label={option.label}
          percentage={poll.areResultsVisible ? percentages[index] : undefined}
          isChosen={option.id === chosenId}
          canVote={chosenId === undefined && !topic.isClosed}
          onPress={() => chooseOption(option.id)}
        />
      ))}
    </View>
  );
}

interface OptionRowProps {
  label: string;
  /** Undefined while the results are hidden. */
  percentage: number | undefined;
  isChosen: boolean;
  canVote: boolean;
  onPress: () => void;
}

function OptionRow({ label, percentage, isChosen, canVote, onPress }: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const barPercentage = useSharedValue(percentage ?? 0);
  useEffect(
    () => barPercentage.set(withTiming(percentage ?? 0, { duration: durations.slow })),
    [percentage, barPercentage],
  );
  const widthStyle = useAnimatedStyle(() => ({ width: `${barPercentage.get()}%` }));
  const percentageText = percentage === undefined ? undefined : `${percentage}%`;

  return (
    <Touchable
      role="radio"
      aria-label={percentageText ? label + t('listSeparator') + percentageText : label}
      aria-checked={isChosen}
      disabled={!canVote}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosenOption]}
    >
      <Animated.View style={[styles.bar, isChosen && styles.chosenBar, widthStyle]} />
      <View style={styles.content}>
        {canVote && <Icon name="circle-outline" size={20} color="outline" />}
        <Text variant="bodySmall" weight={isChosen ? 'bold' : 'medium'} style={styles.label}>
          {label}
        </Text>
        {isChosen && <Icon name="check-circle" size={18} color="action" />}
        {percentageText && (
          <Text
            variant="bodySmall"
            weight={isChosen ? 'bold' : 'medium'}
            align="end"
            style={styles.percentage}
          >
            {percentageText}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  options: { gap: 6 },
  option: { borderRadius: radii.input, borderWidth: 1, borderColor: colors.skeleton, overflow: 'hidden' },
  chosenOption: { borderColor: colors.action },
  bar: { position: 'absolute', top: 0, bottom: 0, start: 0, backgroundColor: colors.outline, opacity: 0.16 },
  chosenBar: { backgroundColor: colors.action, opacity: 0.26 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
  percentage: { flexGrow: 1, flexShrink: 0 },
}));
