import { classifyAccount } from './fetchAccounts';

const BASE_ACCOUNT = {
  typeCode: null,
  jobCodes: ['HKSAL'],
  iban: null,
  currency: 'EUR',
  productName: '',
};

describe('classifyAccount', () => {
  it.each([
    [{}, 'current'],
    [{ typeCode: 20 }, 'fixedTerm'],
    [{ typeCode: 70 }, 'buildingSavings'],
    [{ typeCode: 1, productName: 'Tagesgeld' }, 'savings'],
    [{ typeCode: 1, currency: 'USD' }, 'foreignCurrency'],
    [{ jobCodes: ['HKWPD'] }, 'depot'],
    [{ jobCodes: ['DKKKU'] }, 'creditCard'],
  ])('classifies %j as %s', (overrides, type) => {
    expect(classifyAccount({ ...BASE_ACCOUNT, ...overrides })).toBe(type);
  });
});
