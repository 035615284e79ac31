import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { preview } from 'vite';
import { SERVER_BINARY, SERVER_DIRECTORY, VITE_CONFIG_FILE } from './paths';

const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 90_000;

interface DevServerPorts {
  apiPort: number;
  controlPort: number;
}

export interface TestServer {
  /** Serves the preview, the API and the control routes. */
  url: string;
  /** Returns what the dev server logged since the previous call. */
  takeLog(): string;
  stop(): Promise<void>;
}

async function isServing({ apiPort, controlPort }: DevServerPorts) {
  const responses = await Promise.allSettled([
    fetch(`http://${HOST}:${apiPort}/v1/health`),
    fetch(`http://${HOST}:${controlPort}/dev/clock`),
  ]);
  return responses.every((response) => response.status === 'fulfilled');
}

async function startDevServer(ports: DevServerPorts) {
  const child = spawn(SERVER_BINARY, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DEV_API_HOST: HOST,
      DEV_DATABASE_NAME: `agaseke_e2e_${randomBytes(6).toString('hex')}`,
      DEV_DATABASE_TEMPORARY: 'true',
    },
  });
  const closed = once(child, 'close');
  const logChunks: string[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => logChunks.push(chunk));
  }

  const takeLog = () => logChunks.splice(0).join('');
  async function stop() {
    child.kill('SIGTERM');
    await closed;
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isServing(ports))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`The dev server did not start:\n${takeLog()}`);
    }
    await sleep(100);
  }
  return { takeLog, stop };
}

/** Starts a dev server on a temporary database, behind the built preview. */
export async function startTestServer(): Promise<TestServer> {
  const ports = {
    apiPort: await getPort({ host: HOST }),
    controlPort: await getPort({ host: HOST }),
  };
  // The dev server and the preview's proxy both read these variables.
  process.env.API_PORT = String(ports.apiPort);
  process.env.CONTROL_PORT = String(ports.controlPort);

  const devServer = await startDevServer(ports);
  const previewPort = await getPort({ host: HOST });
  const previewServer = await preview({
    configFile: VITE_CONFIG_FILE,
    logLevel: 'silent',
    preview: { port: previewPort },
  });

  return {
    url: `http://${HOST}:${previewPort}`,
    takeLog: devServer.takeLog,
    async stop() {
      await devServer.stop();
      await previewServer.close();
    },
  };
}
