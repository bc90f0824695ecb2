import { getIsoNamespace } from '../../../src/formats/xml/buildXml';
import { listAccounts } from '../data/accounts';
import { buildSegment, buildSuccessReply, type Reply } from '../protocol/reply';
import { formatAmount, formatBalance } from '../protocol/values';
import {
  formatInternationalAccount,
  formatNationalAccount,
  getOrderAccount,
} from './accountReference';
import { IBAN_ACCOUNT_KINDS, type Job, type JobContext } from './job';

const PAIN_VERSIONS = ['pain.001.001.03', 'pain.001.001.09', 'pain.008.001.02', 'pain.008.001.08'];

function answerSepaAccounts({ dialog, order }: JobContext): Reply {
  const accounts = listAccounts(dialog.bank.id)
    .filter(account => account.iban)
    .map(account => ['J', ...formatInternationalAccount(account)]);
  return buildSuccessReply(buildSegment('HISPA', order.version, accounts));
}

function answerBalance(context: JobContext): Reply {
  const { version } = context.order;
  const { ledger } = context.state;
  const isNational = version < 7;
  const account = getOrderAccount(
    context,
    isNational ? 'national' : 'international',
    IBAN_ACCOUNT_KINDS,
  );
  const { currency, creditLineMinor } = account;
  const balanceMinor = ledger.getBalance(account);
  const availableMinor = Math.max(0, balanceMinor + creditLineMinor);
  const limits = creditLineMinor > 0 ? [creditLineMinor, availableMinor] : [];
  return buildSuccessReply(
    buildSegment('HISAL', version, [
      isNational ? formatNationalAccount(account) : formatInternationalAccount(account),
      account.productName,
      currency,
      formatBalance(balanceMinor, currency, ledger.getToday()),
      '',
      ...limits.map(amountMinor => [formatAmount(amountMinor, currency), currency]),
    ]),
  );
}

function answerTanMedia({ dialog, order }: JobContext): Reply {
  // Class and status, ten unused members, and the name as member 13.
  const media = dialog.bank.tanMediumNames.map(name => ['G', '1', ...Array(10).fill(''), name]);
  return buildSuccessReply(buildSegment('HITAB', order.version, ['0', ...media]));
}

export const ACCOUNT_JOBS: Job[] = [
  {
    code: 'HKSPA',
    versions: { musterbank: [1], nordbank: [1], buergerbank: [1] },
    accountKinds: IBAN_ACCOUNT_KINDS,
    parameters: ['J', 'J', 'N', ...PAIN_VERSIONS.map(getIsoNamespace)],
    tanPolicy: 'none',
    execute: answerSepaAccounts,
  },
  {
    code: 'HKSAL',
    versions: { musterbank: [6, 7], nordbank: [5], buergerbank: [6, 7] },
    accountKinds: IBAN_ACCOUNT_KINDS,
    tanPolicy: 'none',
    execute: answerBalance,
  },
  {
    code: 'HKTAB',
    versions: { buergerbank: [4] },
    accountKinds: [],
    tanPolicy: 'none',
    execute: answerTanMedia,
  },
];
