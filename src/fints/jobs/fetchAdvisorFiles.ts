import type { AdvisorFile } from '../../types/advisorFile';
import { addressAccount } from '../dialog/clientState';
import type { Dialog } from '../dialog/dialog';
import { ADVISOR_LIST_JOB, ADVISOR_LIST_RESULT } from '../segments/advisorFiles';
import type { AccountReference } from '../segments/groups';

export async function fetchAdvisorFiles(
  dialog: Dialog,
  reference: AccountReference,
): Promise<AdvisorFile[]> {
  const account = addressAccount(dialog.session.state, reference);
  const results = await dialog.runReadJob(ADVISOR_LIST_JOB, { account }, ADVISOR_LIST_RESULT);
  return results.map(result => result.file);
}
