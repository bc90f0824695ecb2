import { PRODUCTS } from '../../../functions/src/purchases/products';
import { deviceBilling } from './deviceBilling';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  findProduct: jest.fn(),
  purchaseProduct: jest.fn(),
  listPurchases: jest.fn(),
  syncPurchases: jest.fn(async () => {}),
}));

const PURCHASE = { sku: PRODUCTS.directDebit.sku, token: 'signed-transaction' };
const RECEIPT = { productId: 'directDebit', store: 'appStore', token: 'signed-transaction' };

describe('deviceBilling', () => {
  it.each(Object.entries(PRODUCTS))(
    'buys %s under the ID that the server expects',
    async (productId, { sku, isSubscription }) => {
      NativeBilling.purchaseProduct.mockResolvedValue(PURCHASE);

      await deviceBilling.purchase(productId);

      expect(NativeBilling.purchaseProduct).toHaveBeenLastCalledWith(sku, isSubscription);
    },
  );

  it('leaves out a product that the store does not offer', async () => {
    NativeBilling.findProduct.mockImplementation(async (sku, isSubscription) =>
      isSubscription ? { sku, price: '11,99 €', period: 'P1Y' } : null,
    );

    expect(await deviceBilling.products()).toEqual([
      { productId: 'onlineService', price: '11,99 €', period: 'P1Y' },
    ]);
  });

  it('returns the existing receipt of a product that is already owned', async () => {
    NativeBilling.purchaseProduct.mockResolvedValue(null);
    NativeBilling.listPurchases.mockResolvedValue([PURCHASE]);

    expect(await deviceBilling.purchase('directDebit')).toEqual(RECEIPT);
  });

  it('returns no receipt for a purchase that awaits approval', async () => {
    NativeBilling.purchaseProduct.mockResolvedValue(null);
    NativeBilling.listPurchases.mockResolvedValue([]);

    expect(await deviceBilling.purchase('directDebit')).toBeNull();
  });

  it.each([
    ['cancelled', 'common.cancelled'],
    ['unavailable', 'store.unavailable'],
  ])('converts the native code %s to %s', async (code, expectedCode) => {
    NativeBilling.purchaseProduct.mockRejectedValue(Object.assign(new Error('test'), { code }));

    await expect(deviceBilling.purchase('directDebit')).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('restores only the receipts of known products', async () => {
    NativeBilling.listPurchases.mockResolvedValue([{ sku: 'other', token: 'other' }, PURCHASE]);

    expect(await deviceBilling.restore()).toEqual([RECEIPT]);
  });
});
