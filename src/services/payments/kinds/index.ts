import type { OrderKind } from '../../../types/paymentOrder';
import { ADVISOR_APPROVAL_KIND } from '../../advisor/advisorKind';
import { BATCH_DEBIT_KIND, DEBIT_KIND } from '../../debits/debitKind';
import type { OrderKindDefinition } from './orderKind';
import {
  SCHEDULED_CANCELLATION_KIND,
  SCHEDULED_KIND,
  STANDING_CHANGE_KIND,
  STANDING_DELETION_KIND,
  STANDING_KIND,
} from './plannedKinds';
import {
  BATCH_KIND,
  FOREIGN_KIND,
  INSTANT_KIND,
  INTERNAL_KIND,
  TRANSFER_KIND,
} from './transferKinds';

const KIND_DEFINITIONS: { [Kind in OrderKind]: OrderKindDefinition<Kind> } = {
  transfer: TRANSFER_KIND,
  instant: INSTANT_KIND,
  scheduled: SCHEDULED_KIND,
  internal: INTERNAL_KIND,
  batch: BATCH_KIND,
  foreign: FOREIGN_KIND,
  debit: DEBIT_KIND,
  batchDebit: BATCH_DEBIT_KIND,
  standing: STANDING_KIND,
  standingChange: STANDING_CHANGE_KIND,
  standingDeletion: STANDING_DELETION_KIND,
  scheduledCancellation: SCHEDULED_CANCELLATION_KIND,
  advisorApproval: ADVISOR_APPROVAL_KIND,
};

export const ORDER_KINDS = Object.keys(KIND_DEFINITIONS) as OrderKind[];

export function getKindDefinition<Kind extends OrderKind>(kind: Kind): OrderKindDefinition<Kind> {
  return KIND_DEFINITIONS[kind];
}
