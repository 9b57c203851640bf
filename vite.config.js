import { defineConfig, transformWithOxc } from 'vite';
import { offlineApp } from './web/plugins/offlineApp.js';

const extensions = ['.web.js', '.web.ts', '.web.tsx', '.js', '.mjs', '.ts', '.tsx', '.json'];
const JSX_IN_JS = /^(?!.*node_modules).*\.js$|node_modules\/react-native-[^/]+\/.*\.js$/;

// React Native code keeps JSX in .js files.
const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: JSX_IN_JS, code: /<\/|\/>/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx', jsx: { runtime: 'automatic' } }),
  },
};

export default defineConfig({
  root: 'web',
  plugins: [jsxInJs, offlineApp()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      // One copy of moment: its locales load the CommonJS build.
      { find: /^moment$/, replacement: 'moment/moment.js' },
    ],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      // Libraries carry server-component directives and probe for optional exports; neither concerns us.
      onLog: (level, log, print) => log.id?.includes('node_modules') || print(level, log),
    },
  },
});
