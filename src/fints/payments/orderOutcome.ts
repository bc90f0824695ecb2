import { describeError, hasErrorCode, type ErrorDescriptor } from '../../domain/errors';
import { BankError, formatBankMessage } from '../dialog/bankError';
import {
  hasReturnCode,
  readResponse,
  RETURN_CODES,
  type BankResponse,
} from '../dialog/bankResponse';
import { HIRMS } from '../segments/administration';

export interface OrderOutcome {
  /** `rejected` and `failed` both state that the bank has not executed the order and never will. */
  status: 'sent' | 'rejected' | 'failed' | 'unknown';
  bankMessage: string | null;
  error: ErrorDescriptor | null;
}

/**
 * What can make the bank execute the order.
 * - `transmitted`: the last message, because a bank may waive the TAN.
 * - `awaitingInput`: only a further message, which Kontor sends after the user's input.
 * - `awaitingApproval`: the user, in the bank's app, at any time and without Kontor.
 * - `verifying`: anything, because the bank holds the order while Kontor polls the payee check.
 */
export type OrderPhase = 'transmitted' | 'verifying' | 'awaitingInput' | 'awaitingApproval';

export const CONFIRMATION_REQUIRED_CODE = '3945';

const ACCEPTANCE_CODES = ['0010', RETURN_CODES.executed];
const PROGRESS_CODES = [
  RETURN_CODES.executed,
  RETURN_CODES.tanRequired,
  RETURN_CODES.approvalStarted,
];

/** Outcome unknown; and three answers to a message that reached the bank a second time. */
const INCONCLUSIVE_CODES = ['9000', '9120', '9390', '9943'];
/** Insufficient funds and a wrong TAN can only refer to the order itself. */
const ORDER_REFUSAL_CODES = ['9230', '9941'];
const CONTENT_REFUSAL_CODE = '9210';
/** Refusals of a segment's syntax, content or authorisation. */
const SEGMENT_REFUSAL_CODES =
  '9010 9075 9076 9110 9130 9160 9210 9340 9370 9380 9910 9930 9931 9942 9951 9955'.split(' ');

/** A code that is not listed here, such as a technical error, proves nothing. */
function isConclusiveRefusal({ responseCodes }: BankError, phase: OrderPhase): boolean {
  const hasCode = (...codes: string[]): boolean => codes.some(code => responseCodes.includes(code));
  if (phase === 'verifying' || hasCode(...INCONCLUSIVE_CODES)) {
    return false;
  }
  if (hasCode(...ORDER_REFUSAL_CODES)) {
    return true;
  }
  if (hasCode(...PROGRESS_CODES)) {
    return false;
  }
  // A refused poll can also mean that the dialog expired after the user had approved the order.
  return phase === 'awaitingApproval'
    ? hasCode(CONTENT_REFUSAL_CODE) && !hasCode(RETURN_CODES.dialogAborted)
    : hasCode(...SEGMENT_REFUSAL_CODES);
}

/** These errors arise before the message that would authorise the order reaches the bank. */
function precedesAuthorisation(error: unknown, phase: OrderPhase): boolean {
  return phase === 'awaitingInput'
    ? hasErrorCode(error, 'common.cancelled', 'logins.inputTimeout', 'fints.characterUnsupported')
    : phase === 'transmitted' &&
        hasErrorCode(error, 'platform.messageTooLarge', 'keys.cardRemoved');
}

/** Returns what `error` in `phase` says about the order. In doubt, that is `unknown`. */
export function classifyError(error: unknown, phase: OrderPhase): OrderOutcome {
  if (error instanceof BankError) {
    const status = isConclusiveRefusal(error, phase) ? 'rejected' : 'unknown';
    return { status, bankMessage: String(error.parameters.bankMessage), error: null };
  }
  const status = precedesAuthorisation(error, phase) ? 'failed' : 'unknown';
  return { status, bankMessage: null, error: describeError(error) };
}

/** Returns what an order's final `response` says about it. 0010 in HIRMG says nothing. */
export function classifyResponse(response: BankResponse): OrderOutcome {
  const answer = readResponse(response.segments.filter(segment => segment.code === HIRMS.code));
  const isAccepted =
    hasReturnCode(answer, ...ACCEPTANCE_CODES) &&
    !hasReturnCode(response, CONFIRMATION_REQUIRED_CODE, RETURN_CODES.tanRequired);
  return {
    status: isAccepted ? 'sent' : 'unknown',
    bankMessage: formatBankMessage(answer.returnCodes) || null,
    error: null,
  };
}
