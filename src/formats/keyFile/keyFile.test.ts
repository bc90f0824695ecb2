import nodeCrypto from 'node:crypto';
import { nameKeys, TEST_KEYS } from '../../../dev/fake-bank/testKeys';
import { createNodeKeyCryptography } from '../../platform/nodeKeyCryptography';
import { checkKeyFile, readKeyFile } from './readKeyFile';
import { writeKeyFile } from './writeKeyFile';

const crypto = createNodeKeyCryptography(nodeCrypto);
const PASSWORD = 'Schlüssel!';
const LOGIN = {
  bankCode: '99990003',
  bankName: 'Lindental',
  address: 'bank.invalid',
  userId: 'anna',
  customerId: 'club',
  userKeys: nameKeys('anna', TEST_KEYS.customer),
  bankKeys: null,
};

function writeFile(writerCrypto = crypto) {
  return writeKeyFile(writerCrypto, [LOGIN], { password: PASSWORD, createdAt: 0 });
}

describe('readKeyFile', () => {
  it('returns the written login with its complete private keys', async () => {
    expect(await readKeyFile(crypto, await writeFile(), PASSWORD)).toEqual([LOGIN]);
  });

  it('opens a file whose password was encoded by a Windows program', async () => {
    const deriveKey = (_password, ...parameters) =>
      crypto.deriveKey(Buffer.from(PASSWORD, 'latin1'), ...parameters);

    const content = await writeFile({ ...crypto, deriveKey });

    expect(await readKeyFile(crypto, content, PASSWORD)).toHaveLength(1);
  });

  it('rejects a modified file', async () => {
    const content = await writeFile();
    content[50] ^= 1;

    await expect(readKeyFile(crypto, content, PASSWORD)).rejects.toMatchObject({
      code: 'keys.wrongPassword',
    });
  });
});

describe('writeKeyFile', () => {
  it('spells out the umlauts in the bank name', async () => {
    const content = await writeKeyFile(crypto, [{ ...LOGIN, bankName: 'Bürgerbank' }], {
      password: PASSWORD,
      createdAt: 0,
    });

    expect(Buffer.from(content).includes('Buergerbank')).toBe(true);
  });
});

describe('checkKeyFile', () => {
  it.each([
    ['an empty file', [], 'keys.fileUnreadable'],
    ['another kind of file', Buffer.from('%PDF-1.7 document'), 'keys.fileUnreadable'],
    ['an RDH-2 file', [0x56, 0x4e, 26, 0, ...new Uint8Array(26)], 'keys.fileOutdated'],
  ])('rejects %s', (_description, bytes, code) => {
    expect(() => checkKeyFile(Uint8Array.from(bytes))).toThrow(expect.objectContaining({ code }));
  });
});
