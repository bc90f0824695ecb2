import {
  checkCollectionDate,
  DEFAULT_LEAD_TIME,
  getCollectionRange,
} from '../../domain/debits/collectionDates';
import { getReferenceKey, requireActiveMandate } from '../../domain/debits/mandates';
import { KontorError } from '../../domain/errors';
import { getRemittanceText } from '../../domain/payments/fields';
import { listIdentifiedItems, type PaymentOrder } from '../../domain/payments/orders';
import { normaliseText } from '../../domain/text';
import { findDebitJob } from '../../fints/debits/debitJobs';
import { DEBIT_SEGMENTS } from '../../fints/debits/debitSegments';
import { addressAccount } from '../../fints/dialog/clientState';
import { createJobNotOfferedError } from '../../fints/dialog/dialog';
import { selectPainFormat } from '../../fints/payments/painFormat';
import { DEBIT_VERSIONS } from '../../formats/pain/painVersions';
import { writeDebits } from '../../formats/pain/writeDebits';
import type { Account } from '../../types/account';
import type { DebitKind } from '../../types/mandate';
import type { DebitDocument } from '../../types/paymentDocument';
import type { IsoDate } from '../../types/primitives';
import { getAccountReference } from '../logins/discoverAccounts';
import type { OrderKindDefinition } from '../payments/kinds/orderKind';
import { getAccountOwner } from '../payments/kinds/transferDocument';
import { requireDebitAccess } from './debitAccess';
import { listMandateRecords, loadCollections } from './mandateRegister';

type DebitOrder = PaymentOrder<DebitKind>;

function getCollectionDate({ id, executeOn }: DebitOrder): IsoDate {
  if (executeOn === null) {
    throw new RangeError(`direct debit order ${id} has no executeOn`);
  }
  return executeOn;
}

function buildDocument(
  account: Account,
  order: DebitOrder,
  isBatchBooking?: boolean,
): Omit<DebitDocument, 'kind'> {
  const { scheme, sequenceType, creditorId, categoryPurposeCode } = order.payload;
  const block = {
    id: order.reference,
    owner: getAccountOwner(account),
    requestedDate: getCollectionDate(order),
    scheme,
    sequenceType,
    creditorId,
    categoryPurposeCode,
    isBatchBooking,
    orders: listIdentifiedItems(order),
  };
  return { messageId: order.reference, blocks: [block] };
}

const DEBIT_STEPS: Omit<OrderKindDefinition<DebitKind>, 'jobs'> = {
  flow: 'incoming',

  /** An imported file can use mandates that are kept outside the register. */
  async checkOrder(context, order, account) {
    await requireDebitAccess(context, account);
    const referenceKeys = new Set(
      order.payload.items.map(item => getReferenceKey(item.mandate.id)),
    );
    const mandates = await listMandateRecords(
      context.database,
      account.id,
      getCollectionDate(order),
    );
    mandates
      .filter(({ reference }) => referenceKeys.has(getReferenceKey(reference)))
      .forEach(requireActiveMandate);
  },

  async findRepetitions({ database }, order) {
    const collections = await loadCollections(database, order.accountId);
    return order.payload.items.flatMap(item => {
      const purpose = normaliseText(getRemittanceText(item));
      return (
        collections
          .get(getReferenceKey(item.mandate.id))
          ?.find(other => other.debitReturn === null && normaliseText(other.purpose) === purpose) ??
        []
      );
    });
  },

  async prepareOrder({ dialog, account }, order) {
    const { state, bankName, clock } = dialog.session;
    const { itemCount, amountMinor, currency, payload } = order;
    const { single, batch } = DEBIT_SEGMENTS[payload.scheme];
    const reference = getAccountReference(account);
    const job = findDebitJob(state, reference, { ...payload, isBatch: itemCount > 1 });
    if (!job) {
      throw createJobNotOfferedError(bankName, batch.job.code);
    }
    const { maxItemCount = 1, allowsSingleBooking = false } = job.batchLimits ?? {};
    if (itemCount > maxItemCount) {
      throw new KontorError(
        'payments.batchTooLarge',
        `itemCount ${itemCount} exceeds ${maxItemCount}`,
        { maxItemCount },
      );
    }
    const createdAt = clock.getTimestamp();
    checkCollectionDate(getCollectionDate(order), getCollectionRange(job.leadTime, createdAt));

    const { version, descriptor } = selectPainFormat(
      dialog.session,
      DEBIT_VERSIONS,
      job.descriptors,
    );
    const isBatchBooking = allowsSingleBooking ? (payload.isBatchBooking ?? true) : undefined;
    const document = await writeDebits(buildDocument(account, order, isBatchBooking), {
      version,
      createdAt,
    });
    const values = { account: addressAccount(state, reference), descriptor, document };
    if (!job.batchLimits) {
      return { segment: dialog.encodeOrder(single.job, values) };
    }
    return {
      segment: dialog.encodeOrder(batch.job, {
        ...values,
        total: { amountMinor, currency },
        requestsSingleBooking: allowsSingleBooking ? !isBatchBooking : undefined,
      }),
    };
  },

  writeFile(account, order, createdAt) {
    checkCollectionDate(getCollectionDate(order), getCollectionRange(DEFAULT_LEAD_TIME, createdAt));
    return writeDebits(buildDocument(account, order, order.payload.isBatchBooking), {
      version: DEBIT_VERSIONS[0],
      createdAt,
    });
  },
};

const { CORE, B2B } = DEBIT_SEGMENTS;

export const BATCH_DEBIT_KIND = { ...DEBIT_STEPS, jobs: [CORE.batch.job, B2B.batch.job] };

export const DEBIT_KIND = {
  ...DEBIT_STEPS,
  jobs: [CORE.single.job, B2B.single.job, ...BATCH_DEBIT_KIND.jobs],
};
