/** Carries the messages of one FinTS dialog. */
export interface FintsConnection {
  /**
   * Sends one message, never more than once, and returns the bank's answer. Neither is base64.
   * After a rejection the bank may or may not have received the message.
   */
  exchangeMessage(message: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface FintsTransport {
  /** Rejects with `platform.bankAddressNotAllowed` unless messages may be sent to `address`. */
  checkAddress(address: string): Promise<void>;
  connect(address: string): Promise<FintsConnection>;
}
