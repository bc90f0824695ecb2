import { toBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { getPeriod, shiftPeriod } from '../../../src/domain/periods';
import type { SegmentContent } from '../../../src/fints/syntax/segment';
import type { DateRange } from '../../../src/types/primitives';
import type { AccountKind, FakeAccount } from '../data/accounts';
import { renderStatementPdf } from '../data/statementPdf';
import {
  buildReturnCodes,
  buildSegment,
  buildSuccessReply,
  OrderRejection,
  type Reply,
} from '../protocol/reply';
import { formatDate, getText } from '../protocol/values';
import { getOrderAccount } from './accountReference';
import { getPageOffset, issueTouchdown } from './entryPages';
import type { Job, JobContext } from './job';

export const STATEMENT_MONTH_COUNT = 14;

const STATEMENTS_PER_PAGE = 5;
const ACCOUNT_KINDS: AccountKind[] = ['current', 'savings'];
const PDF_FORMAT_CODE = '3';
const RECEIPT_PREFIX = "QTG'";

/** Deliveries are recorded per system ID, so that every new installation receives statements. */
function buildReceipt({ request }: JobContext, account: FakeAccount, period: DateRange): string {
  const systemId = getText(request.encryptionHeader, 4, 3);
  return `${RECEIPT_PREFIX}${systemId}:${account.iban}:${period.endDate}`;
}

function readReceipt(order: SegmentContent): string {
  const member = order.elements[0]?.[0] ?? '';
  return typeof member === 'string' ? '' : latin1toString(member);
}

function listUndeliveredPeriods(context: JobContext, account: FakeAccount): DateRange[] {
  const { ledger, executedOrders } = context.state;
  const receipts = new Set(
    executedOrders.flatMap(({ segment }) => (segment.code === 'HKQTG' ? readReceipt(segment) : [])),
  );
  const currentMonth = getPeriod('month', ledger.getToday());
  return Array.from({ length: STATEMENT_MONTH_COUNT }, (_, index) =>
    shiftPeriod(currentMonth, index - STATEMENT_MONTH_COUNT),
  ).filter(period => !receipts.has(buildReceipt(context, account, period)));
}

async function buildStatementSegment(
  context: JobContext,
  account: FakeAccount,
  period: DateRange,
): Promise<SegmentContent> {
  const { code, version } = context.order;
  const [year, number] = period.endDate.split('-').map(Number).map(String);
  const title = `Kontoauszug ${number}/${year}`;
  const pdf = await renderStatementPdf(context.state.ledger, account, period, title);
  const receipt = latin1fromString(buildReceipt(context, account, period));
  const dates = [period.startDate, period.endDate].map(formatDate);
  const heading = [dates, dates[1], year, number];
  const holder = [account.iban ?? '', '', account.holderName, '', ''];
  if (code === 'HKEKA') {
    const notices = ['', '', ''];
    return buildSegment('HIEKA', version, [
      PDF_FORMAT_CODE,
      ...heading,
      pdf,
      ...notices,
      ...holder,
      receipt,
    ]);
  }
  return version === 1
    ? buildSegment('HIEKP', 1, [latin1fromString(toBase64(pdf)), receipt])
    : buildSegment('HIEKP', 2, [pdf, ...heading, ...holder, 'Kontoauszug.pdf', receipt]);
}

async function answerStatementQuery(context: JobContext): Promise<Reply> {
  const hasFormat = context.order.code === 'HKEKA';
  const account = getOrderAccount(context, 'international', ACCOUNT_KINDS);
  if (hasFormat && getText(context.order, 2) !== PDF_FORMAT_CODE) {
    throw new OrderRejection('9210', 'Das Auszugsformat wird nicht unterstützt.');
  }
  const periods = listUndeliveredPeriods(context, account);
  if (periods.length === 0) {
    return [buildReturnCodes(['3010', 'Es liegen keine neuen Kontoauszüge vor.'])];
  }
  const offset = getPageOffset(context, { touchdown: hasFormat ? 6 : 5 });
  const nextOffset = offset + STATEMENTS_PER_PAGE;
  const segments = await Promise.all(
    periods
      .slice(offset, nextOffset)
      .map(period => buildStatementSegment(context, account, period)),
  );
  return nextOffset < periods.length
    ? [buildReturnCodes(issueTouchdown(context, nextOffset)), ...segments]
    : buildSuccessReply(...segments);
}

function acceptReceipt({ order }: JobContext): Reply {
  if (!readReceipt(order).startsWith(RECEIPT_PREFIX)) {
    throw new OrderRejection('9210', 'Quittung ungültig.');
  }
  return buildSuccessReply();
}

export const STATEMENT_JOBS: Job[] = [
  {
    code: 'HKEKP',
    versions: { musterbank: [2], nordbank: [1] },
    accountKinds: ACCOUNT_KINDS,
    parameters: ['N', 'J', 'N'],
    tanPolicy: 'none',
    execute: answerStatementQuery,
  },
  {
    code: 'HKEKA',
    versions: { buergerbank: [5] },
    accountKinds: ACCOUNT_KINDS,
    parameters: ['N', 'J', 'N', '1', PDF_FORMAT_CODE],
    tanPolicy: 'none',
    execute: answerStatementQuery,
  },
  {
    code: 'HKQTG',
    versions: { musterbank: [1], nordbank: [1], buergerbank: [1] },
    accountKinds: ACCOUNT_KINDS,
    tanPolicy: 'none',
    execute: acceptReceipt,
  },
];
