import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'build/dev-server');
export const VITE_CONFIG_FILE = path.join(
  ROOT_DIRECTORY,
  'dev/preview/vite.config.mts'
);
