import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';
import { useColours } from '../../hooks/useTheme';
import type { CategoryTotal } from '../../types/analysis';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';

const SIZE = 216;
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
  const isEmpty = totals.every(total => total.amountMinor === 0);
  return (
    <View style={styles.container}>
      <Svg aria-hidden width={SIZE} height={SIZE}>
        <VictoryPie
          standalone={false}
          width={SIZE}
          height={SIZE}
          padding={0}
          innerRadius={SIZE / 2 - RING_WIDTH}
          padAngle={totals.length > 1 ? 1.2 : 0}
          data={isEmpty ? [{ y: 1 }] : totals.map(total => ({ y: Math.abs(total.amountMinor) }))}
          colorScale={
            isEmpty ? [colours.divider] : totals.map(total => getAppearance(total.key).tint)
          }
          labels={() => null}
          events={
            isEmpty
              ? []
              : [
                  {
                    target: 'data',
                    eventHandlers: { onPress: (_event, { index }) => onSlicePress(totals[index]) },
                  },
                ]
          }
        />
      </Svg>
      <View style={styles.centre}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: 4, alignItems: 'center', justifyContent: 'center' },
  centre: {
    position: 'absolute',
    width: DONUT_CONTENT_WIDTH,
    alignItems: 'center',
    gap: 2,
    pointerEvents: 'none',
  },
});
