import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT_COLOURS } from '../../constants/colours';
import { RADIUS } from '../../constants/layout';

const SIZE = 216;
const QUIET_ZONE_MODULE_COUNT = 4;

/** Dark on light in both themes, because scanners expect that. EPC069-12 prescribes level M. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={LIGHT_COLOURS.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.field, backgroundColor: LIGHT_COLOURS.surface },
});
