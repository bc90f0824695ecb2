import axios from 'axios';
import type { AppServices } from '../src/platform/appServices';
import { createBankDirectory } from '../src/platform/bundledBankDirectory';
import { createRelayFintsTransport } from '../src/platform/relayFintsTransport';
import { ENVIRONMENT_PATH, FUNCTIONS_PATH, type DevEnvironment } from './devEnvironment';

export type BackendServices = Pick<AppServices, 'bankDirectory' | 'config' | 'fintsTransport'>;

/** Returns the services that connect the preview or a debug build to the development backend. */
export async function loadBackendServices(devServerOrigin: string): Promise<BackendServices> {
  const { data: environment } = await axios.get<DevEnvironment>(devServerOrigin + ENVIRONMENT_PATH);
  const relayUrl = devServerOrigin + FUNCTIONS_PATH;
  return {
    bankDirectory: createBankDirectory(environment.banks),
    config: { ...environment.config, relayUrl },
    fintsTransport: createRelayFintsTransport(relayUrl),
  };
}
