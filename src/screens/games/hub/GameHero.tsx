import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { HeroCard } from '../../../components/ui/HeroCard';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { DarkThemeProvider } from '../../../theme/theme';
import { useIsOnline } from '../../../utils/useIsOnline';
import { CardFan } from '../cards/CardFan';
import { useCreateTable } from '../queries';
import { tableGames } from '../tableGames';
import type { TableGame } from '../types';

/** A card game's entry in the hub. Other games have no showcase and bring their own entry. */
export function GameHero({ game }: { game: TableGame }): ReactElement | null {
  const { t } = useTranslation('games');
  const { t: translateGame } = useTranslation(game);
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const createTable = useCreateTable();
  const { showcase } = tableGames[game];
  if (!showcase) {
    return null;
  }
  const title = translateGame('title');
  const renderCreateButton = (startsWithBots: boolean): ReactElement => {
    const label = t(startsWithBots ? 'hub.playBots' : 'hub.createTable');
    return (
      <Button
        label={label}
        accessibilityLabel={`${label}: ${title}`}
        variant={startsWithBots ? 'text' : 'paper'}
        size="small"
        isLoading={createTable.isPending && createTable.variables.startsWithBots === startsWithBots}
        isDisabled={!isOnline}
        onPress={() => createTable.mutate({ game, startsWithBots })}
        style={[styles.button, startsWithBots && styles.botButton]}
      />
    );
  };
  return (
    <DarkThemeProvider>
      <HeroCard gradient={showcase.gradient} style={styles.card}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text role="heading" variant="display" color="onHero">
              {title}
            </Text>
            <Text variant="bodySmall" color="onHeroSecondary">
              {translateGame('tagline')}
            </Text>
            <View style={styles.players}>
              <Icon name="microphone-outline" size={14} color="onHeroSecondary" />
              <Text variant="caption" color="onHeroSecondary">
                {t('hub.players')}
              </Text>
            </View>
          </View>
          <CardFan
            cards={showcase.cards}
            cardWidth={58}
            spacing={1.25 / (showcase.cards.length - 1)}
            style={styles.fan}
          />
        </View>
        <View style={[styles.row, styles.actions]}>
          {renderCreateButton(false)}
          {renderCreateButton(true)}
          <IconButton
            icon="book-open-variant"
            label={t('rulesTitle', { game: title })}
            variant="translucent"
            onPress={() => navigation.navigate('GameRules', { game })}
          />
        </View>
      </HeroCard>
    </DarkThemeProvider>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: { flexWrap: 'wrap' },
  texts: { flex: 1 },
  players: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fan: { marginHorizontal: spacing.md, marginBottom: spacing.sm },
  button: { flexGrow: 1 },
  botButton: { backgroundColor: colors.scrim },
}));
