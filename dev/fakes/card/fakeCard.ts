import { fromHex, toHex } from '@exodus/bytes/hex.js';
import type { KeyCryptography } from '../../../src/platform/keyCryptography';
import { concatenateBytes } from '../../../src/utils/concatenateBytes';
import { CARD_PIN, TEST_KEYS } from '../../fake-bank/testKeys';
import { buildCardFiles, DIRECTORIES, MAX_ATTEMPT_COUNT, type CardMemory } from './cardFiles';

const STATUSES = {
  success: '9000',
  pinRequired: '6982',
  blocked: '6983',
  keyNotSelected: '6985',
  fileNotFound: '6a82',
  recordNotFound: '6a83',
  unknownInstruction: '6d00',
};
const PIN_BLOCK = `2${CARD_PIN.length}${CARD_PIN}`.padEnd(16, 'f');
/** The template, key reference and algorithm that each operation requires. */
const SIGNING_ENVIRONMENT = 'a4840182800146';
const DECRYPTION_ENVIRONMENT = 'b884018380011a';

function buildResponse(data: Uint8Array = new Uint8Array()): Uint8Array {
  return concatenateBytes([data, fromHex(STATUSES.success)]);
}

function readCommandData(command: Uint8Array): Uint8Array {
  const isExtended = command[4] === 0 && command.length > 5;
  return isExtended
    ? command.subarray(7, 7 + (command[5] << 8) + command[6])
    : command.subarray(5, 5 + command[4]);
}

/** A signature card from power-on to power-off. It holds the keys of the fake banks' customer. */
export class FakeCard {
  private readonly crypto: KeyCryptography;
  private readonly memory: CardMemory;
  private readonly bankFingerprint: string;
  private directory = DIRECTORIES.master;
  private filePath = '';
  private environment = '';
  private isPinVerified = false;

  constructor(crypto: KeyCryptography, memory: CardMemory, bankFingerprint: string) {
    this.crypto = crypto;
    this.memory = memory;
    this.bankFingerprint = bankFingerprint;
  }

  async answerCommand(command: Uint8Array): Promise<Uint8Array> {
    const [, instruction, parameter1, parameter2] = command;
    const data = readCommandData(command);
    switch (instruction) {
      case 0xa4:
        return parameter1 === 2 ? this.selectFile(toHex(data)) : this.selectDirectory(toHex(data));
      case 0xb2:
        return this.readRecord(parameter1);
      case 0x20:
        return this.verifyPin(toHex(data));
      case 0x22:
        this.environment = parameter2.toString(16) + toHex(data);
        return buildResponse();
      case 0x88:
        return this.findKeyRefusal(SIGNING_ENVIRONMENT) ?? this.signDigest(data);
      case 0x2a:
        return this.findKeyRefusal(DECRYPTION_ENVIRONMENT) ?? this.decryptKey(data.subarray(1));
      default:
        return fromHex(STATUSES.unknownInstruction);
    }
  }

  private getRecords(): Uint8Array[] | undefined {
    return buildCardFiles(this.memory, this.bankFingerprint).get(this.filePath);
  }

  private selectDirectory(directory: string): Uint8Array {
    if (!Object.values(DIRECTORIES).includes(directory)) {
      return fromHex(STATUSES.fileNotFound);
    }
    this.directory = directory;
    return buildResponse();
  }

  private selectFile(fileId: string): Uint8Array {
    this.filePath = `${this.directory}/${fileId}`;
    return this.getRecords() ? buildResponse() : fromHex(STATUSES.fileNotFound);
  }

  private readRecord(recordNumber: number): Uint8Array {
    if (this.directory === DIRECTORIES.notepad && !this.isPinVerified) {
      return fromHex(STATUSES.pinRequired);
    }
    const record = this.getRecords()?.[recordNumber - 1];
    return record ? buildResponse(record) : fromHex(STATUSES.recordNotFound);
  }

  private verifyPin(pinBlock: string): Uint8Array {
    const { memory } = this;
    if (memory.remainingAttemptCount === 0) {
      return fromHex(STATUSES.blocked);
    }
    this.isPinVerified = pinBlock === PIN_BLOCK;
    memory.remainingAttemptCount = this.isPinVerified
      ? MAX_ATTEMPT_COUNT
      : memory.remainingAttemptCount - 1;
    return this.isPinVerified ? buildResponse() : fromHex(`63c${memory.remainingAttemptCount}`);
  }

  private findKeyRefusal(environment: string): Uint8Array | undefined {
    if (!this.isPinVerified) {
      return fromHex(STATUSES.pinRequired);
    }
    const isSelected = this.directory === DIRECTORIES.signature && this.environment === environment;
    return isSelected ? undefined : fromHex(STATUSES.keyNotSelected);
  }

  private async signDigest(digest: Uint8Array): Promise<Uint8Array> {
    this.memory.signatureCount++;
    return buildResponse(await this.crypto.signPss(TEST_KEYS.customer.signing, digest));
  }

  /** The first zero after the block type ends the PKCS #1 padding. */
  private async decryptKey(encryptedKey: Uint8Array): Promise<Uint8Array> {
    const block = await this.crypto.decryptRawRsa(TEST_KEYS.customer.encryption, encryptedKey);
    return buildResponse(block.subarray(block.indexOf(0, 2) + 1));
  }
}
