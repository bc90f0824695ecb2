import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColours } from '../../hooks/useTheme';
import { ListCard } from './Card';

interface BlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({
  height,
  width,
  borderRadius = RADIUS.card,
}: BlockProps): ReactElement {
  return <View style={{ height, width, borderRadius, backgroundColor: useColours().divider }} />;
}

interface ListProps {
  rowCount?: number;
  /** The height of a block above the rows, such as a hero card or a chart. */
  headerHeight?: number;
}

export function SkeletonList({ rowCount = 5, headerHeight }: ListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-busy aria-label={t('loading')} style={styles.container}>
      {headerHeight !== undefined && <SkeletonBlock height={headerHeight} />}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={40} height={40} borderRadius={RADIUS.field} />
            <View style={styles.lines}>
              <SkeletonBlock width="70%" height={12} />
              <SkeletonBlock width="45%" height={10} />
            </View>
            <SkeletonBlock width={64} height={12} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 16 },
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  lines: { flex: 1, gap: 8 },
});
