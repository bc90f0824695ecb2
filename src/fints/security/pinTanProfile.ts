import type { Segment, SegmentContent } from '../syntax/segment';
import { numberSegments, serialiseSegments } from '../syntax/serialiseSegments';
import {
  buildControlReference,
  buildOrigin,
  HNSHA,
  HNSHK,
  HNVSD,
  HNVSK,
  SEGMENT_NUMBERS,
} from './envelope';
import type { EnvelopeContext, SecurityProfile } from './securityProfile';

export const ONE_STEP_SECURITY_FUNCTION = '999';

// PIN/TAN has no cryptography of its own. The standard prescribes these filler values.
const SIGNATURE_FILLERS = {
  scope: 1,
  supplierRole: 1,
  signatureCounter: '1',
  hashAlgorithm: [1, 999, 1],
  signatureAlgorithm: [6, 10, 16],
};
const ENCRYPTION_FILLERS = {
  securityFunction: '998',
  supplierRole: 1,
  cipher: {
    usage: 2,
    mode: 2,
    algorithm: 13,
    messageKey: new Uint8Array(8).fill('0'.charCodeAt(0)),
    keyType: 5,
    initialValueType: 1,
  },
  compression: 0,
};
const KEY_FILLERS = { number: 0, version: 0 };

function getProfile(context: EnvelopeContext): { method: string; version: number } {
  return { method: 'PIN', version: context.tanMethodId === null ? 1 : 2 };
}

function signOrders(orders: SegmentContent[], context: EnvelopeContext, pin: string): Segment[] {
  const { bankCode, userId, tan } = context;
  const controlReference = buildControlReference(context);
  const header = HNSHK.encode({
    ...SIGNATURE_FILLERS,
    ...buildOrigin(context),
    profile: getProfile(context),
    securityFunction: context.tanMethodId ?? ONE_STEP_SECURITY_FUNCTION,
    controlReference,
    keyName: { ...KEY_FILLERS, bankCode, userId, type: 'S' },
  });
  const trailer = HNSHA.encode({ controlReference, credentials: { pin, tan } });
  return numberSegments([header, ...orders, trailer], SEGMENT_NUMBERS.signatureHeader);
}

function wrapSegments(signedSegments: Segment[], context: EnvelopeContext): Segment[] {
  const { bankCode, userId } = context;
  const header = HNVSK.encode({
    ...ENCRYPTION_FILLERS,
    ...buildOrigin(context),
    profile: getProfile(context),
    keyName: { ...KEY_FILLERS, bankCode, userId, type: 'V' },
  });
  const body = HNVSD.encode({ data: serialiseSegments(signedSegments) });
  return numberSegments([header, body], SEGMENT_NUMBERS.encryptionHeader);
}

/** Every message carries `pin` in plaintext. TLS alone protects it and authenticates the bank. */
export function createPinTanProfile(pin: string): SecurityProfile {
  return {
    usesTan: true,
    usesSystemId: true,
    sign: async (orders, context) => signOrders(orders, context, pin),
    encrypt: async (signedSegments, context) => wrapSegments(signedSegments, context),
    // An error response can come without HNVSK and HNVSD.
    decrypt: async envelope => HNVSD.decodeFirst(envelope)?.data ?? serialiseSegments(envelope),
    verify: async () => true,
  };
}
