import { generateKeyPairSync } from 'node:crypto';
import { signTestEntitlement } from '../../../test/fakes/memoryStoreAccount';
import { createTestContext } from '../../../test/helpers/testContext';
import { savePurchase } from '../../database/purchaseRepository';
import { KontorError } from '../../domain/errors';
import { loadAddOn } from './entitlements';
import { purchaseAddOn, renewEntitlements, restorePurchases } from './managePurchases';

const DAY_MS = 86_400_000;
const FAR_FUTURE = Date.UTC(2099, 0, 1);
const OUTAGE = new KontorError('store.unavailable', 'test outage');

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const loadDirectDebit = () => loadAddOn(context, 'directDebit');

describe('purchaseAddOn', () => {
  it('unlocks the purchased add-on only', async () => {
    await purchaseAddOn(context, 'directDebit');

    expect(await loadDirectDebit()).toMatchObject({ status: 'active', isUnlocked: true });
    expect(await loadAddOn(context, 'onlineService')).toMatchObject({ isUnlocked: false });
  });

  it('reports a purchase without a receipt as pending', async () => {
    context.billing.purchase.mockResolvedValue(null);

    expect(await purchaseAddOn(context, 'directDebit')).toMatchObject({
      status: 'pending',
      isUnlocked: false,
    });
  });

  it('keeps a paid purchase as unconfirmed if the check fails', async () => {
    context.purchaseVerifier.verifyPurchase.mockRejectedValue(OUTAGE);

    await expect(purchaseAddOn(context, 'directDebit')).rejects.toBe(OUTAGE);

    expect(await loadDirectDebit()).toMatchObject({ status: 'unconfirmed', isUnlocked: false });
  });

  it('suspends auto-lock while the store dialog is open', async () => {
    let wasSuspended;
    context.billing.purchase.mockImplementation(async () => {
      wasSuspended = context.session.isAutoLockSuspended();
    });

    await purchaseAddOn(context, 'directDebit');

    expect(wasSuspended).toBe(true);
  });
});

describe('restorePurchases', () => {
  it('unlocks what the store account owns', async () => {
    context.storeStatuses.set('directDebit', 'active');

    await restorePurchases(context);

    expect(await loadDirectDebit()).toMatchObject({ isUnlocked: true });
  });
});

describe('renewEntitlements', () => {
  it('contacts no server without a purchase', async () => {
    await renewEntitlements(context);

    expect(context.purchaseVerifier.verifyPurchase).not.toHaveBeenCalled();
  });

  describe('after a purchase', () => {
    beforeEach(() => purchaseAddOn(context, 'directDebit'));

    it('revokes nothing during an outage', async () => {
      context.clock.advance(29 * DAY_MS);
      context.purchaseVerifier.verifyPurchase.mockRejectedValue(OUTAGE);

      await expect(renewEntitlements(context)).rejects.toBe(OUTAGE);

      expect(await loadDirectDebit()).toMatchObject({ isUnlocked: true });
    });

    it('is needed after 30 days', async () => {
      context.clock.advance(31 * DAY_MS);

      expect(await loadDirectDebit()).toMatchObject({ status: 'unconfirmed', isUnlocked: false });
    });

    it('uses the stored receipt if the billing is unavailable', async () => {
      context.clock.advance(31 * DAY_MS);
      context.billing.listReceipts.mockRejectedValue(OUTAGE);

      await renewEntitlements(context);

      expect(await loadDirectDebit()).toMatchObject({ isUnlocked: true });
    });

    it('locks a refunded add-on', async () => {
      context.storeStatuses.set('directDebit', 'refunded');

      await renewEntitlements(context);

      expect(await loadDirectDebit()).toMatchObject({ status: 'refunded', isUnlocked: false });
    });

    it('locks an add-on whose receipt is invalid', async () => {
      context.purchaseVerifier.verifyPurchase.mockRejectedValue(
        new KontorError('store.invalidReceipt', 'test refusal'),
      );

      await renewEntitlements(context);

      expect(await loadDirectDebit()).toMatchObject({ status: 'none', isUnlocked: false });
    });
  });
});

describe('an edited purchase row', () => {
  const foreignKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey;

  it.each([
    ['no entitlement', null],
    ['a malformed entitlement', 'active'],
    [
      'an entitlement signed with another key',
      signTestEntitlement('directDebit', FAR_FUTURE, foreignKey),
    ],
    ["the other product's entitlement", signTestEntitlement('onlineService', FAR_FUTURE)],
  ])('unlocks nothing with %s', async (_description, entitlement) => {
    await savePurchase(context.database, {
      id: 'directDebit',
      status: 'active',
      validUntil: FAR_FUTURE,
      entitlement,
      receipt: {},
    });

    expect(await loadDirectDebit()).toMatchObject({ isUnlocked: false });
  });
});
