import { fromBase64 } from '@exodus/bytes/base64.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { DateRange } from '../../types/primitives';
import { findJobParameters } from '../dialog/bankParameters';
import {
  addressAccount,
  type ClientState,
  isJobAnnounced,
  isJobOffered,
} from '../dialog/clientState';
import { createJobNotOfferedError, type Dialog } from '../dialog/dialog';
import type { AccountKey, AccountReference } from '../segments/groups';
import { HIEKA, HIEKAS, HIEKP, HKEKA, HKEKP, HKQTG, PDF_FORMAT_CODE } from '../segments/statements';
import type { SegmentValues } from '../syntax/defineSegment';

export interface DeliveredStatement {
  content: Uint8Array;
  year: number | null;
  number: number | null;
  period: DateRange | null;
}

type StatementValues = SegmentValues<typeof HIEKP> | SegmentValues<typeof HIEKA>;

/** `%PDF` in base64. */
const ENCODED_PDF_PREFIX = 'JVBER';

export function areStatementsOffered(state: ClientState, account: AccountKey): boolean {
  if (isJobOffered(state, HKEKP, account)) {
    return true;
  }
  const formatCodes = findJobParameters(state.bankParameters, HIEKAS)?.formatCodes ?? [];
  return isJobOffered(state, HKEKA, account) && formatCodes.includes(PDF_FORMAT_CODE);
}

/** Some banks encode the PDF in base64, although the element is binary. */
function decodeDocument(content: Uint8Array): Uint8Array {
  const prefix = latin1toString(content.subarray(0, ENCODED_PDF_PREFIX.length));
  return prefix === ENCODED_PDF_PREFIX
    ? fromBase64(latin1toString(content).replace(/\s/g, ''))
    : content;
}

function readStatement(values: StatementValues): DeliveredStatement {
  const { startDate, endDate = startDate } = values.period ?? {};
  return {
    content: decodeDocument(values.document),
    year: values.year || null,
    number: values.number || null,
    period: startDate && endDate ? { startDate, endDate } : null,
  };
}

/**
 * Fetches the statements that the bank has not yet delivered. A bank may never send one again, so
 * `storeStatement` must resolve before the next page is requested and before any receipt is sent.
 */
export async function fetchStatements(
  dialog: Dialog,
  reference: AccountReference,
  storeStatement: (statement: DeliveredStatement) => Promise<void>,
): Promise<void> {
  const { state, bankName } = dialog.session;
  if (!areStatementsOffered(state, reference)) {
    throw createJobNotOfferedError(bankName, HKEKP.code);
  }

  async function storePage(page: StatementValues[]): Promise<void> {
    for (const values of page.filter(candidate => candidate.document.length > 0)) {
      await storeStatement(readStatement(values));
    }
  }

  const account = addressAccount(state, reference);
  const results = isJobOffered(state, HKEKP, reference)
    ? await dialog.runReadJob(HKEKP, { account }, HIEKP, storePage)
    : await dialog.runReadJob(HKEKA, { account, formatCode: PDF_FORMAT_CODE }, HIEKA, storePage);
  if (isJobAnnounced(state, HKQTG)) {
    for (const { receipt } of results) {
      if (receipt?.length) {
        await dialog.runWriteJob(HKQTG, { receipt });
      }
    }
  }
}
