import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import type { TransactionId, TransactionListItem } from '../../types/transaction';
import { Divider } from '../common/Card';
import { SWIPE_ACTIONS, SwipeActions, type SwipeActionName } from './SwipeActions';
import { TransactionRow } from './TransactionRow';

export type RowActionName = SwipeActionName | 'open' | 'select';
export type RowActionHandler = (name: RowActionName, transactionId: TransactionId) => void;

/** The item's fields are separate props, so a row that a new query returns unchanged is not rendered. */
interface Props extends TransactionListItem {
  isFirst: boolean;
  isLast: boolean;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onAction: RowActionHandler;
}

export const TransactionListRow = memo(function SwipeableRow({
  isFirst,
  isLast,
  isSelected,
  onAction,
  ...item
}: Props): ReactElement {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSelecting = isSelected !== undefined;
  const actionNames = [...SWIPE_ACTIONS.map(action => action.name), 'select' as const];

  // FlashList reuses a row for another transaction, which must not inherit an open swipe.
  useEffect(() => swipeableRef.current?.reset(), [item.id, isSelecting]);

  function runSwipeAction(name: SwipeActionName): void {
    swipeableRef.current?.close();
    onAction(name, item.id);
  }

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Swipeable
        ref={swipeableRef}
        enabled={!isSelecting}
        overshootRight={false}
        renderRightActions={() => <SwipeActions onAction={runSwipeAction} />}
      >
        <Pressable
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          accessibilityActions={actionNames.map(name => ({ name, label: t(`actions.${name}`) }))}
          onAccessibilityAction={event =>
            onAction(event.nativeEvent.actionName as RowActionName, item.id)
          }
          onPress={() => onAction(isSelecting ? 'select' : 'open', item.id)}
          onLongPress={() => onAction('select', item.id)}
          style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
        >
          {!isFirst && <Divider />}
          <TransactionRow
            item={item}
            {...(isSelecting && { icon: isSelected ? 'circle-check' : 'circle', tint: undefined })}
          />
        </Pressable>
      </Swipeable>
    </View>
  );
});

const useStyles = createStyleHook(colours =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colours.divider,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    row: { paddingHorizontal: 14, backgroundColor: colours.surface },
    highlighted: { backgroundColor: colours.primaryContainer },
  }),
);
