import { listAllowedOrigins, parseBankAddress } from './bankAddress';

describe('parseBankAddress', () => {
  const allowedOrigins = ['https://fints.bank.example'];

  it.each([
    'https://fints.bank.example/fints',
    'https://FINTS.Bank.example/fints',
    'https://fints.bank.example:443/fints',
    ' https://fints.bank.example/fints ',
  ])('accepts "%s"', address => {
    expect(parseBankAddress(address, allowedOrigins).href).toBe('https://fints.bank.example/fints');
  });

  it.each([
    ['another host', 'https://other.example/'],
    ['a subdomain', 'https://www.fints.bank.example/'],
    ['the host as a prefix', 'https://fints.bank.example.other.example/'],
    ['the host as a user name', 'https://fints.bank.example@other.example/'],
    ['the host after a backslash', 'https://other.example\\@fints.bank.example/'],
    ['credentials', 'https://user:secret@fints.bank.example/'],
    ['another port', 'https://fints.bank.example:8443/'],
    ['cleartext HTTP', 'http://fints.bank.example/'],
    ['a blob URL', 'blob:https://fints.bank.example/1'],
    ['a loopback address', 'https://127.0.0.1/'],
    ['a missing scheme', 'fints.bank.example'],
  ])('rejects %s', (_description, address) => {
    expect(() => parseBankAddress(address, allowedOrigins)).toThrow('allowed bank origin');
  });
});

describe('listAllowedOrigins', () => {
  it('allows only HTTPS origins by default', () => {
    expect(listAllowedOrigins().filter(origin => !origin.startsWith('https://'))).toEqual([]);
  });

  it("appends the operator's origins", () => {
    expect(listAllowedOrigins('https://a.example, https://b.example').slice(-2)).toEqual([
      'https://a.example',
      'https://b.example',
    ]);
  });

  it('names an entry that is not an origin', () => {
    expect(() => listAllowedOrigins('https://a.example/fints')).toThrow('https://a.example/fints');
  });
});
