// Vite configuration of the browser preview. Its one alias selects the platform.

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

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

/** Runs Reanimated's Babel plugin on the modules that may contain worklets. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /(packages\/mobile|reanimated-carousel|@gorhom)\/.*\.[jt]sx?$/,
        code: /worklet|reanimated|gesture-handler/i,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            [
              'react-native-worklets/plugin',
              { disableSourceMaps: true, omitNativeOnlyData: true },
            ],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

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
