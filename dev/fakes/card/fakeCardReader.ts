import { toHex } from '@exodus/bytes/hex.js';
import { KontorError } from '../../../src/domain/errors';
import { computeFingerprint } from '../../../src/fints/security/bankSignature';
import type { CardReader } from '../../../src/platform/cardReader';
import type { KeyCryptography } from '../../../src/platform/keyCryptography';
import type { KeyValueStore } from '../../../src/platform/keyValueStore';
import { TEST_KEYS } from '../../fake-bank/testKeys';
import { MAX_ATTEMPT_COUNT, type CardMemory } from './cardFiles';
import { FakeCard } from './fakeCard';

const STORAGE_KEY = 'fakeCard';
const CARD_ID_BYTE_COUNT = 22;

export type ReaderState = 'unplugged' | 'empty' | 'cardInserted';

export interface FakeCardReader extends CardReader {
  setState(state: ReaderState): void;
  /** Inserts a card with another ID and fresh counters. */
  replaceCard(): Promise<void>;
}

/** Starts with a card inserted. The card's memory is kept in `store`, so it survives a reload. */
export function createFakeCardReader(
  crypto: KeyCryptography,
  store: KeyValueStore,
): FakeCardReader {
  let state: ReaderState = 'cardInserted';
  let connection: { card: FakeCard; memory: CardMemory } | null = null;

  function createMemory(): CardMemory {
    const cardId = toHex(crypto.getRandomBytes(CARD_ID_BYTE_COUNT));
    return { cardId, signatureCount: 0, remainingAttemptCount: MAX_ATTEMPT_COUNT };
  }

  return {
    listReaders: async () => (state === 'unplugged' ? [] : ['Fake reader']),
    replaceCard: () => store.setItem(STORAGE_KEY, JSON.stringify(createMemory())),

    setState(newState) {
      state = newState;
      connection = null;
    },

    async connectCard() {
      if (state !== 'cardInserted') {
        return false;
      }
      const memory: CardMemory =
        JSON.parse((await store.getItem(STORAGE_KEY)) ?? 'null') ?? createMemory();
      const bankFingerprint = await computeFingerprint(crypto, TEST_KEYS.bank.signing);
      connection = { card: new FakeCard(crypto, memory, bankFingerprint), memory };
      return true;
    },

    async transmitApdu(command) {
      if (!connection) {
        throw new KontorError('keys.cardRemoved', 'fake card is not connected');
      }
      const { card, memory } = connection;
      const response = await card.answerCommand(command);
      await store.setItem(STORAGE_KEY, JSON.stringify(memory));
      return response;
    },

    async disconnectCard() {
      connection = null;
    },
  };
}
