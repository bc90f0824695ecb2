import type { Member, Segment, SegmentContent } from '../../../src/fints/syntax/segment';

/** The segments that answer one request segment, return codes first. */
export type Reply = SegmentContent[];

export type ReturnCode = [code: string, text: string, ...parameters: string[]];

/** Refuses one order. The dialog stays open. */
export class OrderRejection extends Error {
  readonly returnCode: ReturnCode;

  constructor(code: string, text: string) {
    super(`request rejected with ${code}`);
    this.returnCode = [code, text];
  }
}

/** Refuses the message and ends the dialog. */
export class DialogAbort extends OrderRejection {}

/** An element is one member or an array of members. */
export function buildSegment(
  code: string,
  version: number,
  elements: (Member | Member[])[],
): SegmentContent {
  return { code, version, elements: elements.map(item => (Array.isArray(item) ? item : [item])) };
}

export function buildReturnCodes(...returnCodes: ReturnCode[]): SegmentContent {
  return buildSegment(
    'HIRMS',
    2,
    returnCodes.map(([code, ...texts]) => [code, '', ...texts]),
  );
}

export function buildSuccessReply(...segments: SegmentContent[]): Reply {
  return [buildReturnCodes(['0020', 'Auftrag ausgeführt.']), ...segments];
}

/** Makes `reply` refer to `requestSegment`, with all its return codes in one HIRMS. */
export function attachReply(requestSegment: Segment, reply: Reply): Reply {
  const codes = reply.filter(({ code }) => code === 'HIRMS').flatMap(({ elements }) => elements);
  return [buildSegment('HIRMS', 2, codes), ...reply.filter(({ code }) => code !== 'HIRMS')].map(
    segment => ({ ...segment, referenceNumber: requestSegment.number }),
  );
}
