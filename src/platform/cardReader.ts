/** The external smart-card readers. One card is connected at a time. */
export interface CardReader {
  /** Returns the names of the attached readers. */
  listReaders(): Promise<string[]>;
  /** Returns `false` if the reader holds no card. Rejects with `keys.readerUnusable`. */
  connectCard(readerName: string): Promise<boolean>;
  /** Returns the response with its status word. Rejects with `keys.cardRemoved`. */
  transmitApdu(command: Uint8Array): Promise<Uint8Array>;
  /** Resets the card, so that it asks for its PIN again. Does nothing without a connection. */
  disconnectCard(): Promise<void>;
}
