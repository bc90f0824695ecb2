interface Stoppable {
  stop(): Promise<void>;
}

/** Registers a starting server for shutdown and returns it. */
export type TrackServer = <Server extends Stoppable>(startup: Promise<Server>) => Promise<Server>;

/** Runs `startServers`, and stops every tracked server on a signal or if `startServers` rejects. */
export function runUntilInterrupted(
  startServers: (trackServer: TrackServer) => Promise<void>,
): void {
  const startups: Promise<Stoppable>[] = [];
  let isStopping = false;

  async function stopServers(error?: unknown): Promise<void> {
    if (isStopping) {
      return;
    }
    isStopping = true;
    if (error) {
      console.error(error);
    }
    await Promise.allSettled(startups.map(async startup => (await startup).stop()));
    process.exit(error ? 1 : 0);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopServers());
  }
  process.on('uncaughtException', stopServers);

  startServers(startup => {
    startups.push(startup);
    return startup;
  }).catch(stopServers);
}
