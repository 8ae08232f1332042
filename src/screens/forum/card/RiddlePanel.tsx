import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconLabel } from '../../../components/ui/IconLabel';
import { SaduDiamond } from '../../../components/ui/Sadu';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Schemas } from '../../../services/api/types';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/theme';
import type { Topic } from '../topic';
import { GuessSheet } from './GuessSheet';

interface RiddlePanelProps {
  topic: Topic;
  riddle: Schemas['Riddle'];
  /** Opens the thread. Without it the panel is in the thread, and also shows the hint. */
  onOpen?: () => void;
}

export function RiddlePanel({ topic, riddle, onOpen }: RiddlePanelProps): ReactElement {
  const { t } = useTranslation('forum');
  const styles = useStyles();
  const { tints } = useTheme();
  const [isGuessing, setIsGuessing] = useState(false);
  const title = (
    <Text role="heading" variant="subtitle" style={styles.tintedText}>
      {topic.title}
    </Text>
  );

  return (
    <>
      <View style={styles.panel}>
        <SaduDiamond size={140} color={tints.plum.text} opacity={0.1} style={styles.motif} />
        <View style={styles.row}>
          <View style={styles.title}>
            {onOpen ? (
              <Touchable hitSlop={12} onPress={onOpen}>
                {title}
              </Touchable>
            ) : (
              title
            )}
          </View>
          {riddle.answer === undefined && (
            <Button
              variant="paper"
              size="small"
              label={t('riddle.guess')}
              onPress={() => setIsGuessing(true)}
            />
          )}
        </View>
        {riddle.answer !== undefined && (
          <View style={styles.answer}>
            <IconLabel
              icon={riddle.isSolved ? 'check-circle' : 'key-variant'}
              color={riddle.isSolved ? 'success' : 'textSecondary'}
              label={t(getAnswerLabelKey(topic, riddle))}
            />
            <Text weight="bold">{riddle.answer}</Text>
          </View>
        )}
      </View>
      {!onOpen && topic.body !== '' && <Text color="textSecondary">{topic.body}</Text>}
      {riddle.firstSolver && (
        <IconLabel
          icon="trophy-outline"
          color="goldText"
          weight="bold"
          label={t('riddle.firstSolver', { name: riddle.firstSolver.displayName })}
        />
      )}
      <GuessSheet topic={topic} isVisible={isGuessing} onClose={() => setIsGuessing(false)} />
    </>
  );
}

function getAnswerLabelKey(
  topic: Topic,
  riddle: Schemas['Riddle'],
): `riddle.${'solved' | 'answer' | 'ownAnswer'}` {
  if (riddle.isSolved) {
    return 'riddle.solved';
  }
  return topic.isClosed ? 'riddle.answer' : 'riddle.ownAnswer';
}

const useStyles = createStyles(({ colors, radii, spacing, tints }) => ({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: tints.plum.fill,
    overflow: 'hidden',
  },
  motif: { top: -30, end: -16 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  tintedText: { color: tints.plum.text },
  answer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
