import axios from 'axios';
import { build } from 'esbuild';
import express, { type Express } from 'express';
import { createConnectMiddleware, loadConfig } from 'metro';
import { startLoopbackServer, type LoopbackServer } from './loopbackServer';
import { resolveProjectPath } from './projectPaths';

const PREFERRED_PORT = 8090;
const PREFERRED_FILLED_PORT = 8092;
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const PROGRESS_STEP_MODULE_COUNT = 500;

export interface PreviewServer extends LoopbackServer {
  /** The same preview on a second port, which gives the sample data its own browser storage. */
  filledOrigin: string;
}

/** SQLite's ES module locates its wasm file with `import.meta`, which Metro does not support. */
async function bundleDatabaseWorker(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [resolveProjectPath('dev/preview/databaseWorker.ts')],
    bundle: true,
    format: 'esm',
    write: false,
  });
  return outputFiles[0].text;
}

function createProgressReporter(): { update(event: object): void } {
  let nextReportCount = PROGRESS_STEP_MODULE_COUNT;
  return {
    update(event) {
      if (
        'transformedFileCount' in event &&
        Number(event.transformedFileCount) >= nextReportCount
      ) {
        console.log(`  ${nextReportCount} modules bundled`);
        nextReportCount += PROGRESS_STEP_MODULE_COUNT;
      }
    },
  };
}

export async function startPreviewServer(backendGateway: Express): Promise<PreviewServer> {
  const workerSource = await bundleDatabaseWorker();
  const metroConfig = await loadConfig({
    config: resolveProjectPath('dev/preview/metro.config.js'),
  });
  const metro = await createConnectMiddleware({
    ...metroConfig,
    reporter: createProgressReporter(),
  });

  const app = express();
  app.use(backendGateway);
  app.use(express.static(resolveProjectPath('dev/preview/public')));
  app.use('/static', express.static(resolveProjectPath('assets')));
  app.get('/databaseWorker.js', (_request, response) => response.type('js').send(workerSource));
  app.get('/sqlite3.wasm', (_request, response) =>
    response.sendFile(require.resolve('@evolu/sqlite-wasm/sqlite3.wasm')),
  );
  app.use(metro.middleware);

  const server = await startLoopbackServer(app, PREFERRED_PORT);
  const filledServer = await startLoopbackServer(app, PREFERRED_FILLED_PORT);
  return {
    origin: server.origin,
    filledOrigin: filledServer.origin,
    async stop() {
      await Promise.all([server.stop(), filledServer.stop(), metro.end()]);
    },
  };
}

/** Builds the bundle once, so that the first page load is fast. Rejects with Metro's error. */
export async function buildPreviewBundle(previewOrigin: string): Promise<void> {
  // Unlike `fetch`, axios has no default timeout; a first build can take minutes.
  const response = await axios.get(previewOrigin + BUNDLE_PATH, {
    proxy: false,
    validateStatus: null,
  });
  if (response.status !== 200) {
    throw new Error(`The preview bundle failed to build: ${response.data.message}`);
  }
}
