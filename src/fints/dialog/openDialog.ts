import { HKIDN, HKVVB } from '../segments/administration';
import type { SegmentContent } from '../syntax/segment';
import type { TanMethod } from '../tan/tanMethods';
import { Dialog } from './dialog';
import { MessageChannel } from './messageChannel';
import type { BankSession } from './bankSession';
import { buildTanRequest, completeTanStep } from './tanStep';

const SYSTEM_ID_REQUIRED = 1;
const DEFAULT_LANGUAGE = 0;
const MAX_PRODUCT_VERSION_LENGTH = 5;

export interface DialogOptions {
  tanMethod: TanMethod | null;
  /** The job that HKTAN names. `HKTAB` opens a dialog that needs no TAN medium. */
  tanJobCode?: string;
  extraSegments?: SegmentContent[];
}

function buildIdentification({ state, product }: BankSession): SegmentContent[] {
  return [
    HKIDN.encode({
      bankCode: state.bankCode,
      customerId: state.customerId ?? state.userId,
      systemId: state.systemId,
      systemIdStatus: SYSTEM_ID_REQUIRED,
    }),
    HKVVB.encode({
      bankParameterVersion: state.bankParameters.version,
      userParameterVersion: state.userParameters.version,
      language: DEFAULT_LANGUAGE,
      productId: product.id,
      productVersion: product.version.slice(0, MAX_PRODUCT_VERSION_LENGTH),
    }),
  ];
}

/** Initialises a dialog, with strong authentication if the bank asks. The caller closes it. */
export async function openDialog(session: BankSession, options: DialogOptions): Promise<Dialog> {
  const { tanMethod, tanJobCode = HKIDN.code, extraSegments = [] } = options;
  const connection = await session.transport.connect(session.address);
  const channel = new MessageChannel(session, connection, tanMethod);
  try {
    const response = await channel.sendMessage([
      ...buildIdentification(session),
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
