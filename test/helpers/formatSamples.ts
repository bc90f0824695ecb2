export const OWNER_IBAN = 'DE89370400440532013000';
export const COUNTERPARTY_IBAN = 'DE02120300000000202051';
export const CREDITOR_ID = 'DE98ZZZ09999999999';
export const CREATED_AT = Date.UTC(2027, 3, 1, 12);

export function buildStatementEntry(values) {
  return {
    bookingDate: '2027-03-05',
    valueDate: '2027-03-06',
    amountMinor: -1250,
    currency: 'EUR',
    status: 'booked',
    counterpartyName: 'Bäckerei Köhler',
    purpose: 'Brötchen',
    ...values,
  };
}

export const DIRECT_DEBIT_ENTRY = buildStatementEntry({
  counterpartyIban: COUNTERPARTY_IBAN,
  counterpartyBic: 'BYLADEM1001',
  bookingText: 'FOLGELASTSCHRIFT',
  bankReference: 'REF-1',
  endToEndId: 'E2E-1',
  batchReference: 'BATCH-1',
  mandateId: 'M-1',
  creditorId: CREDITOR_ID,
});

export function buildStatementContent(entries, accountValues) {
  return {
    account: {
      iban: OWNER_IBAN,
      bic: 'COBADEFFXXX',
      bankCode: '37040044',
      number: '532013000',
      currency: 'EUR',
      holderName: 'Erika Mustermann',
      ...accountValues,
    },
    period: { startDate: '2027-03-01', endDate: '2027-03-31' },
    openingBalanceMinor: 1000,
    entries,
    createdAt: CREATED_AT,
  };
}

export function buildDocumentOrder(values) {
  return {
    amountMinor: 1210,
    currency: 'EUR',
    counterparty: { name: 'Müller & Söhne', iban: COUNTERPARTY_IBAN },
    purpose: 'Rechnung 17',
    ...values,
  };
}

export function buildDebitOrder(mandateValues) {
  return buildDocumentOrder({
    mandate: { id: 'M-1', signatureDate: '2025-05-01', ...mandateValues },
  });
}

const BLOCK_HEADER = {
  id: 'BLOCK-1',
  owner: { name: 'SV Lindental', iban: OWNER_IBAN },
  requestedDate: '2027-04-06',
};

export function buildTransferDocument(blockValues) {
  const block = {
    ...BLOCK_HEADER,
    service: 'sepa',
    orders: [buildDocumentOrder()],
    ...blockValues,
  };
  return { kind: 'transfer', messageId: 'MESSAGE-1', blocks: [block] };
}

export function buildDebitDocument(blockValues) {
  const terms = { scheme: 'CORE', sequenceType: 'RCUR', creditorId: CREDITOR_ID };
  const block = { ...BLOCK_HEADER, ...terms, orders: [buildDebitOrder()], ...blockValues };
  return { kind: 'debit', messageId: 'MESSAGE-1', blocks: [block] };
}

export const SALARY_DOCUMENT = buildTransferDocument({
  categoryPurposeCode: 'SALA',
  isBatchBooking: true,
  orders: [
    buildDocumentOrder({ purposeCode: 'SALA', endToEndId: 'E2E-1', ultimateDebtorName: 'Jugend' }),
    buildDocumentOrder({
      counterparty: { name: 'Aylin Demir', iban: COUNTERPARTY_IBAN, bic: 'BYLADEM1001' },
      purpose: '',
      creditorReference: 'RF18539007547034',
    }),
  ],
});

export const FOREIGN_DOCUMENT = buildTransferDocument({
  service: 'foreign',
  chargeBearer: 'DEBT',
  orders: [
    buildDocumentOrder({
      currency: 'JPY',
      counterparty: {
        name: 'Sato Trading',
        accountNumber: '5512345678',
        bic: 'TESTJPJT',
        address: { street: 'Chuo-dori', buildingNumber: '4', town: 'Tokyo', country: 'JP' },
      },
    }),
  ],
});

export const AMENDED_DEBIT_DOCUMENT = buildDebitDocument({
  orders: [
    buildDebitOrder(),
    buildDebitOrder({
      amendment: {
        originalMandateId: 'M-0',
        originalCreditorId: CREDITOR_ID,
        hasNewDebtorAccount: true,
      },
    }),
  ],
});
