import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';
import { gold, green, lightColors } from '../../theme/colors';
import { Gradient } from './Gradient';

// The paths are those of assets/art/logo.svg.
const TEETH =
  'M264 218l32-44 32 44zM336 218l32-44 32 44zM408 218l32-44 32 44zM480 218l32-44 32 44zM552 218l32-44 32 44zM624 218l32-44 32 44zM696 218l32-44 32 44z';
const LETTER =
  'M659 631.1 658.6 631.5Q660.3 629.8 660.3 627.2Q660.3 622.2 654.3 622.2Q652.2 622.2 648.4 623.4Q624.6 629.4 595.5 634.5Q566.4 639.6 537.1 639.6Q535.4 639.6 534.7 639.6Q534.1 639.6 532 639.6Q457.6 639.6 419.4 596.7Q417.3 594.1 415.6 590.5Q413.9 586.9 413.9 582.6Q413.9 575.4 417.7 567.3Q428.3 544.8 446.2 524Q464 503.2 482.3 487V487.5L495 475.6Q499.3 471.7 503.1 468.1Q506.9 464.5 510.7 461.5Q513.7 459 517.1 456.2Q520.5 453.5 523.9 450.5Q533.7 442.9 544.7 434.1Q555.8 425.4 560.5 413.5L579.1 366Q580 363 578.3 361.1Q576.6 359.2 574 359.2Q572.8 359.2 571.1 360.9Q561.7 369.8 551.1 377Q540.5 384.2 528.2 390.6V390.2Q522.6 392.7 517.8 394.2Q512.9 395.7 509 395.7Q501 395.7 495 390.6Q486.1 382.9 481.4 376.2Q476.8 369.4 474.2 357.5Q491.2 360 509.5 365.1Q514.1 366.4 515.8 362.1L532.8 308.6Q533.7 306 532.6 304.3Q531.6 302.6 529.4 302.2L521.4 300.5Q513.3 298.4 505.4 296.9Q497.6 295.4 488.2 295Q474.6 295 465.1 303.1Q455.5 311.1 449.6 322.8Q443.6 334.5 440.6 346.4Q437.7 358.7 437.7 372.3Q437.7 392.7 443 407.2Q448.3 421.6 457.6 433.1Q459.8 436.1 461.9 438.6Q464 441.2 465.7 443.7Q447.4 459.4 432.4 481.1Q417.3 502.8 405.4 527Q397.3 544.4 390.5 564.6Q383.7 584.8 383.7 607.3Q383.7 626 388.6 640.8Q393.5 655.7 401.5 666.8Q415.1 684.6 440.4 694.8Q465.7 705 494.2 705Q528.2 705 559.8 694.6Q591.5 684.2 617.4 667.4Q643.3 650.6 659 631.1Z';
const SIDE_ANGLES = [45, 135, 225, 315];

export function Logo({ size = 96 }: { size?: number }): ReactElement {
  return (
    <Gradient aria-hidden style={[styles.tile, { borderRadius: size * 0.225 }]}>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        {SIDE_ANGLES.map((angle) => (
          <Path key={angle} d={TEETH} fill={gold[400]} transform={`rotate(${angle} 512 512)`} />
        ))}
        <G transform="rotate(45 512 512)">
          <Rect x={232} y={232} width={560} height={560} rx={20} fill={lightColors.canvas} />
          <Rect
            x={258}
            y={258}
            width={508}
            height={508}
            rx={6}
            fill="none"
            stroke={lightColors.goldAccent}
            strokeWidth={8}
          />
        </G>
        <Path d={LETTER} fill={green[800]} stroke={green[800]} strokeWidth={7} strokeLinejoin="round" />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'center', overflow: 'hidden', borderWidth: 1, borderColor: lightColors.translucent },
});
