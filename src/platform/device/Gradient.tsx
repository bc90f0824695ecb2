import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../types/platformComponents';

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

export function Gradient({ colors, style }: GradientProps): ReactElement {
  return <LinearGradient colors={[...colors]} start={LEFT_EDGE} end={RIGHT_EDGE} style={style} />;
}
