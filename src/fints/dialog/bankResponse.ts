import { HIRMG, HIRMS } from '../segments/administration';
import type { Segment } from '../syntax/segment';

export const RETURN_CODES = {
  executed: '0020',
  tanRequired: '0030',
  dialogEnded: '0100',
  noEntries: '3010',
  moreData: '3040',
  userIdChanged: '3072',
  tanMethodsListed: '3920',
  approvalStarted: '3955',
  approvalPending: '3956',
  approvalPushPending: '3957',
  messageHasErrors: '9050',
  authenticationRequired: '9075',
  signatureCounterUsed: '9390',
  systemIdUnknown: '9391',
  dialogAborted: '9800',
} as const;

export interface ReturnCode {
  code: string;
  text: string;
  parameters: string[];
}

export interface BankResponse {
  /** Those of HIRMG and of every HIRMS. Banks differ in the segment that they attach a code to. */
  returnCodes: ReturnCode[];
  segments: Segment[];
}

export function readResponse(segments: Segment[]): BankResponse {
  const returnCodes = segments
    .filter(segment => segment.code === HIRMG.code || segment.code === HIRMS.code)
    .flatMap(segment => HIRMS.decode(segment).returnCodes)
    // Atruvia has sent codes without their leading zeros.
    .map(({ code, text, parameters }) => ({ code: code.padStart(4, '0'), text, parameters }));
  return { returnCodes, segments };
}

export function findReturnCode(response: BankResponse, code: string): ReturnCode | undefined {
  return response.returnCodes.find(returnCode => returnCode.code === code);
}

/** Returns whether `response` has at least one of `codes`. */
export function hasReturnCode(response: BankResponse, ...codes: string[]): boolean {
  return response.returnCodes.some(returnCode => codes.includes(returnCode.code));
}
