import path from 'node:path';
import { createLogger, defineConfig, type Logger } from 'vite';
import { devPorts } from '../ports.mts';

const root = import.meta.dirname;

// Libraries publish their browser implementations as .web.* files.
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const resolvedExtensions = [
  ...extensions.map((extension) => `.web${extension}`),
  ...extensions,
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Omits refused proxy connections: the panel polls while the server compiles. */
function createQuietLogger(): Logger {
  const logger = createLogger();
  const logError = logger.error;
  logger.error = (message, options) => {
    if (!message.includes('ECONNREFUSED')) {
      logError(message, options);
    }
  };
  return logger;
}

export default defineConfig(({ command, isPreview, mode }) => ({
  root,
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
  customLogger:
    command === 'serve' && !isPreview ? createQuietLogger() : undefined,
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: resolvedExtensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      resolve: { extensions: resolvedExtensions },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(devPorts.previewPort),
    strictPort: true,
    proxy: {
      '/v1/': { target: `http://127.0.0.1:${devPorts.apiPort}`, ws: true },
      '/dev/': { target: `http://127.0.0.1:${devPorts.controlPort}` },
    },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {
      input: [path.join(root, 'index.html'), path.join(root, 'app.html')],
      moduleTypes,
    },
  },
}));
