import { KontorError, type ErrorCode } from '../../domain/errors';
import { RETURN_CODES, type BankResponse, type ReturnCode } from './bankResponse';

// Banks report a lock as warning 3931 or 3938, not only as a 9xxx error.
const LOCK_CODES = ['3931', '3938', '9330', '9930', '9931', '9933'];
const SUMMARY_CODES: string[] = [RETURN_CODES.messageHasErrors, RETURN_CODES.dialogAborted];

/** The first row with a matching return code classifies a response. */
const ERROR_CLASSES: [ErrorCode, string[]][] = [
  ['fints.accessLocked', LOCK_CODES],
  ['fints.pinRejected', ['9942']],
  ['fints.outcomeUnknown', ['9000']],
  ['fints.tanRejected', ['9941', '9943', '9951']],
  // These two can have other causes, but retrying a wrong PIN would lock the login.
  ['fints.pinRejected', ['9340', '9910']],
  ['fints.authenticationRefused', ['9040']],
];

/** Formats `returnCodes` for display: the bank's own words, each followed by its code. */
export function formatBankMessage(returnCodes: readonly ReturnCode[]): string {
  return [...new Set(returnCodes.map(({ code, text }) => `${text} (${code})`))].join('\n');
}

/** The bank's refusal. Its text can contain account data, so `message` has only the codes. */
export class BankError extends KontorError {
  /** The codes that report an error or a lock. */
  readonly returnCodes: string[];
  /** All codes of the response, which can report a success beside the error. */
  readonly responseCodes: string[];

  constructor(bankName: string, response: BankResponse) {
    const failures = listFailures(response);
    const returnCodes = failures.map(failure => failure.code);
    const errorClass = ERROR_CLASSES.find(([, codes]) =>
      codes.some(code => returnCodes.includes(code)),
    );
    const causes = failures.filter(failure => !SUMMARY_CODES.includes(failure.code));
    super(errorClass?.[0] ?? 'fints.orderRejected', `bank returned ${returnCodes.join(', ')}`, {
      bankName,
      bankMessage: formatBankMessage(causes.length > 0 ? causes : failures),
    });
    this.returnCodes = returnCodes;
    this.responseCodes = response.returnCodes.map(({ code }) => code);
  }
}

export function isBankError(error: unknown, returnCode: string): boolean {
  return error instanceof BankError && error.returnCodes.includes(returnCode);
}

/** Returns the return codes of `response` that report an error or a lock. */
export function listFailures(response: BankResponse): ReturnCode[] {
  return response.returnCodes.filter(
    ({ code }) => code.startsWith('9') || LOCK_CODES.includes(code),
  );
}
