import { listAccounts } from '../../database/accountRepository';
import type { Database } from '../../database/database';
import { listLogins } from '../../database/loginRepository';
import { listStatements } from '../../database/statementRepository';
import { areStatementsOffered } from '../../fints/jobs/fetchStatements';
import type { Account } from '../../types/account';
import type { PdfStatement } from '../../types/pdfStatement';
import { groupBy, indexById } from '../../utils/collections';
import { getAccountReference } from '../logins/discoverAccounts';
import { getClientState } from '../logins/runInDialog';

export interface StatementAccount extends Account {
  /** Set if the account is active and its bank offers PDF statements for it. */
  canFetch: boolean;
  /** Newest first. */
  statements: PdfStatement[];
}

export async function listStatementAccounts(database: Database): Promise<StatementAccount[]> {
  const logins = indexById(await listLogins(database));
  const statementsByAccount = groupBy(await listStatements(database), ({ accountId }) => accountId);
  return (await listAccounts(database)).map(account => {
    const login = logins.get(account.loginId ?? '');
    return {
      ...account,
      canFetch:
        login !== undefined &&
        !account.isArchived &&
        areStatementsOffered(getClientState(login), getAccountReference(account)),
      statements: statementsByAccount.get(account.id) ?? [],
    };
  });
}
