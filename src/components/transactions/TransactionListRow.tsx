import { memo, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS } from '../../constants/layout';
import { createStyleHook } from '../../hooks/useTheme';
import type { TransactionId, TransactionListItem } from '../../types/transaction';
import { Divider } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { SWIPE_ACTIONS, SwipeActions, type SwipeActionName } from './SwipeActions';
import { TransactionRow } from './TransactionRow';

export type RowActionName = SwipeActionName | 'open' | 'select';
export type RowActionHandler = (name: RowActionName, transactionId: TransactionId) => void;

interface SwipeableProps extends PropsWithChildren {
  transactionId: TransactionId;
  onAction: RowActionHandler;
}

function SwipeableRow({ transactionId, onAction, children }: SwipeableProps): ReactElement {
  const { t } = useTranslation('transactions');
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const actionNames = [...SWIPE_ACTIONS.map(action => action.name), 'select' as const];

  // FlashList reuses a row for another transaction, which must not inherit an open swipe.
  useEffect(() => swipeableRef.current?.reset(), [transactionId]);

  function runSwipeAction(name: SwipeActionName): void {
    swipeableRef.current?.close();
    onAction(name, transactionId);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={progress => (
        <SwipeActions progress={progress} onAction={runSwipeAction} />
      )}
    >
      <Pressable
        role="button"
        accessibilityActions={actionNames.map(name => ({ name, label: t(`actions.${name}`) }))}
        onAccessibilityAction={event =>
          onAction(event.nativeEvent.actionName as RowActionName, transactionId)
        }
        onPress={() => onAction('open', transactionId)}
        onLongPress={() => onAction('select', transactionId)}
        style={({ pressed }) => [styles.row, pressed && styles.highlighted]}
      >
        {children}
      </Pressable>
    </Swipeable>
  );
}

/** The item's fields are separate props, so a row that a new query returns unchanged is not rendered. */
interface Props extends TransactionListItem {
  isFirst: boolean;
  isLast: boolean;
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onAction: RowActionHandler;
}

export const TransactionListRow = memo(function CardRow({
  isFirst,
  isLast,
  isSelected,
  onAction,
  ...item
}: Props): ReactElement {
  const styles = useStyles();
  const divider = !isFirst && <Divider />;
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {isSelected === undefined ? (
        <SwipeableRow transactionId={item.id} onAction={onAction}>
          {divider}
          <TransactionRow item={item} />
        </SwipeableRow>
      ) : (
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => onAction('select', item.id)}
          style={[styles.row, isSelected && styles.highlighted]}
        >
          {divider}
          <TransactionRow
            item={item}
            icon={isSelected ? 'circle-check' : 'circle'}
            tint={undefined}
          />
        </Touchable>
      )}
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
