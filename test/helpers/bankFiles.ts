import { FAKE_ACCOUNTS } from '../../dev/fake-bank/data/accounts';
import { writeMt940 } from '../../src/formats/mt940/writeMt940';
import { writeTransfers } from '../../src/formats/pain/writeTransfers';
import { buildStatementContent, buildStatementEntry, CREATED_AT } from './formatSamples';
import { buildItem } from './paymentContext';

/** Returns a block that pays at once from the fake Musterbank current account. */
export function buildTransferBlock(values) {
  return {
    id: 'BLOCK-1',
    owner: { name: 'Erika Mustermann', iban: FAKE_ACCOUNTS.current.iban },
    requestedDate: '1999-01-01',
    service: 'sepa',
    orders: [buildItem()],
    ...values,
  };
}

export function buildPaymentFile(blocks, messageId = 'MESSAGE-1') {
  return writeTransfers(
    { messageId, blocks },
    { version: 'pain.001.001.09', createdAt: CREATED_AT },
  );
}

/** Returns a March statement of `OWNER_IBAN`'s account with an opening balance of 10.00. */
export function buildMt940File(entries, accountValues) {
  const completeEntries = entries.map(entry => buildStatementEntry(entry));
  return writeMt940(buildStatementContent(completeEntries, accountValues));
}

export function buildCsvFile(...lines) {
  return Buffer.from(`${lines.join('\n')}\n`);
}

/** Makes the document picker of `context` return `content` once. */
export function offerFile({ documentPicker }, content, name = 'file') {
  documentPicker.pickFile.mockResolvedValueOnce({ name, content });
}

export function getSharedFile({ sharing }) {
  return sharing.shareFile.mock.lastCall[0];
}
