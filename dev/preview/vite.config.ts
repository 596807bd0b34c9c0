// Vite configuration of the browser preview. Its one alias selects the platform.

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createWorkletsPlugin } from './server/workletsPlugin';

// The .web extensions select the libraries' own browser files. The app has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react(), createWorkletsPlugin()],
  define: {
    __DEV__: process.env.NODE_ENV !== 'production',
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  build: { target: 'esnext', cssMinify: false, reportCompressedSize: false },
});
