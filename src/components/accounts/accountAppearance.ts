import { PALETTE } from '../../constants/colours';
import type { AccountType } from '../../types/account';
import type { IconName } from '../icons/Icon';

export const ACCOUNT_TILES: Record<AccountType, { icon: IconName; tint: string }> = {
  current: { icon: 'landmark', tint: PALETTE.teal },
  savings: { icon: 'piggy-bank', tint: PALETTE.green },
  fixedTerm: { icon: 'vault', tint: PALETTE.plum },
  creditCard: { icon: 'credit-card', tint: PALETTE.violet },
  depot: { icon: 'chart-line', tint: PALETTE.green },
  buildingSavings: { icon: 'house', tint: PALETTE.amber },
  loan: { icon: 'hand-coins', tint: PALETTE.coral },
  foreignCurrency: { icon: 'globe', tint: PALETTE.blue },
  paypal: { icon: 'wallet', tint: PALETTE.blue },
  cash: { icon: 'banknote', tint: PALETTE.amber },
  offline: { icon: 'notebook-pen', tint: PALETTE.grey },
};
