import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { useTheme, type Theme } from './theme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a hook that yields the style sheet of the current theme. Each sheet is built once per theme. */
export function createStyles<const Styles extends NamedStyles>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? (StyleSheet.create(buildStyles(theme)) as Styles);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
