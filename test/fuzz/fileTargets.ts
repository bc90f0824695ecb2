import nodeCrypto, { webcrypto } from 'node:crypto';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { nameKeys, TEST_KEYS } from '../../dev/fake-bank/testKeys';
import { readBackupFile, writeBackupFile } from '../../src/formats/backup/backupFile';
import { readCamt } from '../../src/formats/camt/readCamt';
import { writeCamt } from '../../src/formats/camt/writeCamt';
import { readBankCsv } from '../../src/formats/csv/readBankCsv';
import { writeCsv } from '../../src/formats/csv/writeCsv';
import { readKeyFile } from '../../src/formats/keyFile/readKeyFile';
import { writeKeyFile } from '../../src/formats/keyFile/writeKeyFile';
import { readMemberList } from '../../src/formats/mandates/readMemberList';
import { readMt535 } from '../../src/formats/mt535/readMt535';
import { readMt940 } from '../../src/formats/mt940/readMt940';
import { writeMt940 } from '../../src/formats/mt940/writeMt940';
import { readPain } from '../../src/formats/pain/readPain';
import { readPayeeReport } from '../../src/formats/pain/readPayeeReport';
import { writeDebits } from '../../src/formats/pain/writeDebits';
import { writeTransfers } from '../../src/formats/pain/writeTransfers';
import { createNodeKeyCryptography } from '../../src/platform/nodeKeyCryptography';
import { createWebCryptoProvider } from '../../src/platform/webCryptoProvider';
import {
  AMENDED_DEBIT_DOCUMENT,
  buildStatementContent,
  CREATED_AT,
  DIRECT_DEBIT_ENTRY,
  OWNER_IBAN,
  SALARY_DOCUMENT,
} from '../helpers/formatSamples';

const PASSWORD = 'correct horse';
const CONTENT = buildStatementContent([DIRECT_DEBIT_ENTRY, DIRECT_DEBIT_ENTRY]);
const HOLDINGS = `:16R:GENL\n:16S:GENL\n:16R:FIN\n:35B:ISIN DE000TEST001\nMuster AG
:90B::MRKT//ACTU/EUR20,5\n:93B::AGGR//UNIT/2,\n:16S:FIN`;
const PAYEE_REPORT = `<Document><CstmrPmtStsRpt><OrgnlPmtInfAndSts><TxInfAndSts>
<TxSts>RVNM</TxSts></TxInfAndSts></OrgnlPmtInfAndSts></CstmrPmtStsRpt></Document>`;
const MEMBER_LIST = `Name;IBAN;Mandatsreferenz;Mandatsdatum;Beitrag
Jörg Müller;${OWNER_IBAN};007;15.01.2026;1.096,50\n`;
const BACKUP = {
  schemaVersion: 1,
  createdAt: 0,
  tables: [],
  files: [{ name: 'statement', content: Uint8Array.of(1) }],
};
const KEY_FILE_LOGIN = {
  bankCode: '99990003',
  bankName: 'Bürgerbank',
  address: 'bank.invalid',
  userId: 'anna',
  customerId: null,
  userKeys: nameKeys('anna', TEST_KEYS.customer),
  bankKeys: null,
};

/** A real key derivation for each input would take hours. */
function shortenKeyDerivation(crypto) {
  return { ...crypto, deriveKey: (password, salt) => crypto.deriveKey(password, salt, 1) };
}

const backupCrypto = shortenKeyDerivation(createWebCryptoProvider(webcrypto));
const keyCrypto = shortenKeyDerivation(createNodeKeyCryptography(nodeCrypto));

function defineFileTarget(readFile, writeSample) {
  return {
    createSamples: async () => [latin1toString(Buffer.from(await writeSample()))],
    parse: text => readFile(latin1fromString(text)),
  };
}

export const FILE_TARGETS = {
  mt940: defineFileTarget(readMt940, () => writeMt940(CONTENT)),
  mt535: defineFileTarget(readMt535, () => HOLDINGS),
  camt: defineFileTarget(readCamt, () => writeCamt(CONTENT, 'camt.053.001.08')),
  csv: defineFileTarget(readBankCsv, () => writeCsv(CONTENT.entries, 'de')),
  'pain.001': defineFileTarget(readPain, () =>
    writeTransfers(SALARY_DOCUMENT, { version: 'pain.001.001.09', createdAt: CREATED_AT }),
  ),
  'pain.002': defineFileTarget(readPayeeReport, () => PAYEE_REPORT),
  'pain.008': defineFileTarget(readPain, () =>
    writeDebits(AMENDED_DEBIT_DOCUMENT, { version: 'pain.008.001.08', createdAt: CREATED_AT }),
  ),
  'member-list': defineFileTarget(readMemberList, () => MEMBER_LIST),
  backup: defineFileTarget(
    content => readBackupFile(backupCrypto, content, PASSWORD),
    () => writeBackupFile(backupCrypto, BACKUP, PASSWORD),
  ),
  'key-file': defineFileTarget(
    content => readKeyFile(keyCrypto, content, PASSWORD),
    () => writeKeyFile(keyCrypto, [KEY_FILE_LOGIN], { password: PASSWORD, createdAt: 0 }),
  ),
};
