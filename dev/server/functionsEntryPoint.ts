import { defineFunctions } from '../../functions/src/defineFunctions';

/** `startFunctionsWithFakes` passes each of the settings as base64 JSON. */
function readSettings<Settings>(variableName: string): Settings {
  return JSON.parse(Buffer.from(process.env[variableName] ?? '', 'base64').toString());
}

export const { relayFints, verifyPurchase, relayAggregation, returnToApp } = defineFunctions({
  loadPurchaseSettings: () => readSettings('PURCHASE_SETTINGS'),
  loadAggregationSettings: () => readSettings('AGGREGATION_SETTINGS'),
});
