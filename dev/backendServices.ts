import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import type { AggregationService } from '../src/platform/aggregationService';
import type { AppServices } from '../src/platform/appServices';
import { createBankDirectory } from '../src/platform/bundledBankDirectory';
import { createRelayAggregationService } from '../src/platform/relayAggregationService';
import { createRelayFintsTransport } from '../src/platform/relayFintsTransport';
import { createRelayPurchaseVerifier } from '../src/platform/relayPurchaseVerifier';
import {
  CHECKOUT_PATH,
  ENVIRONMENT_PATH,
  FUNCTIONS_PATH,
  type DevEnvironment,
} from './devEnvironment';
import { createFakeBilling, type ShowDialog } from './fakes/fakeBilling';

export type BackendServices = Pick<
  AppServices,
  | 'aggregationService'
  | 'bankDirectory'
  | 'billing'
  | 'config'
  | 'fintsTransport'
  | 'purchaseVerifier'
>;

/** A phone reaches only the development server, which therefore serves the fake bank's pages. */
function redirectApprovals(
  service: AggregationService,
  devServerOrigin: string,
): AggregationService {
  return {
    ...service,
    async createConsent(access) {
      const consent = await service.createConsent(access);
      return { ...consent, approvalUrl: devServerOrigin + new URL(consent.approvalUrl).pathname };
    },
  };
}

/** Returns the services that connect the preview or a debug build to the development backend. */
export async function loadBackendServices(
  devServerOrigin: string,
  showDialog: ShowDialog,
): Promise<BackendServices> {
  const { data: environment } = await axios.get<DevEnvironment>(devServerOrigin + ENVIRONMENT_PATH);
  const relayUrl = devServerOrigin + FUNCTIONS_PATH;
  return {
    aggregationService: redirectApprovals(createRelayAggregationService(relayUrl), devServerOrigin),
    bankDirectory: createBankDirectory(environment.banks),
    billing: createFakeBilling(devServerOrigin + CHECKOUT_PATH, AsyncStorage, showDialog),
    config: { ...environment.config, relayUrl },
    fintsTransport: createRelayFintsTransport(relayUrl),
    purchaseVerifier: createRelayPurchaseVerifier(relayUrl),
  };
}
