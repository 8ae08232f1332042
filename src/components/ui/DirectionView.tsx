import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { DirectionContext, LANGUAGE_DIRECTIONS } from '../../i18n/direction';
import { useSettingsStore } from '../../store/settings';
import type { Direction } from '../../utils/bidi';

interface DirectionViewProps extends ViewProps {
  /** Defaults to the language's direction. Pass `ltr` for content that is never mirrored. */
  direction?: Direction;
}

/** Sets the layout direction of its subtree. A change applies without a restart. */
export function DirectionView({
  direction: fixedDirection,
  style,
  ...viewProps
}: DirectionViewProps): ReactElement {
  const language = useSettingsStore((state) => state.language);
  const direction = fixedDirection ?? LANGUAGE_DIRECTIONS[language];
  // Yoga reads the style; `dir` is the equivalent W3C attribute.
  const directionProps = { dir: direction, style: [{ direction }, style] };
  return (
    <DirectionContext value={direction}>
      <View {...viewProps} {...directionProps} />
    </DirectionContext>
  );
}
