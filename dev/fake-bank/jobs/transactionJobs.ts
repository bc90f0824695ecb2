import { writeCamt } from '../../../src/formats/camt/writeCamt';
import { writeMt940, writeMt942 } from '../../../src/formats/mt940/writeMt940';
import { getIsoNamespace } from '../../../src/formats/xml/buildXml';
import { RETENTION_DAY_COUNT } from '../data/ledger';
import { buildReturnCodes, buildSegment, OrderRejection, type Reply } from '../protocol/reply';
import { getText } from '../protocol/values';
import { TEST_LOGINS } from '../testLogins';
import { formatInternationalAccount, getOrderAccount } from './accountReference';
import { getEntryPage, type QueryLayout } from './entryPages';
import { IBAN_ACCOUNT_KINDS, type Job, type JobContext, type TanPolicy } from './job';

const CAMT_VERSION = 'camt.052.001.08';
const CAMT_DESCRIPTOR = getIsoNamespace(CAMT_VERSION);
const MT940_QUERY: QueryLayout = { startDate: 3, endDate: 4, touchdown: 6 };
const CAMT_QUERY: QueryLayout = { startDate: 4, endDate: 5, touchdown: 7 };
const QUERY_PARAMETERS = [String(RETENTION_DAY_COUNT), 'N', 'N'];
const NO_ENTRIES_REPLY = [buildReturnCodes(['3010', 'Es liegen keine Umsätze vor.'])];

function createFetchPolicy(layout: QueryLayout): TanPolicy {
  return {
    getChallengeSubject({ dialog, order }) {
      const isFirstPage = getText(order, layout.touchdown) === '';
      return dialog.login === TEST_LOGINS.tanForFetch && isFirstPage ? 'Umsatzabfrage' : null;
    },
  };
}

async function answerMt940Query(context: JobContext): Promise<Reply> {
  const { version } = context.order;
  const account = getOrderAccount(
    context,
    version < 7 ? 'national' : 'international',
    IBAN_ACCOUNT_KINDS,
  );
  const page = getEntryPage(context, account, MT940_QUERY);
  if (!page) {
    return NO_ENTRIES_REPLY;
  }
  return [
    buildReturnCodes(page.returnCode),
    buildSegment('HIKAZ', version, [
      await writeMt940(page.booked),
      page.pending ? writeMt942(page.pending) : '',
    ]),
  ];
}

async function answerCamtQuery(context: JobContext): Promise<Reply> {
  const account = getOrderAccount(context, 'international', IBAN_ACCOUNT_KINDS);
  if (context.order.elements[1]?.join('') !== CAMT_DESCRIPTOR) {
    throw new OrderRejection('9210', 'Das camt-Format wird nicht unterstützt.');
  }
  const page = getEntryPage(context, account, CAMT_QUERY);
  if (!page) {
    return NO_ENTRIES_REPLY;
  }
  return [
    buildReturnCodes(page.returnCode),
    buildSegment('HICAZ', 1, [
      formatInternationalAccount(account),
      CAMT_DESCRIPTOR,
      await writeCamt(page.booked, CAMT_VERSION),
      page.pending ? await writeCamt(page.pending, CAMT_VERSION) : '',
    ]),
  ];
}

export const TRANSACTION_JOBS: Job[] = [
  {
    code: 'HKKAZ',
    versions: { nordbank: [5, 6], buergerbank: [7] },
    accountKinds: IBAN_ACCOUNT_KINDS,
    parameters: QUERY_PARAMETERS,
    tanPolicy: createFetchPolicy(MT940_QUERY),
    execute: answerMt940Query,
  },
  {
    code: 'HKCAZ',
    versions: { musterbank: [1], buergerbank: [1] },
    accountKinds: IBAN_ACCOUNT_KINDS,
    parameters: [...QUERY_PARAMETERS, CAMT_DESCRIPTOR],
    tanPolicy: createFetchPolicy(CAMT_QUERY),
    execute: answerCamtQuery,
  },
];
