import bankOrigins from '../../functions/src/bankOrigins.generated.json';
import bankTable from '../data/banks.generated.json';
import { createBankDirectory } from './bundledBankDirectory';

const directory = createBankDirectory();

describe('searchBanks', () => {
  it.each([
    ['a bank code', '12030000', '12030000'],
    ['a bank code with spaces', '120 300 00', '12030000'],
    ['a BIC', 'byladem1001', '12030000'],
    ['a BIC without a branch code', 'INGDDEFF', '50010517'],
    ['an IBAN', 'DE02 1203 0000 0000 2020 51', '12030000'],
    ['a brand name', 'DKB', '12030000'],
    ['a short name', 'ING', '50010517'],
    ['words in any order', 'münchen stadtsparkasse', '70150000'],
  ])('ranks the bank first for %s', (_description, query, expectedCode) => {
    expect(directory.searchBanks(query, 5)[0].code).toBe(expectedCode);
  });

  it('treats an umlaut and its transliteration alike', () => {
    expect(directory.searchBanks('koeln', 20)).toEqual(directory.searchBanks('Köln', 20));
  });

  it('returns at most maxResultCount banks', () => {
    expect(directory.searchBanks('volksbank', 7)).toHaveLength(7);
  });

  it('returns nothing for a blank query', () => {
    expect(directory.searchBanks(' - ', 7)).toEqual([]);
  });
});

describe('findBank', () => {
  it('returns the current address of a bank whose server has moved', () => {
    expect(directory.findBank('12030000').fintsUrl).toBe('https://fints.dkb.de/fints');
  });

  it('returns null for an unknown bank code', () => {
    expect(directory.findBank('99999999')).toBeNull();
  });

  it('finds an additional bank', () => {
    const bank = { ...directory.findBank('12030000'), code: '99999999' };

    expect(createBankDirectory([bank]).findBank('99999999')).toBe(bank);
  });
});

describe('the bundled addresses', () => {
  it('all use HTTPS', () => {
    expect(bankTable.urls.filter(url => !url.startsWith('https://'))).toEqual([]);
  });

  it('have exactly the origins that the relay allows', () => {
    expect(new Set(bankTable.urls.map(url => new URL(url).origin))).toEqual(new Set(bankOrigins));
  });
});
