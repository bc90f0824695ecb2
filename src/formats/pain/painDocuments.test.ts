import {
  AMENDED_DEBIT_DOCUMENT,
  buildDebitDocument,
  buildDebitOrder,
  buildDocumentOrder,
  buildTransferDocument,
  CREATED_AT,
  FOREIGN_DOCUMENT,
  SALARY_DOCUMENT,
} from '../../../test/helpers/formatSamples';
import { MAX_ORDERS_PER_FILE } from '../../constants/limits';
import { DEBIT_VERSIONS, TRANSFER_VERSIONS } from './painVersions';
import { readPain } from './readPain';
import { writeDebits } from './writeDebits';
import { writeTransfers } from './writeTransfers';

const SECOND_IBAN = 'DE02500105170137075030';
const THREE_ORDERS = buildTransferDocument({
  orders: [
    buildDocumentOrder(),
    buildDocumentOrder({ counterparty: { name: 'Second', iban: SECOND_IBAN } }),
    buildDocumentOrder(),
  ],
});

async function writeText(transfers, version = 'pain.001.001.09') {
  return Buffer.from(
    await writeTransfers(transfers, { version, createdAt: CREATED_AT }),
  ).toString();
}

describe('writing and then reading', () => {
  it.each(TRANSFER_VERSIONS)('keeps a salary run in %s', async version => {
    expect(await readPain(await writeText(SALARY_DOCUMENT, version))).toEqual(SALARY_DOCUMENT);
  });

  it.each([
    ['an instant', buildTransferDocument({ service: 'instant' })],
    ['a foreign', FOREIGN_DOCUMENT],
  ])('keeps %s transfer', async (_description, transfers) => {
    expect(await readPain(await writeText(transfers))).toEqual(transfers);
  });

  it.each(DEBIT_VERSIONS)('keeps direct debits and their mandates in %s', async version => {
    const bytes = await writeDebits(AMENDED_DEBIT_DOCUMENT, { version, createdAt: CREATED_AT });

    expect(await readPain(bytes)).toEqual(AMENDED_DEBIT_DOCUMENT);
  });
});

describe('readPain', () => {
  it('reads three orders without a BIC', async () => {
    expect((await readPain(await writeText(THREE_ORDERS))).blocks[0].orders).toHaveLength(3);
  });

  it('names the order with a faulty IBAN', async () => {
    const text = (await writeText(THREE_ORDERS)).replace(SECOND_IBAN, SECOND_IBAN.slice(0, -1));

    await expect(readPain(text)).rejects.toMatchObject({
      parameters: { field: 'iban', unit: 'order', position: 2 },
    });
  });

  it.each([
    ['formats.orderCountMismatch', '<NbOfTxs>3', '<NbOfTxs>4'],
    ['formats.controlSumMismatch', '<CtrlSum>36.30', '<CtrlSum>36.31'],
    ['formats.fieldInvalid', '2027-04-06', '2027-04-31'],
    ['formats.fieldTooLong', 'Rechnung 17', 'x'.repeat(141)],
    [
      'formats.tooManyOrders',
      '</PmtInf>',
      `${'<CdtTrfTxInf/>'.repeat(MAX_ORDERS_PER_FILE)}</PmtInf>`,
    ],
  ])('rejects with %s', async (code, original, replacement) => {
    const text = (await writeText(THREE_ORDERS)).replace(original, replacement);

    await expect(readPain(text)).rejects.toMatchObject({ code });
  });

  it('gives an order with its own category purpose a block of its own', async () => {
    const paymentType = '<PmtTpInf><CtgyPurp><Cd>SALA</Cd></CtgyPurp></PmtTpInf>';
    const text = (await writeText(THREE_ORDERS)).replace('</PmtId>', `</PmtId>${paymentType}`);

    expect((await readPain(text)).blocks).toMatchObject([
      { id: 'BLOCK-1', categoryPurposeCode: 'SALA', orders: [{}] },
      { id: 'BLOCK-1-2', categoryPurposeCode: undefined, orders: [{}, {}] },
    ]);
  });
});

describe('writeTransfers', () => {
  it('states the control sum of 300 times 12.10 as 3630.00', async () => {
    const transfers = buildTransferDocument({ orders: Array(300).fill(buildDocumentOrder()) });

    expect(await writeText(transfers)).toContain('<CtrlSum>3630.00</CtrlSum>');
  });

  it.each([
    ['amount', { amountMinor: -1210 }],
    ['amount', { amountMinor: 0 }],
    ['currency', { currency: 'USD' }],
  ])('refuses the %s of %j', async (field, values) => {
    const result = writeText(buildTransferDocument({ orders: [buildDocumentOrder(values)] }));

    await expect(result).rejects.toMatchObject({ parameters: { field } });
  });

  it('refuses an instant transfer in a version that cannot express it', async () => {
    const result = writeText(buildTransferDocument({ service: 'instant' }), 'pain.001.003.03');

    await expect(result).rejects.toMatchObject({ code: 'formats.versionUnsupported' });
  });
});

describe('writeDebits', () => {
  it('refuses a debit without a mandate reference', async () => {
    const debits = buildDebitDocument({ orders: [buildDebitOrder({ id: '' })] });

    const result = writeDebits(debits, { version: 'pain.008.001.08', createdAt: CREATED_AT });

    await expect(result).rejects.toMatchObject({ parameters: { field: 'mandateId' } });
  });
});
