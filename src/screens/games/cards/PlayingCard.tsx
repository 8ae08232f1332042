import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import backArt from '../../../../assets/cards/back.png';
import jackArt from '../../../../assets/cards/jack.png';
import kingArt from '../../../../assets/cards/king.png';
import queenArt from '../../../../assets/cards/queen.png';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { darkColors } from '../../../theme/colors';
import { tablePalette } from '../palette';
import { CARD_ASPECT_RATIO, JOKER, parseCard, useCardName } from './cardCodes';
import { getSuitColor, SuitIcon } from './SuitIcon';

const COURT_ART: Partial<Record<string, number>> = { J: jackArt, Q: queenArt, K: kingArt };

/** Below this width a card shows only a larger index. */
const MIN_DETAILED_WIDTH = 46;

interface PlayingCardProps {
  /** A code such as `10H` or `JK`, or null for the back. */
  card: string | null;
  width: number;
  isDimmed?: boolean;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A card. It is never mirrored, so its parts are positioned by `left` and `right`. */
export const PlayingCard = memo(function PlayingCardView({
  card,
  width,
  isDimmed = false,
  isHighlighted = false,
  style,
}: PlayingCardProps): ReactElement {
  const getCardName = useCardName();
  const size = { width, height: width * CARD_ASPECT_RATIO };
  const corners = { borderRadius: width * 0.1 };
  if (card === null) {
    return (
      <View aria-hidden style={[styles.back, size, corners, style]}>
        <Image source={backArt} style={size} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={getCardName(card)} style={[styles.face, size, corners, style]}>
      {card === JOKER ? <JokerFace width={width} /> : <NaturalFace card={card} width={width} />}
      <View
        style={[styles.overlay, corners, isDimmed && styles.dimmed, isHighlighted && styles.highlighted]}
      />
    </View>
  );
});

function NaturalFace({ card, width }: { card: string; width: number }): ReactElement {
  const { rank, suit } = parseCard(card);
  const isDetailed = width >= MIN_DETAILED_WIDTH;
  const fontSize = width * (isDetailed ? 0.3 : 0.42);
  const courtArt = COURT_ART[rank];
  const artWidth = width * 0.52;
  const artInset = width * (courtArt ? 0.07 : 0.11);
  return (
    <>
      <View style={[styles.index, { left: width * 0.03, top: width * 0.05, width: fontSize * 1.25 }]}>
        <Text
          weight="bold"
          align="center"
          maxFontSizeMultiplier={1}
          style={{ color: getSuitColor(suit), fontSize, lineHeight: fontSize * 1.15 }}
        >
          {rank}
        </Text>
        <SuitIcon suit={suit} size={fontSize * 0.75} />
      </View>
      {isDetailed && (
        <View style={[styles.art, { right: artInset, bottom: artInset }]}>
          {courtArt ? (
            <Image source={courtArt} style={{ width: artWidth, height: artWidth * CARD_ASPECT_RATIO }} />
          ) : (
            <SuitIcon suit={suit} size={artWidth} />
          )}
        </View>
      )}
    </>
  );
}

function JokerFace({ width }: { width: number }): ReactElement {
  const inset = width * 0.06;
  return (
    <>
      <Icon name="star" size={width * 0.36} style={[styles.jokerMark, { left: inset, top: inset }]} />
      <Icon name="crown" size={width * 0.58} style={[styles.jokerMark, { right: inset, bottom: inset }]} />
    </>
  );
}

const styles = StyleSheet.create({
  back: { boxShadow: tablePalette.cardShadow },
  face: { backgroundColor: tablePalette.paper, boxShadow: tablePalette.cardShadow },
  overlay: { position: 'absolute', inset: 0, borderWidth: 1, borderColor: tablePalette.paperEdge },
  dimmed: { backgroundColor: tablePalette.dimmed },
  highlighted: {
    borderWidth: 2.5,
    borderColor: darkColors.goldAccent,
    boxShadow: tablePalette.highlightShadow,
  },
  index: { position: 'absolute', alignItems: 'center' },
  art: { position: 'absolute' },
  jokerMark: { position: 'absolute', color: tablePalette.jokerInk },
});
