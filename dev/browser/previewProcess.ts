import { spawn } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../server/projectPaths';

export interface PreviewProcess {
  url: string;
  stop(): Promise<void>;
}

/** Runs the program behind `npm run dev`, unless `runningUrl` names a preview to reuse. */
export function startPreviewProcess(runningUrl?: string): Promise<PreviewProcess> {
  if (runningUrl) {
    return Promise.resolve({ url: runningUrl, async stop() {} });
  }
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server/runDevServers.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'development', JEST_WORKER_ID: undefined },
  });
  const termination = new Promise(resolve => child.on('exit', resolve));

  async function stop(): Promise<void> {
    child.kill('SIGINT');
    await termination;
  }

  return new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', chunk => (output += chunk));
    child.stdout.on('data', chunk => {
      output += chunk;
      const url = /Kontor is running at (\S+)\n/.exec(output)?.[1];
      if (url) {
        resolve({ url, stop });
      }
    });
    child.on('close', exitCode =>
      reject(new Error(`The dev servers exited with code ${exitCode}:\n${output}`)),
    );
  });
}
