import { listAdvisorLists, replaceAdvisorList } from '../../database/advisorRepository';
import type { Database } from '../../database/database';
import { deleteDraft, listOrdersBySource } from '../../database/orderRepository';
import { fetchAdvisorFiles } from '../../fints/jobs/fetchAdvisorFiles';
import type { Account } from '../../types/account';
import type { AdvisorFile } from '../../types/advisorFile';
import type { PaymentAccount } from '../../types/paymentAccount';
import type { OrderSummary } from '../../types/paymentOrder';
import type { Timestamp } from '../../types/primitives';
import { groupBy } from '../../utils/collections';
import { getAccountReference } from '../logins/discoverAccounts';
import { runInDialog, type DialogContext } from '../logins/runInDialog';
import { saveDraft, type OrderContext } from '../payments/drafts';
import { listPaymentAccounts } from '../payments/paymentAccounts';
import { getFileKey } from './advisorKind';

export interface AdvisorAccount {
  account: Account;
  /** `null` until the bank has been asked. */
  fetchedAt: Timestamp | null;
  entries: { file: AdvisorFile; order: OrderSummary | null }[];
}

export interface AdvisorOverview {
  accounts: AdvisorAccount[];
  /** The connected banks at which Kontor cannot approve files. */
  unsupportedBankNames: string[];
}

function getSourceKey(accountId: string, file?: AdvisorFile): string {
  return `advisor:${accountId}:${file ? getFileKey(file) : ''}`;
}

function offersApproval(account: PaymentAccount): boolean {
  return account.offeredKinds.includes('advisorApproval');
}

/** Returns the draft for `file`, or the approval that the bank has or may have accepted. */
async function findCurrentOrder(
  database: Database,
  accountId: string,
  file: AdvisorFile,
): Promise<OrderSummary | null> {
  const orders = await listOrdersBySource(database, getSourceKey(accountId, file));
  return orders.find(({ status }) => status !== 'failed' && status !== 'rejected') ?? null;
}

export async function loadAdvisorOverview({ database }: OrderContext): Promise<AdvisorOverview> {
  const paymentAccounts = await listPaymentAccounts(database);
  const lists = await listAdvisorLists(database);
  const accounts: AdvisorAccount[] = [];
  for (const account of paymentAccounts.filter(offersApproval)) {
    const list = lists.find(({ id }) => id === account.id);
    const entries = await Promise.all(
      (list?.files ?? []).map(async file => ({
        file,
        order: await findCurrentOrder(database, account.id, file),
      })),
    );
    accounts.push({ account, entries, fetchedAt: list?.fetchedAt ?? null });
  }
  const unsupportedBankNames = [...groupBy(paymentAccounts, account => account.bankName ?? '')]
    .filter(([, bankAccounts]) => !bankAccounts.some(offersApproval))
    .map(([bankName]) => bankName);
  return { accounts, unsupportedBankNames };
}

/** Stores the list, and deletes the drafts for files that have left it. */
function storeFiles(
  { database, clock }: OrderContext,
  accountId: string,
  files: AdvisorFile[],
): Promise<void> {
  const sourceKeys = new Set<string | null>(files.map(file => getSourceKey(accountId, file)));
  return database.runAtomically(async scope => {
    await replaceAdvisorList(scope, { id: accountId, files, fetchedAt: clock.getTimestamp() });
    for (const order of await listOrdersBySource(scope, getSourceKey(accountId))) {
      if (order.status === 'draft' && !sourceKeys.has(order.sourceKey)) {
        await deleteDraft(scope, order.id);
      }
    }
  });
}

/** Fetches the pending files of all banks. One bank's failure does not stop the others. */
export async function refreshAdvisorFiles(context: DialogContext): Promise<void> {
  const accounts = (await listPaymentAccounts(context.database)).filter(offersApproval);
  const fetches = [...groupBy(accounts, account => account.loginId ?? '')].map(
    ([loginId, loginAccounts]) =>
      runInDialog(context, loginId, async dialog => {
        for (const account of loginAccounts) {
          await storeFiles(
            context,
            account.id,
            await fetchAdvisorFiles(dialog, getAccountReference(account)),
          );
        }
      }),
  );
  const failure = (await Promise.allSettled(fetches)).find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}

/** Returns the ID of the file's current order, or of a new draft that approves it. */
export function openAdvisorFile(
  context: OrderContext,
  { accountId, file }: { accountId: string; file: AdvisorFile },
): Promise<string> {
  return context.database.runAtomically(async database => {
    const order = await findCurrentOrder(database, accountId, file);
    if (order) {
      return order.id;
    }
    return saveDraft(
      { ...context, database },
      {
        kind: 'advisorApproval',
        accountId,
        executeOn: file.executeOn,
        payload: { items: [], file },
        sourceKey: getSourceKey(accountId, file),
      },
    );
  });
}
