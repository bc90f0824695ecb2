import { KontorError } from '../../domain/errors';
import { getDecimalCount } from '../../domain/money';
import type { Money } from '../../types/primitives';
import { findText, type XmlNode } from '../xml/xmlNode';

const MAX_DECIMAL_COUNT = 3;

/** `CtrlSum` adds the amounts as plain numbers, whatever their currencies. */
export function formatControlSum(orders: readonly Money[]): string {
  const thousandths = orders.reduce(
    (sum, order) =>
      sum + order.amountMinor * 10 ** (MAX_DECIMAL_COUNT - getDecimalCount(order.currency)),
    0,
  );
  return (thousandths / 10 ** MAX_DECIMAL_COUNT).toFixed(MAX_DECIMAL_COUNT).replace(/0$/, '');
}

/** Checks the count and the sum that `header`, a `GrpHdr` or a `PmtInf`, declares. */
export function checkDeclaredTotals(header: XmlNode | undefined, orders: readonly Money[]): void {
  const declaredCount = findText(header, 'NbOfTxs');
  if (declaredCount && Number(declaredCount) !== orders.length) {
    throw new KontorError(
      'formats.orderCountMismatch',
      `NbOfTxs differs from the order count ${orders.length}`,
      {
        declared: declaredCount,
        actual: orders.length,
      },
    );
  }
  const declaredSum = findText(header, 'CtrlSum');
  const actualSum = formatControlSum(orders);
  if (declaredSum && Number(declaredSum.replace(',', '.')) !== Number(actualSum)) {
    throw new KontorError('formats.controlSumMismatch', 'CtrlSum differs from the sum of orders', {
      declared: declaredSum,
      actual: actualSum,
    });
  }
}
