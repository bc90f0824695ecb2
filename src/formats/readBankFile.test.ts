import { MAX_FILE_BYTES } from '../constants/limits';
import { readBankFile } from './readBankFile';

describe('readBankFile', () => {
  it.each([
    ['formats.emptyFile', ' \r\n'],
    ['formats.archive', 'PK\u0003\u0004 statements'],
    ['formats.unknownFormat', '%PDF-1.7'],
    ['formats.unknownFormat', '<!DOCTYPE html><html></html>'],
    ['formats.unknownFormat', 'Sehr geehrte Kundin'],
  ])('rejects with %s: %j', async (code, text) => {
    await expect(readBankFile(Buffer.from(text))).rejects.toMatchObject({ code });
  });

  it('refuses a file beyond the size limit', async () => {
    await expect(readBankFile(new Uint8Array(MAX_FILE_BYTES + 1))).rejects.toMatchObject({
      code: 'platform.fileTooLarge',
    });
  });
});
