import type { Timestamp } from '../../types/primitives';
import type { Segment, SegmentContent } from '../syntax/segment';

/** What the envelope of one message states. */
export interface EnvelopeContext {
  bankCode: string;
  userId: string;
  systemId: string;
  /** `null` in a dialog without a two-step TAN method. */
  tanMethodId: string | null;
  tan?: string;
  timestamp: Timestamp;
}

/** A FinTS security method. Dialogs and jobs are independent of it. */
export interface SecurityProfile {
  /** Whether orders are authorised by a TAN step, and not by the signature alone. */
  usesTan: boolean;
  /** Whether the bank assigns a system ID. A chip card has an ID of its own. */
  usesSystemId: boolean;
  /** Set if Kontor keeps the signature counter. Stores the last value that the bank has seen. */
  storeSignatureCounter?(signatureCounter: number): Promise<void>;
  /** Returns HNSHK, `orders` and HNSHA, numbered from 2. */
  sign(orders: SegmentContent[], context: EnvelopeContext): Promise<Segment[]>;
  /** Returns the segments between HNHBK and HNHBS: HNVSK and HNVSD. */
  encrypt(signedSegments: Segment[], context: EnvelopeContext): Promise<Segment[]>;
  /** Takes a response's segments between HNHBK and HNHBS and returns the signed bytes. */
  decrypt(envelope: Segment[]): Promise<Uint8Array>;
  /** Rejects a wrong signature. Returns `false` if the response lacks the expected protection. */
  verify(signedBytes: Uint8Array, envelope: Segment[]): Promise<boolean>;
}
