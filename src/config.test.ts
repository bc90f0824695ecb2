import { generateKeyPairSync } from 'node:crypto';
import { parseAppConfig } from './config';

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

const VALID_CONFIG = {
  appVersion: '1.0.0',
  fintsProductId: '0123456789ABCDEF012345678',
  relayUrl: 'https://functions.kontor.example',
  entitlementPublicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
  supportAddress: 'support@kontor.example',
};

describe('parseAppConfig', () => {
  it('returns a complete configuration', () => {
    expect(parseAppConfig(VALID_CONFIG)).toEqual(VALID_CONFIG);
  });

  it('names every missing value', () => {
    expect(() =>
      parseAppConfig({ ...VALID_CONFIG, relayUrl: '', supportAddress: undefined }),
    ).toThrow('relayUrl is missing; supportAddress is missing');
  });

  it('rejects a cleartext relay URL', () => {
    expect(() => parseAppConfig({ ...VALID_CONFIG, relayUrl: 'http://kontor.example' })).toThrow(
      'relayUrl must be an https:// URL',
    );
  });

  it('rejects a private key in place of the public key', () => {
    const entitlementPublicKey = privateKey
      .export({ type: 'pkcs8', format: 'der' })
      .toString('base64');

    expect(() => parseAppConfig({ ...VALID_CONFIG, entitlementPublicKey })).toThrow(
      'entitlementPublicKey must be a P-256 public key',
    );
  });
});
