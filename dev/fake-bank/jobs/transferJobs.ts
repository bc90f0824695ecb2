import { latin1toString } from '@exodus/bytes/single-byte.js';
import { sumAmounts } from '../../../src/domain/money';
import { IMMEDIATE_EXECUTION_DATE } from '../../../src/formats/pain/painVersions';
import { getIsoNamespace } from '../../../src/formats/xml/buildXml';
import { listAccounts } from '../data/accounts';
import { bookTransfer, creditPayee } from '../data/heldOrders';
import { UNREACHABLE_PAYEE } from '../data/payees';
import {
  buildReturnCodes,
  buildSegment,
  buildSuccessReply,
  OrderRejection,
  type Reply,
} from '../protocol/reply';
import { formatAmount, getBinary, getText } from '../protocol/values';
import { getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';
import { ALL_BANKS, checkFunds, defineTransferJob, type TransferOrder } from './painOrder';

export const MAX_BATCH_ITEM_COUNT = 500;
/** A transfer with this purpose is executed, but answered with 9000. */
export const UNKNOWN_OUTCOME_PURPOSE = 'Test 9000';

const PAIN_DESCRIPTOR = getIsoNamespace('pain.001.001.09');
const DTAZV_MANUAL_YEAR = '2013';
const INSTANT_STATUS = { executed: '7', refused: '6' };

function checkImmediateDate(_context: JobContext, { block }: TransferOrder): void {
  if (block.requestedDate !== IMMEDIATE_EXECUTION_DATE) {
    throw new OrderRejection('9210', 'Ein Ausführungsdatum ist nicht zulässig.');
  }
}

export function checkBatch({ order }: JobContext, { block }: TransferOrder): void {
  if (getText(order, 2) !== formatAmount(sumAmounts(block.orders), 'EUR')) {
    throw new OrderRejection('9210', 'Das Summenfeld stimmt nicht.');
  }
  if (block.orders.length > MAX_BATCH_ITEM_COUNT) {
    throw new OrderRejection('9210', 'Der Sammler enthält zu viele Posten.');
  }
}

function executeTransfers(
  context: JobContext,
  { account, block }: TransferOrder,
  bookingText = 'ÜBERWEISUNG',
): Reply {
  checkFunds(context, account, sumAmounts(block.orders));
  for (const transfer of block.orders) {
    bookTransfer(context.state.ledger, account, transfer, { bookingText });
  }
  if (block.orders[0].purpose === UNKNOWN_OUTCOME_PURPOSE) {
    return [buildReturnCodes(['9000', 'Status des Auftrags unklar.'])];
  }
  // Like DKB, Musterbank ends a payment with 0010 and no 0020.
  return account.bankId === 'musterbank'
    ? [buildReturnCodes(['0010', 'Auftrag entgegengenommen.'])]
    : buildSuccessReply();
}

function executeBatch(context: JobContext, { account, block }: TransferOrder): Reply {
  if (getText(context.order, 3) === 'J') {
    return executeTransfers(context, { account, block });
  }
  const { ledger } = context.state;
  checkFunds(context, account, sumAmounts(block.orders));
  ledger.addBooking(account, {
    amountMinor: -sumAmounts(block.orders),
    purpose: `Sammelüberweisung mit ${block.orders.length} Posten`,
    batchReference: block.id,
    bookingText: 'SAMMELÜBERWEISUNG',
  });
  block.orders.forEach(transfer => creditPayee(ledger, account, transfer));
  return buildSuccessReply();
}

/** The order ID begins with the status that HKIPS reports for it. */
function executeInstantTransfer(context: JobContext, order: TransferOrder): Reply {
  const isRefused = order.block.orders[0].counterparty.iban === UNREACHABLE_PAYEE.iban;
  if (!isRefused) {
    executeTransfers(context, order, 'ECHTZEITÜBERWEISUNG');
  }
  const orderId = context.state.createId(
    isRefused ? INSTANT_STATUS.refused : INSTANT_STATUS.executed,
  );
  return [
    buildReturnCodes(['3045', 'Die Rückmeldung der Empfängerbank steht noch aus.']),
    buildSegment('HIIPZ', context.order.version, [orderId]),
  ];
}

function answerInstantStatus({ order }: JobContext): Reply {
  const orderId = getText(order, 3);
  const [status] = orderId;
  const text =
    status === INSTANT_STATUS.executed
      ? 'Geld für den Empfänger verfügbar.'
      : 'Die Empfängerbank hat die Zahlung abgelehnt.';
  return [
    buildReturnCodes(['0020', text]),
    buildSegment('HIIPS', 1, [order.elements[0], '', '', orderId, '', status]),
  ];
}

/** Books the amount one to one in the account's currency. */
function executeForeignTransfer(context: JobContext): Reply {
  const isNational = context.order.version === 5;
  const account = getOrderAccount(context, isNational ? 'national' : 'international', ['current']);
  const file = latin1toString(getBinary(context.order, isNational ? 2 : 3));
  const [, record] = /^0256Q.{251}(0768T.{763})0256Z.{251}$/.exec(file) ?? [];
  if (!record || (!isNational && getText(context.order, 2) !== DTAZV_MANUAL_YEAR)) {
    throw new OrderRejection('9210', 'Der DTAZV-Datensatz ist ungültig.');
  }
  const getField = (position: number, length: number): string =>
    record.slice(position - 1, position - 1 + length).trim();
  const amountMinor = Number(getField(459, 16));
  checkFunds(context, account, amountMinor);
  context.state.ledger.addBooking(account, {
    amountMinor: -amountMinor,
    counterpartyName: getField(211, 70),
    purpose: getField(476, 140),
    batchReference: getField(653, 16),
    bookingText: 'AUSLANDSÜBERWEISUNG',
  });
  return buildSuccessReply();
}

export const TRANSFER_JOBS: Job[] = [
  defineTransferJob({
    code: 'HKCCS',
    title: 'Überweisung',
    versions: ALL_BANKS,
    checkOrder: checkImmediateDate,
    executeOrder: executeTransfers,
  }),
  defineTransferJob({
    code: 'HKIPZ',
    title: 'Echtzeitüberweisung',
    versions: { musterbank: [1, 2], buergerbank: [1] },
    parameters: version => [...(version === 2 ? ['N'] : []), '', PAIN_DESCRIPTOR],
    checkOrder(_context, { block }) {
      if (block.service !== 'instant') {
        throw new OrderRejection('9210', 'Das Kennzeichen INST fehlt.');
      }
    },
    executeOrder: executeInstantTransfer,
  }),
  {
    code: 'HKIPS',
    versions: { musterbank: [1], buergerbank: [1] },
    accountKinds: ['current'],
    parameters: ['2'],
    tanPolicy: 'none',
    execute: answerInstantStatus,
  },
  defineTransferJob({
    code: 'HKCUM',
    title: 'Umbuchung',
    versions: { musterbank: [1], buergerbank: [1] },
    accountKinds: ['current', 'savings'],
    parameters: ['ACCT;CASH', PAIN_DESCRIPTOR],
    skipsPayeeVerification: true,
    checkOrder({ dialog }, { block }) {
      if (
        !listAccounts(dialog.bank.id).some(({ iban }) => iban === block.orders[0].counterparty.iban)
      ) {
        throw new OrderRejection(
          '9210',
          'Das Empfängerkonto ist für Umbuchungen nicht zugelassen.',
        );
      }
    },
    executeOrder: (context, order) => executeTransfers(context, order, 'UMBUCHUNG'),
  }),
  defineTransferJob({
    code: 'HKCCM',
    title: 'Sammelüberweisung',
    versions: { musterbank: [1], buergerbank: [1] },
    parameters: [String(MAX_BATCH_ITEM_COUNT), 'J', 'J'],
    isBatch: true,
    checkOrder(context, order) {
      checkImmediateDate(context, order);
      checkBatch(context, order);
    },
    executeOrder: executeBatch,
  }),
  {
    code: 'HKAUB',
    // Nordbank announces only a version whose layout is not confirmed, as DKB does.
    versions: { musterbank: [9], nordbank: [6], buergerbank: [5] },
    accountKinds: ['current'],
    parameters: version => (version === 9 ? [DTAZV_MANUAL_YEAR, '1', '50000,'] : []),
    tanPolicy: { getChallengeSubject: () => 'Auslandsüberweisung' },
    execute: executeForeignTransfer,
  },
];
