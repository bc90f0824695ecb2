import { addDays, getLocalDate } from '../../../src/domain/dates';
import { formatDecimal } from '../../../src/domain/money';
import {
  buildReturnCodes,
  buildSegment,
  buildSuccessReply,
  OrderRejection,
} from '../protocol/reply';
import { formatAmount, formatDate, getText } from '../protocol/values';
import { getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';
import { checkFunds } from './painOrder';

// These jobs follow Kontor's provisional layouts. No real bank has them.
export const APPROVAL_JOB_CODE = 'KKAFF';

const FILES = [
  {
    id: 'RZ-1041',
    submitter: 'Lohnbüro Hartmann',
    kind: 'SALA',
    itemCount: 4,
    totalMinor: 2_184_60,
    leadDayCount: 3,
  },
  {
    id: 'RZ-1042',
    submitter: 'Steuerkanzlei Weber & Partner',
    kind: 'TRF',
    itemCount: 2,
    totalMinor: 497_00,
    leadDayCount: 5,
  },
  {
    id: 'RZ-1043',
    submitter: 'Steuerkanzlei Weber & Partner',
    kind: 'DD',
    itemCount: 18,
    totalMinor: 810_00,
    leadDayCount: 10,
  },
];

type PendingFile = (typeof FILES)[number];

function listPendingFiles(context: JobContext): PendingFile[] {
  getOrderAccount(context, 'international', ['current']);
  const approvedIds = context.state.executedOrders
    .filter(({ segment }) => segment.code === APPROVAL_JOB_CODE)
    .map(({ segment }) => getText(segment, 2));
  return FILES.filter(file => !approvedIds.includes(file.id));
}

function formatFile({ state }: JobContext, file: PendingFile): string[] {
  const executionDate = addDays(getLocalDate(state.clock.getTimestamp()), file.leadDayCount);
  const total = [formatAmount(file.totalMinor, 'EUR'), 'EUR'];
  return [
    file.id,
    file.submitter,
    file.kind,
    String(file.itemCount),
    ...total,
    formatDate(executionDate),
  ];
}

function getApprovedFile(context: JobContext): PendingFile {
  const terms = context.order.elements[1]?.join(':');
  const file = listPendingFiles(context).find(
    candidate => formatFile(context, candidate).join(':') === terms,
  );
  if (!file) {
    throw new OrderRejection('9210', 'Die Datei liegt nicht zur Freigabe vor.');
  }
  return file;
}

export const ADVISOR_JOBS: Job[] = [
  {
    code: 'KKAFB',
    versions: { buergerbank: [1] },
    accountKinds: ['current'],
    tanPolicy: 'none',
    execute(context) {
      const segments = listPendingFiles(context).map(file =>
        buildSegment('KIAFB', 1, [formatFile(context, file)]),
      );
      return segments.length > 0
        ? buildSuccessReply(...segments)
        : [buildReturnCodes(['3010', 'Es liegen keine Dateien vor.'])];
    },
  },
  {
    code: APPROVAL_JOB_CODE,
    versions: { buergerbank: [1] },
    accountKinds: ['current'],
    tanPolicy: {
      getChallengeSubject(context) {
        const { itemCount, totalMinor } = getApprovedFile(context);
        return `Freigabe von ${itemCount} Posten über ${formatDecimal(totalMinor, 'EUR', ',')} EUR`;
      },
    },
    // The file is booked at once, so that the approval shows in the next fetch.
    execute(context) {
      const account = getOrderAccount(context, 'international', ['current']);
      const { submitter, kind, itemCount, totalMinor } = getApprovedFile(context);
      const amountMinor = kind === 'DD' ? totalMinor : -totalMinor;
      checkFunds(context, account, -amountMinor);
      context.state.ledger.addBooking(account, {
        amountMinor,
        purpose: `${submitter}, ${itemCount} Posten`,
        bookingText: 'SAMMELAUFTRAG',
      });
      return buildSuccessReply();
    },
  },
];
