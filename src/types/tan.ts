import type { Timestamp } from './primitives';

export type TanMethodKind = 'decoupled' | 'qr' | 'photo' | 'flicker' | 'typed';

export interface TanMethodOption {
  /** The bank's security function, such as `942`. */
  id: string;
  name: string;
  kind: TanMethodKind;
}

/** A bank's request for a TAN or for an approval in its app. */
export interface TanChallenge {
  method: TanMethodOption;
  mediumName: string | null;
  /** The bank's instruction, without markup. */
  text: string;
  /** A `data:` URI of the photoTAN or QR image. */
  imageUri: string | null;
  /** The bytes of the chipTAN flicker code, as hexadecimal digits. */
  flickerCode: string | null;
  maxTanLength: number | null;
  isNumericTan: boolean;
}

export interface ApprovalRequest {
  challenge: TanChallenge;
  startedAt: Timestamp;
  expiresAt: Timestamp;
  /** The bank forbids automatic polling, so the user says when the approval is done. */
  requiresConfirmation: boolean;
}
