import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their own browser builds under the .web extensions.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;
const WORKLET_PATTERN = /react-native-reanimated|['"]worklet['"]/;

/** Runs Reanimated's Babel plugin, as Metro does, on the files that need it. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  async transform(code, id) {
    const isSource = /\.(js|tsx?)$/.test(id) && !id.includes('/vite-cache/');
    if (!isSource || !WORKLET_PATTERN.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
      },
      plugins: ['react-native-worklets/plugin'],
    });
    return {code: result!.code!, map: result!.map};
  },
});

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../../out/vite-cache',
  plugins: [createWorkletsPlugin()],
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  server: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.API_URL,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [createWorkletsPlugin()],
    },
  },
  build: {
    outDir: '../../out/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes},
  },
}));
