import { writeDtazv } from './writeDtazv';

const RECORD_OFFSETS = { Q: 0, T: 256, Z: 1024 };

function writeFile(money = { amountMinor: 1234_56, currency: 'USD' }) {
  const counterparty = {
    name: 'Doe & Co',
    accountNumber: '987654',
    bic: 'CHASUS33',
    address: { street: 'Main St 1', town: 'Boston', country: 'US' },
  };
  const bytes = writeDtazv({
    owner: { name: 'Jörg Groß', address: { postalCode: '12345', town: 'Musterstadt' } },
    account: { bankCode: '99990001', number: '4711', currency: 'EUR' },
    order: { ...money, counterparty, purpose: 'Invoice 7' },
    chargeBearer: 'DEBT',
    reference: 'REFERENCE',
    date: '2027-03-18',
  });
  return Buffer.from(bytes).toString('latin1');
}

describe('writeDtazv', () => {
  it('writes records of 256, 768 and 256 bytes', () => {
    expect(writeFile()).toMatch(/^0256Q.{251}0768T.{763}0256Z.{251}$/);
  });

  it.each([
    ['Q', 6, '999900010000004711JOERG GROSS '],
    ['Q', 164, '27031801270318N'],
    ['T', 6, '99990001EUR0000004711'],
    ['T', 54, 'CHASUS33   '],
    ['T', 208, 'US DOE + CO '],
    ['T', 421, '/987654 '],
    ['T', 456, 'USD00000000001234560INVOICE 7 '],
    ['T', 649, '0100REFERENCE '],
    ['Z', 6, '000000000001234000000000000001'],
  ])('has in record %s at position %i the text "%s"', (record, position, expectedText) => {
    const offset = RECORD_OFFSETS[record] + position - 1;

    expect(writeFile().slice(offset, offset + expectedText.length)).toBe(expectedText);
  });

  it('writes a currency without decimals as a whole amount', () => {
    expect(writeFile({ amountMinor: 5000, currency: 'JPY' })).toContain('JPY00000000005000000');
  });
});
