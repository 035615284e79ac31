import path from 'node:path';
import { defineConfig } from 'vite';
import { devPorts } from '../ports';
import { createProxy } from './proxy';

const root = import.meta.dirname;

// Libraries publish their browser implementations as .web.* files.
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const resolvedExtensions = [
  ...extensions.map((extension) => `.web${extension}`),
  ...extensions,
];

// React Native libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root,
  cacheDir: '../../node_modules/.vite',
  clearScreen: false,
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
    proxy: createProxy(devPorts),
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
