import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { KontorError, type ErrorCode } from '../../domain/errors';
import type { CardReader } from '../cardReader';
import NativeCardReader from './specs/NativeCardReader';

function convertError(code: ErrorCode): (error: Error) => never {
  return error => {
    throw new KontorError(code, `NativeCardReader failed: ${error.message}`);
  };
}

export const deviceCardReader: CardReader = {
  listReaders: () => NativeCardReader.listReaders(),
  connectCard: readerName =>
    NativeCardReader.connectCard(readerName).catch(convertError('keys.readerUnusable')),
  transmitApdu: command =>
    NativeCardReader.transmitApdu(toBase64(command)).then(
      response => fromBase64(response),
      convertError('keys.cardRemoved'),
    ),
  disconnectCard: () => NativeCardReader.disconnectCard(),
};
