import { generateKeyPairSync, sign, webcrypto } from 'node:crypto';
import { createWebCryptoProvider } from './webCryptoProvider';

const provider = createWebCryptoProvider(webcrypto);
const encodeText = text => Uint8Array.from(Buffer.from(text));
const encodeHex = bytes => Buffer.from(bytes).toString('hex');

describe('deriveKey', () => {
  it('matches the PBKDF2-SHA256 vector of RFC 7914', async () => {
    const key = await provider.deriveKey('passwd', encodeText('salt'), 1);

    expect(encodeHex(key)).toBe('55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc');
  });

  it('derives the same key from composed and decomposed umlauts', async () => {
    const salt = encodeText('salt');

    expect(await provider.deriveKey('gru\u0308n', salt, 1)).toEqual(
      await provider.deriveKey('gr\u00fcn', salt, 1),
    );
  });
});

describe('computeSha256', () => {
  it('matches the FIPS 180 vector', async () => {
    expect(encodeHex(await provider.computeSha256(encodeText('abc')))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });
});

describe('encrypt and decrypt', () => {
  const key = provider.getRandomBytes(32);
  const plaintext = encodeText('Kontoauszug');

  it('restores the plaintext', async () => {
    expect(await provider.decrypt(key, await provider.encrypt(key, plaintext))).toEqual(plaintext);
  });

  it('uses a new nonce for each call', async () => {
    expect(await provider.encrypt(key, plaintext)).not.toEqual(
      await provider.encrypt(key, plaintext),
    );
  });

  it('rejects a wrong key', async () => {
    const sealedData = await provider.encrypt(key, plaintext);

    await expect(provider.decrypt(provider.getRandomBytes(32), sealedData)).rejects.toMatchObject({
      code: 'platform.decryptionFailed',
    });
  });

  it('rejects truncated data', async () => {
    await expect(provider.decrypt(key, new Uint8Array(5))).rejects.toMatchObject({
      code: 'platform.decryptionFailed',
    });
  });
});

describe('verifySignature', () => {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const spkiPublicKey = publicKey.export({ type: 'spki', format: 'der' });
  const data = encodeText('entitlement');
  const signature = sign('sha256', data, { key: privateKey, dsaEncoding: 'ieee-p1363' });

  it('accepts an ES256 signature', async () => {
    expect(await provider.verifySignature(spkiPublicKey, data, signature)).toBe(true);
  });

  it('returns false for modified data', async () => {
    expect(await provider.verifySignature(spkiPublicKey, encodeText('other'), signature)).toBe(
      false,
    );
  });
});
