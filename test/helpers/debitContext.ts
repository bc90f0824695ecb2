import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { FAKE_MEMBERS, formatMemberList, TEST_CREDITOR_ID } from '../../dev/fake-bank/data/members';
import { updateAccount } from '../../src/database/accountRepository';
import { getLocalDate } from '../../src/domain/dates';
import { readMemberList } from '../../src/formats/mandates/readMemberList';
import { writeDebits } from '../../src/formats/pain/writeDebits';
import { draftCollection } from '../../src/services/debits/draftCollection';
import { importMembers } from '../../src/services/debits/importMembers';
import { listMandateRecords } from '../../src/services/debits/mandateRegister';
import { submitOrder } from '../../src/services/payments/submitOrder';
import { purchaseAddOn } from '../../src/services/purchases/managePurchases';
import { acceptPayees, buildItem, createPaymentContext } from './paymentContext';

/** A treasurer with the add-on, a creditor ID and the first `memberCount` of the fake members. */
export async function createDebitContext({ memberCount = 3, bankId = 'buergerbank' } = {}) {
  const paymentContext = await createPaymentContext({ bankId });
  const {
    context,
    account: { id: accountId },
  } = paymentContext;
  const listMandates = () =>
    listMandateRecords(context.database, accountId, getLocalDate(context.clock.getTimestamp()));

  async function importList(text, options = {}) {
    await importMembers(context, { accountId, ...(await readMemberList(text)), ...options });
  }

  /** Returns the IDs of the drafts, which by default collect every member's fee. */
  async function draftFees(overrides = {}) {
    const mandateIds = (await listMandates()).map(({ id }) => id);
    return draftCollection(context, {
      accountId,
      mandateIds,
      amountMinor: null,
      purpose: 'Beitrag 2027',
      date: '2027-04-01',
      ...overrides,
    });
  }

  async function sendDraft(orderId) {
    await submitOrder(context, orderId, { confirmPayees: acceptPayees });
    return paymentContext.loadOrder(orderId);
  }

  await purchaseAddOn(context, 'directDebit');
  await updateAccount(context.database, accountId, { creditorId: TEST_CREDITOR_ID });
  if (memberCount > 0) {
    await importList(formatMemberList(2026, FAKE_MEMBERS.slice(0, memberCount)));
  }
  return {
    ...paymentContext,
    listMandates,
    importList,
    draftFees,
    sendDraft,
    collectFees: async overrides => sendDraft((await draftFees(overrides))[0]),
  };
}

/** A pain.008 file for the club's account, with two mandates that are not in the register. */
export function buildDebitFile(requestedDate = '2027-04-01') {
  const orders = ['K-1', 'K-2'].map(id =>
    buildItem({ mandate: { id, signatureDate: '2020-01-15' } }),
  );
  const owner = { name: 'SV Lindental', iban: FAKE_ACCOUNTS.club.iban };
  const terms = { scheme: 'CORE', sequenceType: 'RCUR', creditorId: TEST_CREDITOR_ID };
  return writeDebits(
    { messageId: 'FILE', blocks: [{ ...terms, id: 'BLOCK', owner, requestedDate, orders }] },
    { version: 'pain.008.001.02', createdAt: 0 },
  );
}
