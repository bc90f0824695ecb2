import { PALETTE } from '../../constants/colours';
import type { Transaction } from '../../types/transaction';
import { useCategoryAppearance } from '../categories/useCategoryAppearance';
import type { IconTileProps } from '../common/IconTile';

export function useTransactionTile({
  categoryId,
  hasSplits,
  isTransfer,
}: Pick<Transaction, 'categoryId' | 'isTransfer'> & { hasSplits?: boolean }): IconTileProps {
  const { icon, tint } = useCategoryAppearance()(categoryId);
  if (isTransfer) {
    return { icon: 'arrow-left-right', tint: PALETTE.grey };
  }
  return hasSplits ? { icon: 'split', tint: PALETTE.amber } : { icon, tint };
}
