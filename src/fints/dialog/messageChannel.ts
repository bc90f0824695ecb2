import { KontorError } from '../../domain/errors';
import type { FintsConnection } from '../../platform/fintsTransport';
import { HKEND } from '../segments/administration';
import { parseMessage, serialiseMessage } from '../syntax/message';
import { parseSegments } from '../syntax/parseSegments';
import type { SegmentContent } from '../syntax/segment';
import { createSyntaxError } from '../syntax/syntaxError';
import type { TanMethod } from '../tan/tanMethods';
import { BankError, formatBankMessage, listFailures } from './bankError';
import { hasReturnCode, readResponse, RETURN_CODES, type BankResponse } from './bankResponse';
import { applyResponse } from './clientState';
import type { BankSession } from './bankSession';

export const INITIAL_DIALOG_ID = '0';

/** `interrupted`: the response to the last message did not arrive or was unreadable. */
type ChannelStatus = 'new' | 'open' | 'interrupted' | 'ended';

/** Numbers, wraps and exchanges the messages of one dialog. */
export class MessageChannel {
  readonly session: BankSession;
  readonly tanMethod: TanMethod | null;
  private readonly connection: FintsConnection;
  /** A user ID that the bank assigns with 3072 applies from the next dialog on. */
  private readonly userId: string;
  private dialogId = INITIAL_DIALOG_ID;
  private messageCount = 0;
  private status: ChannelStatus = 'new';

  constructor(session: BankSession, connection: FintsConnection, tanMethod: TanMethod | null) {
    this.session = session;
    this.connection = connection;
    this.tanMethod = tanMethod;
    this.userId = session.state.userId;
  }

  isOpen(): boolean {
    return this.status === 'open';
  }

  /** Sends one message, once. Rejects with a `BankError` if the bank reports an error or a lock. */
  async sendMessage(orders: SegmentContent[], tan?: string): Promise<BankResponse> {
    const { bankName } = this.session;
    if (this.status === 'ended') {
      throw new KontorError('fints.dialogClosed', 'dialog has already ended', { bankName });
    }
    const request = await this.wrapOrders(orders, tan);
    this.messageCount++;
    this.status = 'interrupted';
    const responseBytes = await this.connection.exchangeMessage(request);
    const { response, isAuthentic } = await this.unwrapResponse(responseBytes);
    const { bankCode } = this.session.state;
    this.session.log.recordMessage({
      bankCode,
      segments: orders,
      returnCodes: response.returnCodes,
    });
    if (!isAuthentic) {
      throw this.createUnprotectedError(response);
    }
    this.session.state = applyResponse(this.session.state, response);

    const error = listFailures(response).length > 0 ? new BankError(bankName, response) : null;
    this.status = this.isFinalResponse(response, error) ? 'ended' : 'open';
    if (error) {
      throw error;
    }
    return response;
  }

  /** Never rejects: the results of a dialog stand, whether or not the bank confirms its end. */
  async close(): Promise<void> {
    if (this.isOpen()) {
      await this.sendMessage([HKEND.encode({ dialogId: this.dialogId })]).catch(() => {});
    }
    this.status = 'ended';
    await this.connection.close().catch(() => {});
  }

  /** HKEND carries the PIN too, so after a refused login it would count as another attempt. */
  private isFinalResponse(response: BankResponse, error: BankError | null): boolean {
    if (hasReturnCode(response, RETURN_CODES.dialogEnded, RETURN_CODES.dialogAborted)) {
      return true;
    }
    const isAccessDenied =
      error?.code === 'fints.pinRejected' || error?.code === 'fints.accessLocked';
    return isAccessDenied || (error !== null && this.messageCount === 1);
  }

  /**
   * A bank cannot encrypt its refusal of a login whose keys it does not know. An unprotected
   * refusal of an order is no `BankError`: if it were forged, the user would pay twice.
   */
  private createUnprotectedError(response: BankResponse): KontorError {
    const { bankName } = this.session;
    const failures = listFailures(response);
    if (failures.length === 0) {
      return new KontorError('keys.responseForged', 'response is not signed and encrypted');
    }
    return this.messageCount === 1
      ? new BankError(bankName, response)
      : new KontorError('keys.refusalUnsigned', 'refusal is not signed and encrypted', {
          bankName,
          bankMessage: formatBankMessage(failures),
        });
  }

  private async wrapOrders(orders: SegmentContent[], tan?: string): Promise<Uint8Array> {
    const { state, security, clock } = this.session;
    const context = {
      bankCode: state.bankCode,
      userId: this.userId,
      systemId: state.systemId,
      tanMethodId: this.tanMethod?.id ?? null,
      tan,
      timestamp: clock.getTimestamp(),
    };
    const signedSegments = await security.sign(orders, context);
    return serialiseMessage({
      dialogId: this.dialogId,
      messageNumber: this.messageCount + 1,
      segments: await security.encrypt(signedSegments, context),
      trailerNumber: signedSegments[signedSegments.length - 1].number + 1,
    });
  }

  private async unwrapResponse(
    bytes: Uint8Array,
  ): Promise<{ response: BankResponse; isAuthentic: boolean }> {
    const { security } = this.session;
    const message = parseMessage(bytes);
    const signedBytes = await security.decrypt(message.segments);
    const isAuthentic = await security.verify(signedBytes, message.segments);
    const response = readResponse(parseSegments(signedBytes));
    if (response.returnCodes.length === 0) {
      throw createSyntaxError('response has no return code');
    }
    if (this.dialogId === INITIAL_DIALOG_ID) {
      this.dialogId = message.dialogId;
    }
    return { response, isAuthentic };
  }
}
