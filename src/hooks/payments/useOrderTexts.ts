import { useTranslation } from 'react-i18next';
import { hasSingleCounterparty } from '../../domain/payments/orders';
import { LAST_DAY_OF_MONTH } from '../../domain/payments/schedules';
import type { OrderSummary } from '../../types/paymentOrder';
import type { Schedule } from '../../types/plannedPayment';

const MONTH_INTERVAL_NAMES = new Map([
  [1 as number, 'monthly'],
  [3, 'quarterly'],
  [6, 'halfYearly'],
  [12, 'yearly'],
] as const);

export interface OrderTexts {
  /** The counterparty's name, or the number of payments in a batch. */
  getOrderTitle(order: OrderSummary): string;
  formatInterval(schedule: Pick<Schedule, 'unit' | 'interval'>): string;
  formatMonthDay(executionDay: number): string;
}

export function useOrderTexts(): OrderTexts {
  const { t } = useTranslation('payments');
  return {
    getOrderTitle: order =>
      hasSingleCounterparty(order)
        ? order.counterpartyName
        : t('paymentCount', { count: order.itemCount }),
    formatInterval({ unit, interval }) {
      if (unit === 'week') {
        return t('intervals.weeks', { count: interval });
      }
      const name = MONTH_INTERVAL_NAMES.get(interval);
      return name ? t(`intervals.${name}`) : t('intervals.months', { interval });
    },
    formatMonthDay(day) {
      if (day <= 31) {
        return t('standing.day', { day });
      }
      return day === LAST_DAY_OF_MONTH
        ? t('standing.lastDay')
        : t('standing.beforeLastDay', { count: LAST_DAY_OF_MONTH - day });
    },
  };
}
