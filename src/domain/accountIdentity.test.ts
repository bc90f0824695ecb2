import { COUNTERPARTY_IBAN, OWNER_IBAN } from '../../test/helpers/formatSamples';
import { compareIdentities } from './accountIdentity';

describe('compareIdentities', () => {
  const buildIdentity = values => ({ iban: null, bankCode: null, number: null, ...values });

  it.each([
    ['same', { bankCode: '37040044', number: '0532013000' }],
    ['same', { number: '532013000' }],
    ['different', { bankCode: '10000000', number: '532013000' }],
    ['different', { iban: COUNTERPARTY_IBAN }],
    ['unknown', {}],
  ])('gives %s for an IBAN and %j', (expected, values) => {
    expect(compareIdentities(buildIdentity({ iban: OWNER_IBAN }), buildIdentity(values))).toBe(
      expected,
    );
  });
});
