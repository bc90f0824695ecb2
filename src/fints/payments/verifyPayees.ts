import { KontorError } from '../../domain/errors';
import { readPayeeReport, type PayeeReport } from '../../formats/pain/readPayeeReport';
import type { PayeeCheck, PayeeMismatch, PayeeResult } from '../../types/paymentOrder';
import { findJobParameters } from '../dialog/bankParameters';
import {
  findReturnCode,
  hasReturnCode,
  RETURN_CODES,
  type BankResponse,
} from '../dialog/bankResponse';
import type { Dialog } from '../dialog/dialog';
import { HIVPP, HIVPPS, HKVPP } from '../segments/payeeVerification';
import type { SegmentValues } from '../syntax/defineSegment';
import { removeMarkup } from '../tan/challenge';

type VerificationParameters = SegmentValues<typeof HIVPPS>['parameters'];

export interface PayeeVerification {
  /** The response to the order, followed by that to each poll. */
  responses: BankResponse[];
  verificationId: Uint8Array | undefined;
  check: PayeeCheck;
}

const VERIFICATION_TIMEOUT_MS = 3 * 60_000;
const DEFAULT_WAIT_SECONDS = 2;
const NAMES_MATCH_CODE = '0025';
const MATCH_RESULT_CODE = 'RCVC';
const PARTIAL_DELIVERY = 'S';
const MISMATCH_RESULTS: Partial<Record<string, PayeeResult>> = {
  RVMC: 'closeMatch',
  RVNM: 'noMatch',
};

/** Returns `undefined` unless the bank requires a Verification of Payee for `jobCode`. */
export function findVerificationParameters(
  dialog: Dialog,
  jobCode: string,
): VerificationParameters | undefined {
  const parameters = findJobParameters(dialog.session.state.bankParameters, HIVPPS);
  return parameters?.jobCodes.includes(jobCode) ? parameters : undefined;
}

function listMismatches(
  items: ({ resultCode: string } & Partial<PayeeMismatch>)[],
): PayeeMismatch[] {
  return items
    .filter(item => item.resultCode !== MATCH_RESULT_CODE)
    .map(
      ({ resultCode, iban = null, endToEndId = null, registeredName = null, reason = null }) => ({
        result: MISMATCH_RESULTS[resultCode] ?? 'notPossible',
        iban,
        endToEndId,
        registeredName,
        reason,
      }),
    );
}

function listReportExplanations({ items, explanations }: PayeeReport): string[] {
  return items
    .filter(item => item.resultCode !== MATCH_RESULT_CODE)
    .flatMap(item => explanations[item.resultCode] ?? []);
}

async function readPayeeCheck(responses: BankResponse[]): Promise<PayeeCheck> {
  const results = responses.flatMap(response => HIVPP.decodeAll(response.segments));
  const reports = await Promise.all(
    results.flatMap(({ report }) => (report ? readPayeeReport(report) : [])),
  );
  const items = [
    ...results.flatMap(result => result.singleResult ?? []),
    // A part's pending items are reported again in a later part.
    ...reports.flatMap((report, index) =>
      report.items.filter(item => item.resultCode !== 'PDNG' || index === reports.length - 1),
    ),
  ];
  // Without a result per item, only an explicit match spares the user the decision.
  const hasMatchCode = responses.some(response => hasReturnCode(response, NAMES_MATCH_CODE));
  const groupStatus = reports[reports.length - 1]?.groupStatus;
  const overallCode = groupStatus ?? (hasMatchCode || items.length > 0 ? MATCH_RESULT_CODE : '');
  const mismatches = listMismatches(items);
  const explanations = [
    ...results.flatMap(result => result.explanation ?? []),
    ...reports.flatMap(listReportExplanations),
  ];
  return {
    mismatches: mismatches.length > 0 ? mismatches : listMismatches([{ resultCode: overallCode }]),
    explanation: removeMarkup([...new Set(explanations)].join('\n\n')),
  };
}

/** Polls, starting from the response to an order with HKVPP, until all payees are verified. */
export async function verifyPayees(
  dialog: Dialog,
  orderResponse: BankResponse,
  { reportDescriptor, delivery }: VerificationParameters,
): Promise<PayeeVerification> {
  const { clock } = dialog.session;
  const reportDescriptors = [reportDescriptor];
  let response = orderResponse;
  let result = HIVPP.decodeFirst(response.segments);
  const responses = [response];
  const deadline = clock.getTimestamp() + VERIFICATION_TIMEOUT_MS;

  while (result?.pollingId && !result.verificationId) {
    if (clock.getTimestamp() >= deadline) {
      throw new KontorError(
        'payments.payeeCheckTimeout',
        `no result within ${VERIFICATION_TIMEOUT_MS} ms`,
      );
    }
    await clock.sleep((result.waitSeconds || DEFAULT_WAIT_SECONDS) * 1000);
    const touchdown = findReturnCode(response, RETURN_CODES.moreData)?.parameters[0];
    response = await dialog.sendSegments([
      HKVPP.encode({ reportDescriptors, pollingId: result.pollingId, touchdown }),
    ]);
    result = HIVPP.decodeFirst(response.segments);
    responses.push(response);
  }
  return {
    responses,
    verificationId: result?.verificationId,
    check: await readPayeeCheck(delivery === PARTIAL_DELIVERY ? responses : [response]),
  };
}
