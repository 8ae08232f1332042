import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { StackHeader } from '../../components/ui/StackHeader';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';

type RuleSections = Record<string, { title: string; points: readonly string[] }>;

export function GameRulesScreen({ route }: ScreenProps<'GameRules'>): ReactElement {
  const { t } = useTranslation('games');
  const { t: translateGame } = useTranslation(route.params.game);
  const styles = useStyles();
  const sections: RuleSections = translateGame('rules', { returnObjects: true });
  return (
    <Screen header={<StackHeader title={t('rulesTitle', { game: translateGame('title') })} />}>
      <ScrollContent>
        {Object.values(sections).map(({ title, points }) => (
          <Card key={title} style={styles.section}>
            <Text role="heading" variant="subtitle" color="action">
              {title}
            </Text>
            {points.map((point) => (
              <View key={point} style={styles.point}>
                <View style={styles.bullet} />
                <Text style={styles.pointText}>{point}</Text>
              </View>
            ))}
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  section: { gap: spacing.sm },
  point: { flexDirection: 'row', gap: spacing.md },
  bullet: {
    width: 6,
    height: 6,
    marginTop: 10,
    backgroundColor: colors.goldAccent,
    transform: [{ rotate: '45deg' }],
  },
  pointText: { flex: 1 },
}));
