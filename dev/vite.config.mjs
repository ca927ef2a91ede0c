import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

// `.web.js` selects the web builds that UI libraries ship.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

// Some React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

/** Runs the Babel plugin that Metro runs, which Reanimated needs on the web too. */
const workletsPlugin = {
  name: 'worklets',
  async transform(code, id) {
    const isCandidate = /\.m?jsx?$/.test(id) && !id.includes('/.vite/');
    if (!isCandidate || !/react-native-reanimated|['"]worklet['"]/.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx']},
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return {code: result.code, map: result.map};
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {rolldownOptions: {moduleTypes}},
  server: {host: '127.0.0.1'},
}));
