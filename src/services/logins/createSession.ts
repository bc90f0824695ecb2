import type { AnonymousSession } from '../../fints/dialog/bankSession';
import type { ClientState } from '../../fints/dialog/clientState';
import type { FintsTransport } from '../../platform/fintsTransport';
import type { LoginDetails } from '../../types/login';
import { createTanPrompts } from './createTanPrompts';
import type { DialogContext } from './runInDialog';

export type SessionTarget = Pick<LoginDetails, 'bankName' | 'address' | 'securityMethod'>;

/** Every URL goes through the relay. Only keys may reach a bare host name over TCP. */
export function selectTransport(
  context: Pick<DialogContext, 'fintsTransport' | 'tcpTransport'>,
  { address, securityMethod }: Omit<SessionTarget, 'bankName'>,
): FintsTransport {
  const usesRelay = securityMethod === 'pinTan' || address.includes('://');
  return usesRelay ? context.fintsTransport : context.tcpTransport;
}

export function createAnonymousSession(
  context: DialogContext,
  target: SessionTarget,
  state: ClientState,
): AnonymousSession {
  return {
    state,
    bankName: target.bankName,
    address: target.address,
    product: { id: context.config.fintsProductId, version: context.config.appVersion },
    prompts: createTanPrompts(context.promptQueue, target.bankName),
    transport: selectTransport(context, target),
    clock: context.clock,
    log: context.log,
  };
}
