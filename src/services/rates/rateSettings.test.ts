import { createTestContext } from '../../../test/helpers/testContext';
import { convertAmount } from '../../domain/currencyConversion';
import { loadConversion } from './exchangeRates';
import { changeDefaultCurrency, overrideRate } from './rateSettings';

describe('overrideRate', () => {
  it('converts with the typed rate', async () => {
    const context = await createTestContext();

    await overrideRate(context, { currency: 'JPY', perDefaultUnit: 160 });

    const conversion = await loadConversion(context.database);
    expect(convertAmount({ amountMinor: 1600, currency: 'JPY' }, conversion)).toBe(1000);
  });

  it('leaves other currencies alone when the dollar is overridden', async () => {
    const context = await createTestContext();
    const { factors } = await loadConversion(context.database);

    await overrideRate(context, { currency: 'USD', perDefaultUnit: 2 });

    expect((await loadConversion(context.database)).factors).toEqual({ ...factors, USD: 0.5 });
  });
});

describe('changeDefaultCurrency', () => {
  it('rejects a currency without a rate', async () => {
    await expect(changeDefaultCurrency(await createTestContext(), 'XTS')).rejects.toMatchObject({
      code: 'settings.rateMissing',
    });
  });
});
