import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';
import { lightColors, lightTints } from '../../theme/colors';
import { CasualGameTile } from '../games/hub/CasualGameTile';
import { OpponentSheet } from './OpponentSheet';

export function TicTacToeTile(): ReactElement {
  const { t } = useTranslation('tictactoe');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <CasualGameTile
        title={t('title')}
        tagline={t('tagline')}
        tint="gold"
        onPress={() => setIsChoosing(true)}
      >
        <G fill="none" strokeLinecap="round">
          <Path d="M38 15v70M62 15v70M15 38h70M15 62h70" stroke={lightColors.goldAccent} strokeWidth={2.5} />
          <Path
            d="m20 20 12 12m0-12L20 32m24 12 12 12m0-12L44 56m24 12 12 12m0-12L68 80"
            stroke={lightColors.action}
            strokeWidth={4.5}
          />
          <Circle cx={74} cy={26} r={6.5} stroke={lightTints.clay.text} strokeWidth={4.5} />
          <Circle cx={26} cy={50} r={6.5} stroke={lightTints.clay.text} strokeWidth={4.5} />
        </G>
      </CasualGameTile>
      <OpponentSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
