import { latin1toString } from '@exodus/bytes/single-byte.js';
import { addBankDays } from '../../../src/domain/bankCalendar';
import { addDays } from '../../../src/domain/dates';
import { formatDecimal, sumAmounts } from '../../../src/domain/money';
import { readPain } from '../../../src/formats/pain/readPain';
import type {
  DebitBlock,
  DebitDocumentOrder,
  DebitTerms,
} from '../../../src/types/paymentDocument';
import type { FakeAccount } from '../data/accounts';
import { FAKE_MEMBERS } from '../data/members';
import type { EntryValues } from '../data/series';
import { buildSuccessReply, OrderRejection } from '../protocol/reply';
import { formatAmount, getBinary, getText } from '../protocol/values';
import { getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';

export const MAX_DEBIT_COUNT = 500;

const MIN_BANK_DAY_COUNT = 2;
const MAX_DAY_COUNT = 90;
const RETURN_FEE_MINOR = 3_00;

interface DebitJobDefinition extends Pick<Job, 'code' | 'versions'>, Pick<DebitTerms, 'scheme'> {
  isBatch: boolean;
}

function listParameters({ scheme, isBatch }: DebitJobDefinition, version: number): string[] {
  const codePrefix = scheme === 'CORE' ? '0;0' : '0';
  const leadTimes =
    version === 1
      ? [MIN_BANK_DAY_COUNT, MAX_DAY_COUNT, MIN_BANK_DAY_COUNT, MAX_DAY_COUNT].map(String)
      : [`${codePrefix};${MIN_BANK_DAY_COUNT};130000`, `${codePrefix};${MAX_DAY_COUNT}`];
  return isBatch ? [...leadTimes, String(MAX_DEBIT_COUNT), 'J', 'J'] : leadTimes;
}

async function readOrder(
  context: JobContext,
  { scheme, isBatch }: DebitJobDefinition,
): Promise<{ account: FakeAccount; block: DebitBlock }> {
  const { order, state } = context;
  const account = getOrderAccount(context, 'international', ['current']);
  const descriptorNumber = isBatch ? 4 : 2;
  const bytes = getBinary(order, descriptorNumber + 1);
  const document = await readPain(bytes).catch(() => null);
  if (
    document?.kind !== 'debit' ||
    !latin1toString(bytes).includes(`xmlns="${getText(order, descriptorNumber)}"`)
  ) {
    throw new OrderRejection('9210', 'Die SEPA-Nachricht ist ungültig.');
  }
  const [block] = document.blocks;
  if (
    document.blocks.length > 1 ||
    block.scheme !== scheme ||
    block.owner.iban !== account.iban ||
    block.orders.length > (isBatch ? MAX_DEBIT_COUNT : 1)
  ) {
    throw new OrderRejection('9210', 'Die SEPA-Nachricht passt nicht zum Auftrag.');
  }
  if (isBatch && getText(order, 2) !== formatAmount(sumAmounts(block.orders), 'EUR')) {
    throw new OrderRejection('9210', 'Das Summenfeld stimmt nicht.');
  }
  const today = state.ledger.getToday();
  if (
    block.requestedDate < addBankDays(today, MIN_BANK_DAY_COUNT) ||
    block.requestedDate > addDays(today, MAX_DAY_COUNT)
  ) {
    throw new OrderRejection('9210', 'Die Vorlaufzeit ist nicht eingehalten.');
  }
  return { account, block };
}

function describeDebit(debit: DebitDocumentOrder, block: DebitBlock): EntryValues {
  return {
    amountMinor: debit.amountMinor,
    valueDate: block.requestedDate,
    counterpartyName: debit.counterparty.name,
    counterpartyIban: debit.counterparty.iban,
    purpose: debit.purpose,
    endToEndId: debit.endToEndId,
    mandateId: debit.mandate.id,
    creditorId: block.creditorId,
    bookingText: 'LASTSCHRIFTEINZUG',
  };
}

function listCredits(block: DebitBlock): EntryValues[] {
  if (!block.isBatchBooking) {
    return block.orders.map(debit => describeDebit(debit, block));
  }
  return [
    {
      amountMinor: sumAmounts(block.orders),
      valueDate: block.requestedDate,
      purpose: `Sammellastschrift mit ${block.orders.length} Posten`,
      batchReference: block.id,
      bookingText: 'SAMMEL-LS-EINZUG',
    },
  ];
}

function listReturns(block: DebitBlock): EntryValues[] {
  return block.orders.flatMap(debit => {
    const returnReason = FAKE_MEMBERS.find(
      ({ iban }) => iban === debit.counterparty.iban,
    )?.returnReason;
    const amountMinor = -debit.amountMinor - RETURN_FEE_MINOR;
    return returnReason
      ? {
          ...describeDebit(debit, block),
          amountMinor,
          returnReason,
          bookingText: 'RÜCKLASTSCHRIFT',
        }
      : [];
  });
}

/** Books a collection and its returns at once, so that the next refresh shows them. */
function defineDebitJob(definition: DebitJobDefinition): Job {
  return {
    code: definition.code,
    versions: definition.versions,
    accountKinds: ['current'],
    parameters: version => listParameters(definition, version),
    tanPolicy: {
      async getChallengeSubject(context) {
        const { block } = await readOrder(context, definition);
        return `Lastschrifteinzug über ${formatDecimal(sumAmounts(block.orders), 'EUR', ',')} EUR`;
      },
    },
    async execute(context) {
      const { account, block } = await readOrder(context, definition);
      for (const values of [...listCredits(block), ...listReturns(block)]) {
        context.state.ledger.addBooking(account, values);
      }
      return buildSuccessReply();
    },
  };
}

const CORE_VERSIONS = { musterbank: [1], buergerbank: [1, 2] };
const B2B_VERSIONS = { buergerbank: [1, 2] };

export const DEBIT_JOBS: Job[] = [
  defineDebitJob({ code: 'HKDSE', versions: CORE_VERSIONS, scheme: 'CORE', isBatch: false }),
  defineDebitJob({ code: 'HKDME', versions: CORE_VERSIONS, scheme: 'CORE', isBatch: true }),
  defineDebitJob({ code: 'HKBSE', versions: B2B_VERSIONS, scheme: 'B2B', isBatch: false }),
  defineDebitJob({ code: 'HKBME', versions: B2B_VERSIONS, scheme: 'B2B', isBatch: true }),
];
