import { KontorError } from '../../domain/errors';
import { addressAccount } from '../../fints/dialog/clientState';
import { fetchAdvisorFiles } from '../../fints/jobs/fetchAdvisorFiles';
import { ADVISOR_APPROVAL_JOB } from '../../fints/segments/advisorFiles';
import type { AdvisorFile } from '../../types/advisorFile';
import { getAccountReference } from '../logins/discoverAccounts';
import type { OrderKindDefinition } from '../payments/kinds/orderKind';

/** Identifies a file together with the terms that the user sees. */
export function getFileKey(file: AdvisorFile): string {
  const { fileId, submitterName, kind, itemCount, amountMinor, currency, executeOn } = file;
  return JSON.stringify([fileId, submitterName, kind, itemCount, amountMinor, currency, executeOn]);
}

export const ADVISOR_APPROVAL_KIND: OrderKindDefinition<'advisorApproval'> = {
  jobs: [ADVISOR_APPROVAL_JOB],
  flow: 'none',
  summarisePayload: ({ file: { itemCount, amountMinor, currency, submitterName } }) => ({
    itemCount,
    amountMinor,
    currency,
    counterpartyName: submitterName,
  }),
  async prepareOrder({ dialog, account }, { id, payload: { file } }) {
    const reference = getAccountReference(account);
    const pendingFiles = await fetchAdvisorFiles(dialog, reference);
    if (!pendingFiles.map(getFileKey).includes(getFileKey(file))) {
      throw new KontorError(
        'advisor.fileChanged',
        `the bank does not list the file of order ${id}`,
      );
    }
    const values = { account: addressAccount(dialog.session.state, reference), file };
    return { segment: dialog.encodeOrder(ADVISOR_APPROVAL_JOB, values) };
  },
};
