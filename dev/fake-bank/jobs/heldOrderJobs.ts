import { addDays, countDaysBetween } from '../../../src/domain/dates';
import type { SegmentContent } from '../../../src/fints/syntax/segment';
import { IMMEDIATE_EXECUTION_DATE } from '../../../src/formats/pain/painVersions';
import { writeTransfers } from '../../../src/formats/pain/writeTransfers';
import { getIsoNamespace } from '../../../src/formats/xml/buildXml';
import type { PlannedKind, PlannedPayment, Schedule } from '../../../src/types/plannedPayment';
import type { IsoDate } from '../../../src/types/primitives';
import type { HeldOrder } from '../data/heldOrders';
import {
  buildReturnCodes,
  buildSegment,
  buildSuccessReply,
  OrderRejection,
  type Reply,
} from '../protocol/reply';
import { formatDate, getDate, getText } from '../protocol/values';
import { formatInternationalAccount, getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';
import { ALL_BANKS, defineTransferJob, type TransferOrder } from './painOrder';
import { checkBatch, MAX_BATCH_ITEM_COUNT } from './transferJobs';

const LIST_VERSION = 'pain.001.001.09';
const MAX_LEAD_DAY_COUNT = 360;
const LEAD_TIME = ['1', String(MAX_LEAD_DAY_COUNT)];
const MONTH_INTERVALS = [1, 2, 3, 6, 12];
const MONTH_DAYS = [...Array.from({ length: 30 }, (_, index) => index + 1), 99];
const SCHEDULE_LIMITS = [MONTH_INTERVALS, MONTH_DAYS].map(values =>
  values.map(value => String(value).padStart(2, '0')).join(''),
);
/** As at DKB, the payee's account and name are fixed. */
const CHANGEABLE_FLAGS = [...'NNJJJJJJJ'];

function checkLeadTime({ state }: JobContext, date: IsoDate): void {
  const dayCount = countDaysBetween(state.ledger.getToday(), date);
  if (dayCount < 1 || dayCount > MAX_LEAD_DAY_COUNT) {
    throw new OrderRejection('9210', 'Das Ausführungsdatum ist nicht zulässig.');
  }
}

function readSchedule({ order }: JobContext, elementNumber: number): Schedule {
  const firstDate = getDate(order, elementNumber);
  const interval = Number(getText(order, elementNumber, 3));
  const executionDay = Number(getText(order, elementNumber, 4));
  const isMonthly = getText(order, elementNumber, 2) === 'M';
  if (
    !firstDate ||
    !isMonthly ||
    !MONTH_INTERVALS.includes(interval) ||
    !MONTH_DAYS.includes(executionDay)
  ) {
    throw new OrderRejection('9210', 'Der Turnus ist nicht zulässig.');
  }
  return {
    firstDate,
    unit: 'month',
    interval,
    executionDay,
    lastDate: getDate(order, elementNumber, 5),
  };
}

/** Holds each transfer of `order`: as a standing order if there is a `schedule`. */
function holdOrder(
  { state }: JobContext,
  { account, block }: TransferOrder,
  schedule?: Schedule,
): Reply {
  for (const transfer of block.orders) {
    const common = {
      accountId: account.number,
      bankReference: state.createId('A'),
      transfer,
      isDeletable: true,
    };
    const payment: PlannedPayment = schedule
      ? { ...common, kind: 'standing', schedule, isChangeable: true }
      : { ...common, kind: 'scheduled', executionDate: block.requestedDate };
    state.heldOrders.push({ account, payment, openFromDate: addDays(state.ledger.getToday(), 1) });
  }
  return buildSuccessReply();
}

function removeHeldOrder({ state, order }: JobContext, orderIdNumber: number): Reply {
  const index = state.heldOrders.findIndex(
    ({ payment }) => payment.bankReference === getText(order, orderIdNumber),
  );
  if (index < 0) {
    throw new OrderRejection('9210', 'Die Auftragsidentifikation ist unbekannt.');
  }
  state.heldOrders.splice(index, 1);
  return buildSuccessReply();
}

async function buildListEntry({ account, payment }: HeldOrder): Promise<SegmentContent> {
  const block = {
    id: 'NOTPROVIDED',
    owner: { name: account.holderName, iban: account.iban ?? undefined },
    requestedDate: payment.kind === 'scheduled' ? payment.executionDate : IMMEDIATE_EXECUTION_DATE,
    service: 'sepa' as const,
    orders: [payment.transfer],
  };
  const elements = [
    formatInternationalAccount(account),
    getIsoNamespace(LIST_VERSION),
    await writeTransfers(
      { messageId: 'BESTAND', blocks: [block] },
      { version: LIST_VERSION, createdAt: 0 },
    ),
    payment.bankReference,
  ];
  if (payment.kind === 'scheduled') {
    return buildSegment('HICSB', 1, [...elements, 'J', 'N']);
  }
  const { firstDate, interval, executionDay, lastDate } = payment.schedule;
  const schedule = [
    formatDate(firstDate),
    'M',
    String(interval),
    String(executionDay),
    formatDate(lastDate ?? ''),
  ];
  return buildSegment('HICDB', 1, [...elements, schedule, '', 'J', 'N', 'J']);
}

function defineListJob(code: string, kind: PlannedKind, parameters: string[]): Job {
  return {
    code,
    versions: ALL_BANKS,
    accountKinds: ['current'],
    parameters,
    tanPolicy: 'none',
    async execute(context) {
      const account = getOrderAccount(context, 'international', ['current']);
      const heldOrders = context.state.heldOrders.filter(
        held => held.account === account && held.payment.kind === kind,
      );
      return heldOrders.length === 0
        ? [buildReturnCodes(['3010', 'Es liegen keine Einträge vor.'])]
        : buildSuccessReply(...(await Promise.all(heldOrders.map(buildListEntry))));
    },
  };
}

export const HELD_ORDER_JOBS: Job[] = [
  defineTransferJob({
    code: 'HKCSE',
    title: 'Terminüberweisung',
    versions: ALL_BANKS,
    parameters: LEAD_TIME,
    checkOrder: (context, { block }) => checkLeadTime(context, block.requestedDate),
    executeOrder: holdOrder,
  }),
  defineTransferJob({
    code: 'HKCME',
    title: 'Terminierte Sammelüberweisung',
    versions: { musterbank: [1], buergerbank: [1] },
    parameters: [...LEAD_TIME, String(MAX_BATCH_ITEM_COUNT), 'J', 'J'],
    isBatch: true,
    checkOrder(context, order) {
      checkLeadTime(context, order.block.requestedDate);
      checkBatch(context, order);
    },
    executeOrder: holdOrder,
  }),
  defineListJob('HKCSB', 'scheduled', ['N', 'N']),
  defineTransferJob({
    code: 'HKCSL',
    title: 'Löschung der Terminüberweisung',
    versions: ALL_BANKS,
    parameters: ['J'],
    skipsPayeeVerification: true,
    executeOrder: context => removeHeldOrder(context, 4),
  }),
  defineTransferJob({
    code: 'HKCDE',
    title: 'Dauerauftrag',
    versions: ALL_BANKS,
    parameters: ['4', ...LEAD_TIME, ...SCHEDULE_LIMITS],
    checkOrder: context => checkLeadTime(context, readSchedule(context, 4).firstDate),
    executeOrder: (context, order) => holdOrder(context, order, readSchedule(context, 4)),
  }),
  defineListJob('HKCDB', 'standing', ['N']),
  defineTransferJob({
    code: 'HKCDN',
    title: 'Änderung des Dauerauftrags',
    versions: ALL_BANKS,
    parameters: ['0', ...LEAD_TIME, ...CHANGEABLE_FLAGS, ...SCHEDULE_LIMITS],
    checkOrder: context => readSchedule(context, 6),
    executeOrder(context, order) {
      removeHeldOrder(context, 5);
      return holdOrder(context, order, readSchedule(context, 6));
    },
  }),
  defineTransferJob({
    code: 'HKCDL',
    title: 'Löschung des Dauerauftrags',
    versions: ALL_BANKS,
    parameters: ['0', '0', 'N', 'J'],
    skipsPayeeVerification: true,
    checkOrder: context => readSchedule(context, 6),
    executeOrder: context => removeHeldOrder(context, 5),
  }),
];
