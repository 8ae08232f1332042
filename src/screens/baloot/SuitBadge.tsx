import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import type { Suit } from '../games/cards/cardCodes';
import { SuitIcon } from '../games/cards/SuitIcon';
import { tablePalette } from '../games/palette';

/** A suit on a paper disc, which keeps its ink visible on any background. */
export function SuitBadge({ suit }: { suit: Suit }): ReactElement {
  const { t } = useTranslation('games');
  return (
    <View accessible role="img" aria-label={t(`cards.suits.${suit}`)} style={styles.disc}>
      <SuitIcon suit={suit} size={13} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 3.5, borderRadius: radii.pill, backgroundColor: tablePalette.paper },
});
