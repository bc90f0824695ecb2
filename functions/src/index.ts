import { defineFunctions } from './defineFunctions';
import { loadAggregationSettings, loadPurchaseSettings } from './releaseSettings';

export const { relayFints, verifyPurchase, relayAggregation, returnToApp } = defineFunctions({
  loadPurchaseSettings,
  loadAggregationSettings,
});
