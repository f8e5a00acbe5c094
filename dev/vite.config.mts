import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// The libraries ship their browser variants as *.web.* files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const APP_SOURCE = /^(?!.*node_modules).*\.tsx?$/;
const ANIMATION_LIBRARY_SOURCE =
  /node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|worklets)\/.*\.js$/;

/** Applies the worklets Babel plugin, as Metro does. */
function compileWorklets(sourcePattern: RegExp): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: sourcePattern, code: /worklet|reanimated|Gesture/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    define,
    plugins: [
      compileWorklets(APP_SOURCE),
      compileWorklets(ANIMATION_LIBRARY_SOURCE),
      react(),
    ],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      // Pre-bundling would separate it from its .wasm file.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        transform: { define },
        plugins: [compileWorklets(ANIMATION_LIBRARY_SOURCE)],
      },
    },
  };
});
