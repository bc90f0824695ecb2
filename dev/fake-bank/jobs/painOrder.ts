import { latin1toString } from '@exodus/bytes/single-byte.js';
import { formatMoney } from '../../../src/domain/formatting';
import { sumAmounts } from '../../../src/domain/money';
import { readPain } from '../../../src/formats/pain/readPain';
import type { TransferBlock } from '../../../src/types/paymentDocument';
import type { AccountKind, FakeAccount } from '../data/accounts';
import { OrderRejection, type Reply } from '../protocol/reply';
import { getBinary, getText } from '../protocol/values';
import { getOrderAccount } from './accountReference';
import type { Job, JobContext } from './job';

export interface TransferOrder {
  account: FakeAccount;
  block: TransferBlock;
}

interface TransferJobDefinition extends Pick<Job, 'code' | 'versions' | 'parameters'> {
  /** Names the job in the challenge. */
  title: string;
  accountKinds?: AccountKind[];
  isBatch?: boolean;
  skipsPayeeVerification?: boolean;
  /** Runs before the TAN step. */
  checkOrder?(context: JobContext, order: TransferOrder): void;
  executeOrder(context: JobContext, order: TransferOrder): Reply;
}

export const ALL_BANKS = { musterbank: [1], nordbank: [1], buergerbank: [1] };

export function checkFunds({ state }: JobContext, account: FakeAccount, amountMinor: number): void {
  if (amountMinor > state.ledger.getBalance(account) + account.creditLineMinor) {
    throw new OrderRejection('9230', 'Unzureichendes Guthaben des Kontos.');
  }
}

/** Defines a job that carries a pain.001 document and needs a TAN. */
export function defineTransferJob(definition: TransferJobDefinition): Job {
  const { code, versions, parameters, title, isBatch, accountKinds = ['current'] } = definition;
  const descriptorNumber = isBatch ? 4 : 2;

  async function readOrder(context: JobContext): Promise<TransferOrder> {
    const account = getOrderAccount(context, 'international', accountKinds);
    const bytes = getBinary(context.order, descriptorNumber + 1);
    const document = await readPain(bytes).catch(() => null);
    const namespace = `xmlns="${getText(context.order, descriptorNumber)}"`;
    if (document?.kind !== 'transfer' || !latin1toString(bytes).includes(namespace)) {
      throw new OrderRejection('9210', 'Die SEPA-Nachricht ist ungültig.');
    }
    const [block] = document.blocks;
    if (
      document.blocks.length > 1 ||
      (!isBatch && block.orders.length > 1) ||
      block.owner.iban !== account.iban
    ) {
      throw new OrderRejection('9210', 'Die SEPA-Nachricht passt nicht zum Auftrag.');
    }
    definition.checkOrder?.(context, { account, block });
    return { account, block };
  }

  return {
    code,
    versions,
    parameters,
    accountKinds,
    listPayees: definition.skipsPayeeVerification
      ? undefined
      : async context => (await readOrder(context)).block.orders,
    tanPolicy: {
      async getChallengeSubject(context) {
        const { orders } = (await readOrder(context)).block;
        const amount = formatMoney({ amountMinor: sumAmounts(orders), currency: 'EUR' }, 'de');
        return `${title} über ${amount.replace(/[^\d.,]/g, '')} EUR`;
      },
    },
    execute: async context => definition.executeOrder(context, await readOrder(context)),
  };
}
