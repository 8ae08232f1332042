import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Defs, G, Path, Pattern, Rect, Svg } from 'react-native-svg';
import { gold, green, lightColors } from '../../theme/colors';

const TILE_WIDTH = 96;
const TILE_HEIGHT = 64;

function drawDiamond(centerX: number, centerY: number, radius: number): string {
  return `M${centerX} ${centerY - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
}

/** Draws `sideCount` small diamonds along each side of a diamond outline around the origin. */
function drawDiamondRing(radius: number, sideCount: number, cellRadius: number): string {
  return Array.from({ length: sideCount }, (_, index) => {
    const along = (radius * index) / sideCount;
    const across = radius - along;
    return (
      drawDiamond(along, -across, cellRadius) +
      drawDiamond(across, along, cellRadius) +
      drawDiamond(-along, across, cellRadius) +
      drawDiamond(-across, -along, cellRadius)
    );
  }).join('');
}

// The band's paths are those of assets/art/sadu-band.svg.
const BAND_TEETH = Array.from(
  { length: 12 },
  (_, index) => `M${index * 8} 4h8l-4 6zM${index * 8} 60h8l-4-6z`,
).join('');
const BAND_BASE = `M0 0h96v2H0zM0 62h96v2H0z${BAND_TEETH}${drawDiamond(24, 32, 17)}${drawDiamond(24, 32, 12)}M72 15l17 17-17 17-17-17zM72 25l7 7-7 7-7-7z`;
const BAND_ACCENT = `M0 12h96v1H0zM0 51h96v1H0z${drawDiamond(24, 32, 8)}${drawDiamond(24, 32, 3)}${drawDiamond(72, 32, 5)}${drawDiamond(48, 32, 3)}M37 15h22L48 26zM37 49h22L48 38zM0 15h11L0 26zM0 49h11L0 38zM96 15H85l11 11zM96 49H85l11-11zM0 29l3 3-3 3zM96 29l-3 3 3 3z`;

const MOTIF = [
  drawDiamondRing(90, 9, 7),
  drawDiamond(0, 0, 76),
  drawDiamond(0, 0, 72),
  drawDiamondRing(58, 6, 7),
  drawDiamond(0, 0, 42),
  drawDiamond(0, 0, 34),
  drawDiamondRing(20, 2, 7),
  drawDiamond(0, 0, 6),
].join('');

interface SaduBandProps {
  height?: number;
  baseColor?: string;
  accentColor?: string;
  opacity?: number;
  style?: StyleProp<ViewStyle>;
}

/** A woven band that repeats across its parent's width. */
export function SaduBand({
  height = 32,
  baseColor = green[400],
  accentColor = gold[500],
  opacity = 1,
  style,
}: SaduBandProps): ReactElement {
  const patternId = `sadu${useId().replace(/\W/g, '')}`;
  const scale = height / TILE_HEIGHT;
  return (
    <View aria-hidden style={[styles.decoration, { height, opacity }, style]}>
      <Svg width="100%" height={height}>
        <Defs>
          <Pattern id={patternId} patternUnits="userSpaceOnUse" width={TILE_WIDTH * scale} height={height}>
            <G transform={`scale(${scale})`}>
              <Path d={BAND_BASE} fill={baseColor} fillRule="evenodd" />
              <Path d={BAND_ACCENT} fill={accentColor} fillRule="evenodd" />
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

interface SaduDiamondProps {
  size: number;
  color?: string;
  opacity?: number;
  /** The motif is positioned absolutely; pass its offsets. */
  style?: StyleProp<ViewStyle>;
}

/** A large, faint diamond behind content. */
export function SaduDiamond({
  size,
  color = lightColors.onHero,
  opacity = 0.07,
  style,
}: SaduDiamondProps): ReactElement {
  return (
    <View aria-hidden style={[styles.decoration, styles.motif, { opacity }, style]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200">
        <Path d={MOTIF} fill={color} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

/** Two half diamonds that enter from the sides of a parent with `overflow: 'hidden'`. */
export function SaduSides({
  top,
  ...diamondProps
}: Omit<SaduDiamondProps, 'style'> & { top: number }): ReactElement {
  const offset = -diamondProps.size * 0.55;
  return (
    <>
      <SaduDiamond {...diamondProps} style={{ top, start: offset }} />
      <SaduDiamond {...diamondProps} style={{ top, end: offset }} />
    </>
  );
}

const styles = StyleSheet.create({
  decoration: { pointerEvents: 'none' },
  motif: { position: 'absolute' },
});
