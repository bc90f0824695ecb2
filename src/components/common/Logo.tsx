import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_COLOURS } from '../../constants/colours';

export function Logo({ size = 76 }: { size?: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 76 76">
      <Rect width={76} height={76} rx={22} fill={LIGHT_COLOURS.primary} />
      <Rect x={21} y={19} width={10} height={38} rx={5} fill={LIGHT_COLOURS.onPrimary} />
      <Path d="M35 36a19 17 0 0 1 21-17a19 17 0 0 1-21 17Z" fill={LIGHT_COLOURS.accent} />
      <Path d="M35 40a19 17 0 0 0 21 17a19 17 0 0 0-21-17Z" fill={LIGHT_COLOURS.heroHighlight} />
    </Svg>
  );
}
