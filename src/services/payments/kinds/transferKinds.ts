import { getLocalDate } from '../../../domain/dates';
import { KontorError } from '../../../domain/errors';
import { checkExecutionDate } from '../../../domain/payments/schedules';
import { findJobParameters } from '../../../fints/dialog/bankParameters';
import { addressAccount, isJobOffered } from '../../../fints/dialog/clientState';
import { createJobNotOfferedError } from '../../../fints/dialog/dialog';
import { readInstantOutcome } from '../../../fints/payments/instantStatus';
import {
  HIAUBS,
  HICUMS,
  HIIPZS,
  HKAUB,
  HKCCM,
  HKCCS,
  HKCME,
  HKCUM,
  HKIPZ,
} from '../../../fints/segments/transfers';
import { writeDtazv } from '../../../formats/dtazv/writeDtazv';
import { writeTransfers } from '../../../formats/pain/writeTransfers';
import type { TransferBlock } from '../../../types/paymentDocument';
import { getAccountReference } from '../../logins/discoverAccounts';
import type { OrderKindDefinition } from './orderKind';
import {
  buildTransferBlock,
  buildTransferValues,
  getAccountOwner,
  getJobLimits,
} from './transferDocument';

export const TRANSFER_KIND: OrderKindDefinition<'transfer'> = {
  jobs: [HKCCS],
  flow: 'outgoing',
  async prepareOrder(context, order) {
    return {
      segment: context.dialog.encodeOrder(HKCCS, await buildTransferValues(context, order)),
    };
  },
};

export const INSTANT_KIND: OrderKindDefinition<'instant'> = {
  jobs: [HKIPZ],
  flow: 'outgoing',
  async prepareOrder(context, order) {
    const { dialog } = context;
    const values = await buildTransferValues(context, order, {
      service: 'instant',
      jobDescriptors: findJobParameters(dialog.session.state.bankParameters, HIIPZS)?.descriptors,
    });
    return {
      segment: dialog.encodeOrder(HKIPZ, { ...values, allowsConversion: false }),
      readOutcome: response => readInstantOutcome(dialog, values, response),
    };
  },
};

/** HKCUM reaches the accounts of the same login only. Any other own account needs a transfer. */
export const INTERNAL_KIND: OrderKindDefinition<'internal'> = {
  jobs: [HKCUM, HKCCS],
  flow: 'outgoing',
  async prepareOrder(context, order) {
    const { dialog } = context;
    const { state, bankName } = dialog.session;
    const account = getAccountReference(context.account);
    const { iban } = order.payload.items[0].counterparty;
    const isSameLogin = state.userParameters.accounts.some(candidate => candidate.iban === iban);
    if (isSameLogin && isJobOffered(state, HKCUM, account)) {
      const jobDescriptors = findJobParameters(state.bankParameters, HICUMS)?.descriptors;
      const values = await buildTransferValues(context, order, { jobDescriptors });
      return { segment: dialog.encodeOrder(HKCUM, values) };
    }
    if (!isJobOffered(state, HKCCS, account)) {
      throw createJobNotOfferedError(bankName, HKCCS.code);
    }
    return { segment: dialog.encodeOrder(HKCCS, await buildTransferValues(context, order)) };
  },
};

export const BATCH_KIND: OrderKindDefinition<'batch'> = {
  jobs: [HKCCM],
  flow: 'outgoing',
  async prepareOrder(context, order) {
    const { dialog, today } = context;
    const { executeOn, itemCount, amountMinor, currency, payload } = order;
    const { maxItemCount, allowsSingleBooking } = getJobLimits(
      dialog,
      executeOn ? 'scheduledBatch' : 'batch',
    );
    if (itemCount > maxItemCount) {
      throw new KontorError(
        'payments.batchTooLarge',
        `itemCount ${itemCount} exceeds ${maxItemCount}`,
        { maxItemCount },
      );
    }
    if (executeOn) {
      checkExecutionDate(executeOn, getJobLimits(dialog, 'scheduledBatch').leadTime, today);
    }
    const isBatchBooking = allowsSingleBooking ? (payload.isBatchBooking ?? true) : undefined;
    return {
      segment: dialog.encodeOrder(executeOn ? HKCME : HKCCM, {
        ...(await buildTransferValues(context, order, { isBatchBooking })),
        total: { amountMinor, currency },
        requestsSingleBooking: allowsSingleBooking ? !isBatchBooking : undefined,
      }),
    };
  },
};

export const FOREIGN_KIND: OrderKindDefinition<'foreign'> = {
  jobs: [HKAUB],
  flow: 'outgoing',
  async prepareOrder({ dialog, account, today }, { reference, payload }) {
    const { state } = dialog.session;
    const accountReference = getAccountReference(account);
    const document = writeDtazv({
      owner: { ...getAccountOwner(account), address: payload.ownerAddress },
      account: { ...accountReference, currency: account.currency },
      order: payload.items[0],
      chargeBearer: payload.chargeBearer,
      reference,
      date: today,
    });
    return {
      segment: dialog.encodeOrder(HKAUB, {
        account: addressAccount(state, accountReference),
        manualYear: findJobParameters(state.bankParameters, HIAUBS)?.manualYear,
        document,
      }),
    };
  },
  writeFile(account, order, createdAt) {
    const block: TransferBlock = {
      ...buildTransferBlock(account, order),
      owner: { ...getAccountOwner(account), address: order.payload.ownerAddress },
      requestedDate: getLocalDate(createdAt),
      service: 'foreign',
      chargeBearer: order.payload.chargeBearer,
    };
    return writeTransfers(
      { messageId: order.reference, blocks: [block] },
      { version: 'pain.001.001.09', createdAt },
    );
  },
};
