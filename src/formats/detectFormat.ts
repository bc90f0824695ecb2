import { KontorError } from '../domain/errors';

export type FileFormat = 'mt940' | 'camt' | 'pain' | 'csv';

const SNIFF_LENGTH = 16_384;
/** A statement's first field at the start, or its first two fields after an envelope. */
const MT940_PATTERN = /^:2[05]:|:20:.{0,80}[\s@]+:2[15]:/;

/** Recognises a file by its content. Text that is neither XML nor MT940 is taken for a table. */
export function detectFormat(text: string): FileFormat {
  const head = text.trimStart().slice(0, SNIFF_LENGTH);
  if (head === '') {
    throw new KontorError('formats.emptyFile', 'input is empty');
  }
  const isXml = head.startsWith('<');
  if (isXml && /[<:]BkToCstmr(AcctRpt|Stmt|DbtCdtNtfctn)\b/.test(head)) {
    return 'camt';
  }
  if (isXml && /[<:]Cstmr(CdtTrf|DrctDbt)Initn\b/.test(head)) {
    return 'pain';
  }
  if (head.startsWith('PK\u0003\u0004')) {
    throw new KontorError('formats.archive', 'input is a ZIP archive');
  }
  if (isXml || head.startsWith('%PDF') || head.includes('\u0000')) {
    throw new KontorError('formats.unknownFormat', 'input is not MT940, CAMT, pain or CSV');
  }
  return MT940_PATTERN.test(head) ? 'mt940' : 'csv';
}
