import { createContext, useContext } from 'react';
import { LIGHT_COLOURS, type ThemeColours } from '../constants/colours';

type StyleFactory<Styles> = (colours: ThemeColours) => Styles;

export const ThemeContext = createContext(LIGHT_COLOURS);

export function useColours(): ThemeColours {
  return useContext(ThemeContext);
}

/** Returns a hook for the styles of the current theme. They are created once per theme. */
export function createStyleHook<Styles>(createStyles: StyleFactory<Styles>): () => Styles {
  const stylesByTheme = new Map<ThemeColours, Styles>();
  return function useStyles() {
    const colours = useColours();
    const styles = stylesByTheme.get(colours) ?? createStyles(colours);
    stylesByTheme.set(colours, styles);
    return styles;
  };
}
