import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { build } from 'vite';
import { SERVER_BINARY, SERVER_DIRECTORY, VITE_CONFIG_FILE } from './paths';

/** Builds the preview and the dev server once, for all workers. */
export default async function buildTestTargets() {
  await Promise.all([
    build({ configFile: VITE_CONFIG_FILE, logLevel: 'error' }),
    promisify(execFile)('go', ['build', '-o', SERVER_BINARY, './dev'], {
      cwd: SERVER_DIRECTORY,
    }),
  ]);
}
