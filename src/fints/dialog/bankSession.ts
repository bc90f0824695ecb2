import type { DiagnosticLog } from '../../domain/diagnosticLog';
import type { Clock } from '../../platform/clock';
import type { FintsTransport } from '../../platform/fintsTransport';
import type { SecurityProfile } from '../security/securityProfile';
import type { TanPrompts } from '../tan/tanPrompts';
import type { ClientState } from './clientState';

/** Everything that the dialogs of one login need. */
export interface BankSession {
  /** Replaced as responses arrive. The caller stores it afterwards, also after a failure. */
  state: ClientState;
  readonly bankName: string;
  /** The address that a bank announces in HIKOM is ignored: it must not redirect the PIN. */
  readonly address: string;
  readonly product: { id: string; version: string };
  readonly security: SecurityProfile;
  prompts: TanPrompts;
  readonly transport: FintsTransport;
  readonly clock: Clock;
  readonly log: DiagnosticLog;
}

/** What a dialog without a signature needs. */
export type AnonymousSession = Omit<BankSession, 'security'>;
