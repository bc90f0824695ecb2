import { HKIDN, HKVVB } from '../segments/administration';
import type { SegmentContent } from '../syntax/segment';
import type { TanMethod } from '../tan/tanMethods';
import { Dialog } from './dialog';
import { MessageChannel } from './messageChannel';
import type { BankResponse } from './bankResponse';
import type { AnonymousSession, BankSession } from './bankSession';
import { buildTanRequest, completeTanStep } from './tanStep';

export const SYSTEM_ID_STATUS = { unused: 0, required: 1 } as const;

const DEFAULT_LANGUAGE = 0;
const MAX_PRODUCT_VERSION_LENGTH = 5;

export interface DialogOptions {
  tanMethod: TanMethod | null;
  /** The job that HKTAN names. `HKTAB` opens a dialog that needs no TAN medium. */
  tanJobCode?: string;
  extraSegments?: SegmentContent[];
}

export function buildIdentification({ state, security }: BankSession): SegmentContent {
  return HKIDN.encode({
    bankCode: state.bankCode,
    customerId: state.customerId ?? state.userId,
    systemId: state.systemId,
    systemIdStatus: security.usesSystemId ? SYSTEM_ID_STATUS.required : SYSTEM_ID_STATUS.unused,
  });
}

export function buildPreparation({ state, product }: AnonymousSession): SegmentContent {
  return HKVVB.encode({
    bankParameterVersion: state.bankParameters.version,
    userParameterVersion: state.userParameters.version,
    language: DEFAULT_LANGUAGE,
    productId: product.id,
    productVersion: product.version.slice(0, MAX_PRODUCT_VERSION_LENGTH),
  });
}

/** Runs a dialog whose first message, `segments`, is its only one before HKEND. */
export async function runSingleMessageDialog(
  session: BankSession,
  segments: SegmentContent[],
): Promise<BankResponse> {
  const connection = await session.transport.connect(session.address);
  const channel = new MessageChannel(session, connection, null);
  return channel.sendMessage(segments).finally(() => channel.close());
}

/** Initialises a dialog, with strong authentication if the bank asks. The caller closes it. */
export async function openDialog(session: BankSession, options: DialogOptions): Promise<Dialog> {
  const { tanMethod, tanJobCode = HKIDN.code, extraSegments = [] } = options;
  const connection = await session.transport.connect(session.address);
  const channel = new MessageChannel(session, connection, tanMethod);
  try {
    const response = await channel.sendMessage([
      buildIdentification(session),
      buildPreparation(session),
      ...buildTanRequest(channel, tanJobCode),
      ...extraSegments,
    ]);
    await completeTanStep(channel, response);
    return new Dialog(channel);
  } catch (error) {
    await channel.close();
    throw error;
  }
}
