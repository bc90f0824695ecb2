import type { ConfirmPayees, PayeeCheck } from '../../types/paymentOrder';
import { hasReturnCode, RETURN_CODES, type BankResponse } from '../dialog/bankResponse';
import type { Dialog } from '../dialog/dialog';
import { hasChallenge, isDecoupledChallenge } from '../dialog/tanStep';
import { HIVPP, HKVPA, HKVPP } from '../segments/payeeVerification';
import { HITAN, TAN_PROCESS } from '../segments/tan';
import type { SegmentContent } from '../syntax/segment';
import { createSyntaxError } from '../syntax/syntaxError';
import {
  classifyError,
  classifyResponse,
  CONFIRMATION_REQUIRED_CODE,
  type OrderOutcome,
  type OrderPhase,
} from './orderOutcome';
import { findVerificationParameters, verifyPayees, type PayeeVerification } from './verifyPayees';

export interface PreparedOrder {
  segment: SegmentContent;
  /** Replaces `classifyResponse` for a job whose final response needs a follow-up. */
  readOutcome?(response: BankResponse): Promise<OrderOutcome>;
}

interface Submission {
  readonly dialog: Dialog;
  readonly segment: SegmentContent;
  readonly confirmPayees: ConfirmPayees;
  phase: OrderPhase;
}

const CHECK_RESULT_CODE = '3090';
const CONFIRMATION_WAIVED_CODE = '3091';
const TAN_WAIVED_CODE = '3076';
/** The segment number of the first order in a message. */
const FIRST_ORDER_NUMBER = 3;

/** The success of HKVPP or HKVPA must not be mistaken for that of the order. */
function removeAnswersTo(response: BankResponse, segmentNumber: number): BankResponse {
  return {
    ...response,
    segments: response.segments.filter(
      ({ code, referenceNumber }) => code === HITAN.code || referenceNumber !== segmentNumber,
    ),
  };
}

/** After polling, Atruvia issues the challenge as a bare HITAN, without 0030 or 3955. */
function findChallenge(response: BankResponse): BankResponse | undefined {
  const tanResponse = HITAN.decodeFirst(response.segments);
  if (
    tanResponse?.process !== TAN_PROCESS.submitOrder ||
    tanResponse.orderReference === 'noref' ||
    hasReturnCode(response, CONFIRMATION_REQUIRED_CODE, TAN_WAIVED_CODE)
  ) {
    return undefined;
  }
  const impliedCode = { code: RETURN_CODES.tanRequired, text: '', parameters: [] };
  return { ...response, returnCodes: [...response.returnCodes, impliedCode] };
}

function getChallengePhase({ dialog }: Submission, challenge: BankResponse): OrderPhase {
  return isDecoupledChallenge(challenge, dialog.tanMethod) ? 'awaitingApproval' : 'awaitingInput';
}

function authoriseSubmission(
  submission: Submission,
  response: BankResponse,
  extraSegments: SegmentContent[] = [],
): Promise<BankResponse> {
  if (hasChallenge(response)) {
    submission.phase = getChallengePhase(submission, response);
  }
  return submission.dialog.authoriseOrder(response, extraSegments);
}

function removeVerificationAnswers(response: BankResponse): BankResponse {
  const result = response.segments.find(segment => segment.code === HIVPP.code);
  return removeAnswersTo(response, result?.referenceNumber ?? FIRST_ORDER_NUMBER);
}

function hasCodeInAny(responses: BankResponse[], ...codes: string[]): boolean {
  return responses.some(response => hasReturnCode(response, ...codes));
}

async function confirmMismatches(
  submission: Submission,
  check: PayeeCheck,
  phase: OrderPhase,
): Promise<void> {
  submission.phase = phase;
  if (check.mismatches.length > 0) {
    await submission.confirmPayees(check);
  }
}

async function completeVerifiedOrder(
  submission: Submission,
  verification: PayeeVerification,
): Promise<BankResponse> {
  const { verificationId, check } = verification;
  const responses = verification.responses.map(removeVerificationAnswers);
  const requiresConfirmation = verificationId && !hasCodeInAny(responses, CONFIRMATION_WAIVED_CODE);
  const confirmation = requiresConfirmation ? [HKVPA.encode({ verificationId })] : [];

  const challenge = responses.flatMap(response => findChallenge(response) ?? []).pop();
  if (challenge) {
    await confirmMismatches(submission, check, getChallengePhase(submission, challenge));
    return authoriseSubmission(submission, challenge, confirmation);
  }

  const acceptance = responses.find(response => classifyResponse(response).status === 'sent');
  if (!requiresConfirmation || (acceptance && hasReturnCode(acceptance, TAN_WAIVED_CODE))) {
    return acceptance ?? responses[0];
  }

  // The order is transmitted again only if the bank has discarded the first transmission. An order
  // that is signed with a key has no HKTAN for 3945 to refer to, and gets only 3090.
  if (acceptance || !hasCodeInAny(responses, CONFIRMATION_REQUIRED_CODE, CHECK_RESULT_CODE)) {
    throw createSyntaxError('response to HKVPP neither executes nor discards the order');
  }
  await confirmMismatches(submission, check, 'awaitingInput');
  submission.phase = 'transmitted';
  const response = await submission.dialog.submitOrder(submission.segment, confirmation);
  return authoriseSubmission(submission, removeAnswersTo(response, FIRST_ORDER_NUMBER));
}

async function transmitOrder(submission: Submission): Promise<BankResponse> {
  const { dialog, segment } = submission;
  const parameters = findVerificationParameters(dialog, segment.code);
  if (!parameters) {
    return authoriseSubmission(submission, await dialog.submitOrder(segment));
  }
  const request = HKVPP.encode({ reportDescriptors: [parameters.reportDescriptor] });
  const response = await dialog.submitOrder(segment, [request]);
  submission.phase = 'verifying';
  return completeVerifiedOrder(submission, await verifyPayees(dialog, response, parameters));
}

/** Takes an order through payee verification and its TAN step. Never rejects and never retries. */
export async function sendOrder(
  dialog: Dialog,
  { segment, readOutcome }: PreparedOrder,
  confirmPayees: ConfirmPayees,
): Promise<OrderOutcome> {
  const submission: Submission = { dialog, segment, confirmPayees, phase: 'transmitted' };
  let response: BankResponse;
  try {
    response = await transmitOrder(submission);
  } catch (error) {
    return classifyError(error, submission.phase);
  }
  try {
    return readOutcome ? await readOutcome(response) : classifyResponse(response);
  } catch (error) {
    // The order is authorised, so the failure of a follow-up says nothing about it.
    return { ...classifyError(error, submission.phase), status: 'unknown' };
  }
}
