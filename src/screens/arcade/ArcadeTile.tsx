import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CasualGameTile } from '../games/hub/CasualGameTile';
import { GAME_TINTS, GameArt } from './GameArt';
import type { ArcadeGame } from './games';

export function ArcadeTile({ game }: { game: ArcadeGame }): ReactElement {
  const { t } = useTranslation('arcade');
  const navigation = useNavigation();
  return (
    <CasualGameTile
      title={t(`${game}.title`)}
      tagline={t(`${game}.tagline`)}
      tint={GAME_TINTS[game]}
      onPress={() => navigation.navigate('Arcade', { game })}
    >
      <GameArt game={game} />
    </CasualGameTile>
  );
}
