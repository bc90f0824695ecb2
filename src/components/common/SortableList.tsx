import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { Icon } from '../icons/Icon';
import { Card } from './Card';

interface Props<Item> {
  items: Item[];
  getName: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  onReorder: (orderedIds: string[]) => void;
  /** The screen's scroll view, which scrolls while a row is dragged to its edge. */
  scrollRef: AnimatedRef<ScrollView>;
}

/** Rows that are reordered by dragging their handle, or by the handle's accessibility actions. */
export function SortableList<Item extends { id: string }>({
  items,
  getName,
  renderRow,
  onReorder,
  scrollRef,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();

  function moveItem(item: Item, offset: number): void {
    const orderedIds = items.map(({ id }) => id).filter(id => id !== item.id);
    orderedIds.splice(Math.max(0, items.indexOf(item) + offset), 0, item.id);
    onReorder(orderedIds);
  }

  return (
    <Sortable.Grid
      data={items}
      rowGap={6}
      customHandle
      overDrag="vertical"
      activeItemScale={1.02}
      dragActivationDelay={0}
      itemEntering={null}
      itemExiting={null}
      scrollableRef={scrollRef}
      onDragEnd={({ data }) => onReorder(data.map(({ id }) => id))}
      renderItem={({ item }) => (
        <Card style={styles.card}>
          <Sortable.Handle>
            <View
              accessible
              aria-label={t('sort.handle', { name: getName(item) })}
              accessibilityActions={[
                { name: 'moveUp', label: t('sort.up') },
                { name: 'moveDown', label: t('sort.down') },
              ]}
              onAccessibilityAction={event =>
                moveItem(item, event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
              style={styles.handle}
            >
              <Icon name="grip-vertical" colour="textSecondary" />
            </View>
          </Sortable.Handle>
          <View style={styles.row}>{renderRow(item)}</View>
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingRight: 14, flexDirection: 'row', alignItems: 'center', gap: 0 },
  handle: { width: MIN_TOUCH_SIZE, height: 56, alignItems: 'center', justifyContent: 'center' },
  row: { flex: 1 },
});
