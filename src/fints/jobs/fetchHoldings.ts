import { readMt535, type DepotStatement } from '../../formats/mt535/readMt535';
import { concatenateBytes } from '../../utils/concatenateBytes';
import type { Dialog } from '../dialog/dialog';
import { HIWPD, HKWPD } from '../segments/depot';
import type { AccountReference } from '../segments/groups';

export type DepotHoldings = Pick<DepotStatement, 'holdings' | 'total'>;

export async function fetchHoldings(
  dialog: Dialog,
  account: AccountReference,
): Promise<DepotHoldings> {
  const pages = await dialog.runReadJob(HKWPD, { account }, HIWPD);
  const content = concatenateBytes(pages.map(page => page.statement));
  return content.length === 0 ? { holdings: [], total: null } : readMt535(content);
}
