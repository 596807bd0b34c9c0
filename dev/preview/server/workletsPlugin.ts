// Runs Reanimated's Babel plugin on the modules that may contain worklets.

import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

export function createWorkletsPlugin(): Plugin {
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
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
