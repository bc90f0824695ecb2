import type { ReactElement } from 'react';
import type { ColourName } from '../../constants/colours';
import { useColours } from '../../hooks/useTheme';
import { GLYPHS } from './glyphs';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  size?: number;
  colour?: ColourName;
  /** A colour outside the theme, such as a category's. It overrides `colour`. */
  tint?: string;
}

export function Icon({ name, size = 20, colour = 'text', tint }: Props): ReactElement {
  const colours = useColours();
  const Glyph = GLYPHS[name];
  return <Glyph size={size} color={tint ?? colours[colour]} strokeWidth={1.75} />;
}
