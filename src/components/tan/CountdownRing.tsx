import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColours } from '../../hooks/useTheme';
import { Icon } from '../icons/Icon';

const SIZE = 88;
const STROKE_WIDTH = 6;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export function CountdownRing({ remainingFraction }: { remainingFraction: number }): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colours.primaryContainer} />
          <Circle
            {...CIRCLE}
            stroke={colours.primary}
            strokeLinecap="round"
            strokeDasharray={[remainingFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <Icon name="smartphone" size={32} colour="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
