import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {transformWithOxc} from 'vite';
import aliases from '../../aliases.js';

// Libraries ship their browser builds as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const isProjectSource = id =>
  id.endsWith('.js') && !id.includes('/node_modules/');

const jsxPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    isProjectSource(id) ? transformWithOxc(code, id, {lang: 'jsx'}) : null,
};

// react-native-zoom-toolkit ships its worklets uncompiled, and relies on Metro to compile them.
const canHaveWorklets = (code, id) =>
  (isProjectSource(id) || id.includes('/react-native-zoom-toolkit/')) &&
  /worklet|react-native-(reanimated|gesture-handler)/.test(code);

const workletsPlugin = {
  name: 'worklets',
  transform: (code, id) =>
    canHaveWorklets(code, id)
      ? transformAsync(code, {
          filename: id,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: ['react-native-worklets/plugin'],
        }).then(result => ({code: result.code, map: result.map}))
      : null,
};

/** Returns the preview's Vite configuration. `mode` is 'development' or 'production'. */
export const createViteConfig = mode => ({
  configFile: false,
  mode,
  root: fileURLToPath(new URL('.', import.meta.url)),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [jsxPlugin, workletsPlugin],
  define: {global: 'globalThis', __DEV__: String(mode === 'development')},
  resolve: {
    extensions: EXTENSIONS,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...Object.entries(aliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin],
      resolve: {extensions: EXTENSIONS},
      moduleTypes: {'.js': 'jsx'},
    },
  },
  build: {
    emptyOutDir: true,
    minify: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      // Libraries mark modules with 'use client', which has no meaning here.
      checks: {moduleLevelDirective: false},
    },
  },
});
