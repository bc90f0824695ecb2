import { writeCamt } from '../../src/formats/camt/writeCamt';
import { writeDebits } from '../../src/formats/pain/writeDebits';
import { writeTransfers } from '../../src/formats/pain/writeTransfers';
import {
  AMENDED_DEBIT_DOCUMENT,
  buildDocumentOrder,
  buildStatementContent,
  buildStatementEntry,
  buildTransferDocument,
  COUNTERPARTY_IBAN,
  CREATED_AT,
  DIRECT_DEBIT_ENTRY,
  FOREIGN_DOCUMENT,
  SALARY_DOCUMENT,
} from '../helpers/formatSamples';
import { listSchemaErrors } from './schemaValidation';

const getOptions = schemaName => ({ version: schemaName.split('_')[0], createdAt: CREATED_AT });

describe('writeCamt', () => {
  const entries = [
    DIRECT_DEBIT_ENTRY,
    { ...DIRECT_DEBIT_ENTRY, returnReason: 'AM04' },
    buildStatementEntry({ amountMinor: 0, counterpartyName: '', purpose: '', valueDate: null }),
    buildStatementEntry({ counterpartyName: 'x'.repeat(200), purpose: '<a> & \u0001 '.repeat(60) }),
    buildStatementEntry({ originalAmount: { amountMinor: -2000, currency: 'JPY' } }),
    buildStatementEntry({ status: 'pending', bookingDate: null }),
  ];

  it.each(['camt.052.001.08', 'camt.053.001.08'])('conforms to %s', async version => {
    const bytes = await writeCamt(buildStatementContent(entries), version);

    expect(await listSchemaErrors(bytes, version)).toEqual([]);
  });

  it('conforms for an empty cash account', async () => {
    const content = buildStatementContent([], {
      iban: null,
      bic: null,
      number: null,
      holderName: null,
    });

    const bytes = await writeCamt(content, 'camt.053.001.08');

    expect(await listSchemaErrors(bytes, 'camt.053.001.08')).toEqual([]);
  });
});

describe('writeTransfers', () => {
  const address = { street: 'Marktgasse', postalCode: '3011', town: 'Bern', country: 'CH' };
  const counterparty = { name: 'Urs Meier', iban: COUNTERPARTY_IBAN, address };
  const documents = {
    salary: SALARY_DOCUMENT,
    addressed: buildTransferDocument({ orders: [buildDocumentOrder({ counterparty })] }),
    instant: buildTransferDocument({ service: 'instant' }),
    foreign: FOREIGN_DOCUMENT,
  };

  it.each([
    ['salary', 'pain.001.001.09'],
    ['salary', 'pain.001.001.09_GBIC_5'],
    ['salary', 'pain.001.001.03'],
    ['salary', 'pain.001.001.03_GBIC_3'],
    ['salary', 'pain.001.003.03'],
    ['addressed', 'pain.001.001.09_GBIC_5'],
    ['addressed', 'pain.001.003.03'],
    ['instant', 'pain.001.001.09_GBIC_5'],
    ['instant', 'pain.001.001.03'],
    ['foreign', 'pain.001.001.09'],
  ])('writes %s transfers that conform to %s', async (documentName, schemaName) => {
    const bytes = await writeTransfers(documents[documentName], getOptions(schemaName));

    expect(await listSchemaErrors(bytes, schemaName)).toEqual([]);
  });
});

describe('writeDebits', () => {
  it.each([
    'pain.008.001.08',
    'pain.008.001.08_GBIC_5',
    'pain.008.001.02',
    'pain.008.001.02_GBIC_3',
  ])('conforms to %s', async schemaName => {
    const bytes = await writeDebits(AMENDED_DEBIT_DOCUMENT, getOptions(schemaName));

    expect(await listSchemaErrors(bytes, schemaName)).toEqual([]);
  });
});
