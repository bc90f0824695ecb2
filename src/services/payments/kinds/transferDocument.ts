import { listIdentifiedItems } from '../../../domain/payments/orders';
import { MAX_SEPA_NAME_LENGTH, transliterateName } from '../../../domain/sepaText';
import { addressAccount } from '../../../fints/dialog/clientState';
import { createJobNotOfferedError, type Dialog } from '../../../fints/dialog/dialog';
import { selectPainFormat } from '../../../fints/payments/painFormat';
import { readPaymentLimits } from '../../../fints/payments/paymentLimits';
import type { HKCCS } from '../../../fints/segments/transfers';
import type { SegmentValues } from '../../../fints/syntax/defineSegment';
import { IMMEDIATE_EXECUTION_DATE, TRANSFER_VERSIONS } from '../../../formats/pain/painVersions';
import { writeTransfers } from '../../../formats/pain/writeTransfers';
import type { Account } from '../../../types/account';
import type { PaymentLimits } from '../../../types/paymentAccount';
import type { PaymentParty, TransferBlock } from '../../../types/paymentDocument';
import type { OrderSummary, TransferPayload } from '../../../types/paymentOrder';
import { getAccountReference } from '../../logins/discoverAccounts';
import type { PreparationContext } from './orderKind';

type TransferOrder = OrderSummary & { payload: TransferPayload };

/** Returns the user's side of a payment from or to `account`. */
export function getAccountOwner({ holderName, name, iban, bic }: Account): PaymentParty {
  return {
    name: transliterateName(holderName || name).slice(0, MAX_SEPA_NAME_LENGTH),
    iban: iban ?? undefined,
    bic: bic ?? undefined,
  };
}

/** Throws `fints.jobNotOffered` if the bank does not announce the job that `name` stands for. */
export function getJobLimits<Name extends keyof PaymentLimits>(
  { session }: Dialog,
  name: Name,
): NonNullable<PaymentLimits[Name]> {
  const limits = readPaymentLimits(session.state)[name];
  if (!limits) {
    throw createJobNotOfferedError(session.bankName, name);
  }
  return limits;
}

export function buildTransferBlock(account: Account, order: TransferOrder): TransferBlock {
  return {
    id: order.reference,
    owner: getAccountOwner(account),
    requestedDate: order.executeOn ?? IMMEDIATE_EXECUTION_DATE,
    categoryPurposeCode: order.payload.categoryPurposeCode,
    service: 'sepa',
    orders: listIdentifiedItems(order),
  };
}

/** Returns the account, descriptor and pain.001 document of `order`, in an announced version. */
export async function buildTransferValues(
  { dialog: { session }, account }: PreparationContext,
  order: TransferOrder,
  { jobDescriptors, ...blockChanges }: Partial<TransferBlock> & { jobDescriptors?: string[] } = {},
): Promise<SegmentValues<typeof HKCCS>> {
  const { version, descriptor } = selectPainFormat(session, TRANSFER_VERSIONS, jobDescriptors);
  const block = { ...buildTransferBlock(account, order), ...blockChanges };
  return {
    account: addressAccount(session.state, getAccountReference(account)),
    descriptor,
    document: await writeTransfers(
      { messageId: order.reference, blocks: [block] },
      { version, createdAt: session.clock.getTimestamp() },
    ),
  };
}
