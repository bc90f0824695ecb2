import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startBackend } from './backend';
import { startLoopbackServer } from './loopbackServer';
import { runUntilInterrupted } from './runUntilInterrupted';
import { formatTestLogins } from './testLoginTable';

const PREFERRED_METRO_PORT = 8081;

interface CliProcess {
  exitCode: Promise<number | null>;
  stop(): Promise<void>;
}

async function startReactNativeCli(
  cliArguments: string[],
  environment: NodeJS.ProcessEnv = {},
): Promise<CliProcess> {
  const child = spawn('react-native', cliArguments, {
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  await once(child, 'spawn');
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  return {
    exitCode,
    async stop() {
      child.kill();
      await exitCode;
    },
  };
}

runUntilInterrupted(async trackServer => {
  const [platform, ...buildArguments] = process.argv.slice(2);

  console.log('Starting the fake banks, the fake store and the Functions emulator');
  const backend = await trackServer(startBackend());
  const gateway = await trackServer(startLoopbackServer(backend.gateway));

  const portOption = `--port=${await getPort({ port: PREFERRED_METRO_PORT })}`;
  await trackServer(
    startReactNativeCli(['start', '--config=dev/metro.config.js', portOption], {
      BACKEND_ORIGIN: gateway.origin,
    }),
  );
  const build = await trackServer(
    startReactNativeCli([`run-${platform}`, '--no-packager', portOption, ...buildArguments]),
  );
  const exitCode = await build.exitCode;
  if (exitCode !== 0) {
    throw new Error(`react-native run-${platform} exited with code ${exitCode}`);
  }
  console.log(`\n${formatTestLogins()}\n\nPress Ctrl-C to stop.`);
});
