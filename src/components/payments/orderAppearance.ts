import { PALETTE, type Tone } from '../../constants/colours';
import type { OrderKind, OrderStatus } from '../../types/paymentOrder';
import type { IconName } from '../icons/Icon';

export const ORDER_TILES: Record<OrderKind, { icon: IconName; tint: string }> = {
  transfer: { icon: 'send', tint: PALETTE.teal },
  instant: { icon: 'zap', tint: PALETTE.amber },
  scheduled: { icon: 'calendar-clock', tint: PALETTE.blue },
  internal: { icon: 'arrow-left-right', tint: PALETTE.green },
  batch: { icon: 'layers', tint: PALETTE.plum },
  foreign: { icon: 'globe', tint: PALETTE.coral },
  debit: { icon: 'hand-coins', tint: PALETTE.green },
  batchDebit: { icon: 'users', tint: PALETTE.teal },
  standing: { icon: 'repeat', tint: PALETTE.violet },
  standingChange: { icon: 'pencil', tint: PALETTE.violet },
  standingDeletion: { icon: 'trash-2', tint: PALETTE.grey },
  scheduledCancellation: { icon: 'trash-2', tint: PALETTE.grey },
  advisorApproval: { icon: 'briefcase', tint: PALETTE.amber },
};

export const STATUS_APPEARANCES: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'pencil', tone: 'neutral' },
  awaitingTan: { icon: 'clock', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'error' },
  failed: { icon: 'x', tone: 'neutral' },
  unknown: { icon: 'triangle-alert', tone: 'warning' },
  exported: { icon: 'share', tone: 'info' },
};
