import type { PaymentLimits } from '../../types/paymentAccount';
import { findJobParameters } from '../dialog/bankParameters';
import type { ClientState } from '../dialog/clientState';
import { HICDES, HICDNS } from '../segments/standingOrders';
import { HICCMS, HICMES, HICSES } from '../segments/transfers';

export function readPaymentLimits({ bankParameters }: ClientState): PaymentLimits {
  return {
    scheduled: findJobParameters(bankParameters, HICSES),
    batch: findJobParameters(bankParameters, HICCMS),
    scheduledBatch: findJobParameters(bankParameters, HICMES),
    standing: findJobParameters(bankParameters, HICDES),
    standingChange: findJobParameters(bankParameters, HICDNS),
  };
}
