import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { useCategoriseTransactionsMutation } from '../../store/api/transactionsApi';
import type { TransactionId } from '../../types/transaction';
import { CategoryPickerSheet } from '../categories/CategoryPickerSheet';
import type { RowActionHandler } from './TransactionListRow';

interface TransactionActions {
  /** `null` outside selection mode. */
  selectedIds: TransactionId[] | null;
  setSelectedIds(transactionIds: TransactionId[] | null): void;
  openCategoryPicker(transactionIds: TransactionId[]): void;
  runRowAction: RowActionHandler;
  categoryPicker: ReactElement;
}

function toggleId(transactionIds: TransactionId[], transactionId: TransactionId): TransactionId[] {
  return transactionIds.includes(transactionId)
    ? transactionIds.filter(id => id !== transactionId)
    : [...transactionIds, transactionId];
}

/** What the rows of a list can do, singly and as a selection. */
export function useTransactionActions(): TransactionActions {
  const navigation = useNavigation();
  const [categoriseTransactions] = useCategoriseTransactionsMutation();
  const [selectedIds, setSelectedIds] = useState<TransactionId[] | null>(null);
  const [pickerIds, setPickerIds] = useState<TransactionId[]>([]);
  const categorise = useAction(async (categoryId: string | null) => {
    await categoriseTransactions({ transactionIds: pickerIds, categoryId }).unwrap();
    setSelectedIds(null);
  });

  const runRowAction = useCallback<RowActionHandler>(
    (name, transactionId) => {
      if (name === 'select') {
        setSelectedIds(current => toggleId(current ?? [], transactionId));
      } else if (name === 'categorise') {
        setPickerIds([transactionId]);
      } else {
        navigation.navigate(name === 'split' ? 'SplitEditor' : 'TransactionDetail', {
          transactionId,
        });
      }
    },
    [navigation],
  );

  return {
    selectedIds,
    setSelectedIds,
    openCategoryPicker: setPickerIds,
    runRowAction,
    categoryPicker: (
      <CategoryPickerSheet
        isVisible={pickerIds.length > 0}
        onClose={() => setPickerIds([])}
        onChange={categorise.run}
      />
    ),
  };
}
