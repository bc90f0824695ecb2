import { getUnlockedContext } from '../../services/context';
import { submitOrder, type SubmitOptions } from '../../services/payments/submitOrder';
import { paymentsApi } from '../api/paymentsApi';
import type { AppThunk } from '..';

export function submitPayment(orderId: string, options: SubmitOptions): AppThunk {
  return async (dispatch, _getState, context) => {
    try {
      await submitOrder(getUnlockedContext(context), orderId, options);
    } finally {
      dispatch(paymentsApi.util.invalidateTags(['Order', 'Login']));
    }
  };
}
