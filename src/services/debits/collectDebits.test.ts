import { FAKE_MEMBERS, formatMemberList } from '../../../dev/fake-bank/data/members';
import { createDebitContext } from '../../../test/helpers/debitContext';
import { TAN_MESSAGE_PATTERN } from '../../../test/helpers/paymentContext';
import { updateAccount } from '../../database/accountRepository';
import { updateMandate } from '../../database/mandateRepository';
import { findOpenReturn } from '../../domain/debits/mandates';
import { readPain } from '../../formats/pain/readPain';
import { exportOrder } from '../payments/exportOrder';
import { loadOrderDetail } from '../payments/loadOrderDetail';
import { renewEntitlements } from '../purchases/managePurchases';

const DAY_MS = 86_400_000;

async function changeMandates({ context, listMandates }, changes) {
  for (const { id } of await listMandates()) {
    await updateMandate(context.database, id, changes);
  }
}

describe('collecting the fees of 300 members', () => {
  let club;
  let order;

  beforeAll(async () => {
    club = await createDebitContext({ memberCount: 300 });
    order = await club.collectFees();
    await club.refreshBank();
  });

  it('takes one order and one TAN', () => {
    expect(order).toMatchObject({
      kind: 'batchDebit',
      status: 'sent',
      itemCount: 300,
      amountMinor: 25_343_50,
    });
    expect(club.prompts.tan).toHaveBeenCalledTimes(1);
  });

  it('shows the 7 returns at their members', async () => {
    const returned = (await club.listMandates()).filter(findOpenReturn);

    expect(
      Object.fromEntries(
        returned.map(mandate => [mandate.reference, findOpenReturn(mandate).reason]),
      ),
    ).toEqual({
      'SVL-0016': 'AM04',
      'SVL-0058': 'AC04',
      'SVL-0101': 'MD06',
      'SVL-0149': 'AM04',
      'SVL-0203': 'MS03',
      'SVL-0244': 'AC01',
      'SVL-0290': 'MD01',
    });
  });

  it('warns of a second collection for all members but those 7', async () => {
    const [draftId] = await club.draftFees({ purpose: 'BEITRAG 2027', amountMinor: 10_00 });

    expect((await loadOrderDetail(club.context, draftId)).warnings).toMatchObject([
      { kind: 'repeatedMandate', affectedCount: 293 },
    ]);
  });

  it('does not warn of a collection for another purpose', async () => {
    const [draftId] = await club.draftFees({ purpose: 'Umlage 2027' });

    expect((await loadOrderDetail(club.context, draftId)).warnings).toEqual([]);
  });
});

describe('a collection', () => {
  it.each([
    ['HKDSE', 2, 'buergerbank', 'CORE', 1],
    ['HKDME', 2, 'buergerbank', 'CORE', 2],
    ['HKBSE', 2, 'buergerbank', 'B2B', 1],
    ['HKBME', 2, 'buergerbank', 'B2B', 2],
    ['HKDSE', 1, 'musterbank', 'CORE', 1],
    ['HKDME', 1, 'musterbank', 'CORE', 2],
  ])('is sent as %s version %i to %s', async (jobCode, version, bankId, scheme, memberCount) => {
    const club = await createDebitContext({ bankId, memberCount });
    await changeMandates(club, { scheme });

    await club.collectFees();

    expect(club.bank.listExecutedOrders(jobCode)).toMatchObject([{ segment: { version } }]);
  });

  it("is split at the bank's batch size", async () => {
    const club = await createDebitContext({ memberCount: 300 });
    await club.importList(
      formatMemberList(
        2026,
        FAKE_MEMBERS.map(member => ({ ...member, reference: `${member.reference}-2` })),
      ),
    );

    const drafts = await Promise.all((await club.draftFees()).map(club.loadOrder));

    expect(drafts.map(draft => draft.itemCount)).toEqual([500, 100]);
  });

  it("is refused for a date within the bank's lead time", async () => {
    const { draftFees } = await createDebitContext();

    await expect(draftFees({ date: '2027-03-19' })).rejects.toMatchObject({
      code: 'debits.dateTooEarly',
    });
  });

  it('stays a draft if its date has come too near since', async () => {
    const { context, draftFees, sendDraft, loadOrder } = await createDebitContext();
    const [draftId] = await draftFees({ date: '2027-03-22' });
    context.clock.advance(DAY_MS);

    await expect(sendDraft(draftId)).rejects.toMatchObject({ code: 'debits.dateTooEarly' });
    expect(await loadOrder(draftId)).toMatchObject({ status: 'draft' });
  });

  it('is refused for a member without a fee', async () => {
    const club = await createDebitContext();
    await changeMandates(club, { feeMinor: null });

    await expect(club.draftFees()).rejects.toMatchObject({ code: 'debits.feeMissing' });
  });

  it('is refused under a mandate that expires before the collection date', async () => {
    const club = await createDebitContext();
    await changeMandates(club, { signedOn: '2024-03-31' });

    await expect(club.draftFees()).rejects.toMatchObject({ parameters: { status: 'expired' } });
  });

  it('with an unknown outcome is resolved by its booking', async () => {
    const club = await createDebitContext();
    club.dropConnectionAt(TAN_MESSAGE_PATTERN, { isDelivered: true });
    const { id } = await club.collectFees();

    await club.refreshBank();

    expect(await club.loadOrder(id)).toMatchObject({ status: 'sent', resolvedBy: 'booking' });
  });

  it('is shared as pain.008 if the bank offers no direct debits', async () => {
    const { context, draftFees } = await createDebitContext({ bankId: 'nordbank' });
    const [draftId] = await draftFees();

    await exportOrder(context, draftId);

    const [{ content }] = context.sharing.shareFile.mock.lastCall;
    expect(await readPain(content)).toMatchObject({
      kind: 'debit',
      blocks: [{ sequenceType: 'FRST', requestedDate: '2027-04-01', orders: [{}, {}, {}] }],
    });
  });
});

describe.each([
  [
    'debits.addOnMissing',
    ({ context }) => {
      context.storeStatuses.set('directDebit', 'refunded');
      return renewEntitlements(context);
    },
  ],
  [
    'debits.creditorIdMissing',
    ({ context, account }) => updateAccount(context.database, account.id, { creditorId: null }),
  ],
  ['debits.mandateUnusable', club => changeMandates(club, { isRevoked: true })],
])('a stored draft that now fails with %s', (code, withdrawPermission) => {
  let club;
  let draftId;

  beforeEach(async () => {
    club = await createDebitContext();
    [draftId] = await club.draftFees();
    await withdrawPermission(club);
  });

  it('does not reach the bank', async () => {
    await expect(club.sendDraft(draftId)).rejects.toMatchObject({ code });
    expect(club.exchangeMessage).not.toHaveBeenCalled();
  });

  it('cannot be exported', async () => {
    await expect(exportOrder(club.context, draftId)).rejects.toMatchObject({ code });
  });
});
