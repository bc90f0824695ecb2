import { HKEND, HKIDN } from '../segments/administration';
import { parseMessage, serialiseMessage } from '../syntax/message';
import type { Segment, SegmentContent } from '../syntax/segment';
import { numberSegments } from '../syntax/serialiseSegments';
import { BankError, listFailures } from './bankError';
import { readResponse } from './bankResponse';
import type { AnonymousSession } from './bankSession';
import { createClientState, UNASSIGNED_SYSTEM_ID } from './clientState';
import { INITIAL_DIALOG_ID } from './messageChannel';
import { buildPreparation, SYSTEM_ID_STATUS } from './openDialog';

const ANONYMOUS_IDENTITY = {
  customerId: '9999999999',
  systemId: UNASSIGNED_SYSTEM_ID,
  systemIdStatus: SYSTEM_ID_STATUS.unused,
};
const FIRST_SEGMENT_NUMBER = 2;

function buildMessage(
  dialogId: string,
  messageNumber: number,
  orders: SegmentContent[],
): Uint8Array {
  return serialiseMessage({
    dialogId,
    messageNumber,
    segments: numberSegments(orders, FIRST_SEGMENT_NUMBER),
    trailerNumber: FIRST_SEGMENT_NUMBER + orders.length,
  });
}

/** Initialises and ends an unprotected dialog. Returns the first response, which has the BPD. */
export async function runAnonymousDialog(
  session: AnonymousSession,
  extraSegments: SegmentContent[] = [],
): Promise<{ segments: Segment[]; bytes: Uint8Array }> {
  const { bankCode } = session.state;
  const orders = [
    HKIDN.encode({ ...ANONYMOUS_IDENTITY, bankCode }),
    buildPreparation({ ...session, state: createClientState(session.state) }),
    ...extraSegments,
  ];
  const connection = await session.transport.connect(session.address);
  try {
    const bytes = await connection.exchangeMessage(buildMessage(INITIAL_DIALOG_ID, 1, orders));
    const { dialogId, segments } = parseMessage(bytes);
    const response = readResponse(segments);
    session.log.recordMessage({ bankCode, segments: orders, returnCodes: response.returnCodes });
    if (listFailures(response).length > 0) {
      throw new BankError(session.bankName, response);
    }
    const endMessage = buildMessage(dialogId, 2, [HKEND.encode({ dialogId })]);
    // The response stands, whether or not the bank confirms the end of the dialog.
    await connection.exchangeMessage(endMessage).catch(() => {});
    return { segments, bytes };
  } finally {
    await connection.close();
  }
}
