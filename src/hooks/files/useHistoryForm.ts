import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { compareIdentities } from '../../domain/accountIdentity';
import { KontorError } from '../../domain/errors';
import { parseAmountInput } from '../../domain/money';
import { type FileAccount, findMatchingAccount } from '../../services/import/fileAccounts';
import type { HistoryAssignment } from '../../services/import/importHistory';
import {
  assertSameCurrency,
  OPENING_MODES,
  type OpeningMode,
} from '../../services/import/previewHistory';
import type { Account } from '../../types/account';
import { useFieldSchemas } from '../useFieldSchemas';
import { useLanguage } from '../useFormatters';
import { useSchemaForm } from '../useSchemaForm';

/** The values of `target` that are no account ID. */
export const NEW_ACCOUNT = 'new';
export const NO_ACCOUNT = 'none';

/** The user's choices for one `FileAccount`. */
interface SectionValues {
  target: string;
  name: string;
  closingBalanceMinor: string;
  openingMode: OpeningMode | null;
}

export type HistoryForm = UseFormReturn<
  { sections: SectionValues[] },
  unknown,
  HistoryAssignment[]
>;

export interface HistoryFormOptions {
  fileAccounts: FileAccount[];
  accounts: Account[];
  /** The account from which the user started the import. */
  preferredAccount: Account | undefined;
}

/** Returns `''` if nothing indicates an account, so that the user has to choose. */
function suggestTarget(
  fileAccount: FileAccount,
  { fileAccounts, accounts, preferredAccount }: HistoryFormOptions,
): string {
  const { currency, iban, number } = fileAccount;
  const match = findMatchingAccount(fileAccount, accounts);
  if (match) {
    return match.id;
  }
  if (preferredAccount) {
    const fitsPreferred =
      currency === preferredAccount.currency &&
      compareIdentities(fileAccount, preferredAccount) !== 'different';
    return fitsPreferred || fileAccounts.length === 1 ? preferredAccount.id : '';
  }
  const hasCandidate = accounts.some(
    account =>
      account.currency === currency &&
      (!(iban ?? number) ||
        (account.type !== 'cash' && compareIdentities(fileAccount, account) === 'unknown')),
  );
  return hasCandidate ? '' : NEW_ACCOUNT;
}

export function useHistoryForm(
  options: HistoryFormOptions,
  getDefaultName: (fileAccount: FileAccount) => string,
): HistoryForm {
  const { fileAccounts, accounts } = options;
  const schemas = useFieldSchemas();
  const language = useLanguage();

  function checkTarget(target: string, fileAccount: FileAccount, earlier: SectionValues[]): string {
    const account = accounts.find(({ id }) => id === target);
    if (target === '') {
      throw new KontorError('files.targetMissing', 'target is empty');
    }
    if (account) {
      assertSameCurrency(fileAccount, account);
    }
    if (account && earlier.some(section => section.target === target)) {
      throw new KontorError('files.targetRepeated', `target ${target} is chosen twice`);
    }
    return target;
  }

  function buildSectionSchema(
    sections: SectionValues[],
    index: number,
  ): z.ZodType<HistoryAssignment[], SectionValues> {
    const fileAccount = fileAccounts[index];
    const isNew = sections[index].target === NEW_ACCOUNT;
    return z
      .object({
        target: schemas.buildParsed(target =>
          checkTarget(target, fileAccount, sections.slice(0, index)),
        ),
        name: isNew ? schemas.requiredText : z.string(),
        closingBalanceMinor: schemas.buildOptional(text =>
          isNew ? parseAmountInput(text, fileAccount.currency, language) : null,
        ),
        openingMode: z.enum(OPENING_MODES).nullable(),
      })
      .transform(({ target, openingMode, ...newTarget }) =>
        target === NO_ACCOUNT
          ? []
          : [{ fileAccount, target: isNew ? newTarget : { accountId: target, openingMode } }],
      );
  }

  const defaultSections = fileAccounts.map((fileAccount): SectionValues => ({
    target: suggestTarget(fileAccount, options),
    name: getDefaultName(fileAccount),
    closingBalanceMinor: '',
    openingMode: null,
  }));
  return useSchemaForm({ sections: defaultSections }, ({ sections }) => {
    const [first, ...others] = sections.map((_, index) => buildSectionSchema(sections, index));
    return z
      .object({ sections: z.tuple([first, ...others]) })
      .transform(values => values.sections.flat());
  });
}
