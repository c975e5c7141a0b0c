import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const { API_PORT = '8000', PREVIEW_PORT = '5173' } = process.env;
const WORKLET_SOURCE =
  /['"]worklet['"]|react-native-(reanimated|gesture-handler|worklets)/;

/** Compiles worklets in app and library code; without it, animations silently do nothing. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (
      !/\.js$/.test(id) ||
      id.includes('/.vite/') ||
      !WORKLET_SOURCE.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      parserOpts: { plugins: ['jsx'] },
      plugins: ['react-native-worklets/plugin'],
      sourceMaps: true,
    });
    return { code: result.code, map: result.map };
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: `../../node_modules/.vite/${PREVIEW_PORT}`,
  clearScreen: false,
  plugins: [workletsPlugin, rnw()],
  // Makes moment and its Turkish locale resolve to one instance.
  resolve: { mainFields: ['browser', 'module', 'main'] },
  optimizeDeps: { rolldownOptions: { plugins: [workletsPlugin] } },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${API_PORT}`,
        ws: true,
        rewrite: path => path.replace(/^\/api/, ''),
      },
    },
  },
});
