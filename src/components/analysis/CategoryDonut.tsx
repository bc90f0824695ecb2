import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';
import { findSliceAt } from '../../domain/analysis/flowTotals';
import { useColours } from '../../hooks/useTheme';
import type { CategoryTotal } from '../../types/analysis';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';

const RADIUS = 108;
const SIZE = 2 * RADIUS;
const RING_WIDTH = 26;

/** The width that the centre of the donut offers its content. */
export const DONUT_CONTENT_WIDTH = 148;

interface Props extends PropsWithChildren {
  totals: readonly CategoryTotal[];
  onSlicePress: (total: CategoryTotal) => void;
}

/** The ranked list below the chart is its text equivalent. */
export function CategoryDonut({ totals, onSlicePress, children }: Props): ReactElement {
  const colours = useColours();
  const getAppearance = useCategoryAppearance();
  const touchedTotalRef = useRef<CategoryTotal>(undefined);
  const isEmpty = totals.every(total => total.amountMinor === 0);

  // The ring is thinner than a finger, so the direction from the centre selects the slice.
  function recordTouch({ nativeEvent }: GestureResponderEvent): void {
    const [x, y] = [nativeEvent.locationX - RADIUS, nativeEvent.locationY - RADIUS];
    const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
    touchedTotalRef.current = Math.hypot(x, y) > RADIUS / 2 ? findSliceAt(totals, turn) : undefined;
  }

  return (
    <View style={styles.container}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <VictoryPie
          standalone={false}
          width={SIZE}
          height={SIZE}
          padding={0}
          innerRadius={RADIUS - RING_WIDTH}
          padAngle={totals.length > 1 ? 1.2 : 0}
          data={isEmpty ? [{ y: 1 }] : totals.map(total => ({ y: Math.abs(total.amountMinor) }))}
          colorScale={
            isEmpty ? [colours.divider] : totals.map(total => getAppearance(total.categoryId).tint)
          }
          labels={() => null}
        />
      </Svg>
      <View style={styles.centre}>{children}</View>
      <Pressable
        accessible={false}
        onPressIn={recordTouch}
        onPress={() => touchedTotalRef.current && onSlicePress(touchedTotalRef.current)}
        style={styles.touchArea}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: 4, alignItems: 'center', justifyContent: 'center' },
  centre: { position: 'absolute', width: DONUT_CONTENT_WIDTH, alignItems: 'center', gap: 2 },
  touchArea: { position: 'absolute', width: SIZE, height: SIZE },
});
