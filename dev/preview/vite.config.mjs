import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, transformWithOxc } from 'vite';

const resolvePath = relativePath =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const port = Number(process.env.PREVIEW_PORT ?? 5173);

// React Native libraries ship their browser implementations as .web.js files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

const compileWorklets = async (source, filename) => {
  const { code } = await transformAsync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['jsx'] },
    plugins: ['react-native-worklets/plugin'],
  });
  return code;
};

/** Compiles the worklets and the JSX in the project's own .js files. */
const appSourcePlugin = {
  name: 'app-source',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules|^\0/ } },
    async handler(source, id) {
      const hasWorklets =
        /react-native-(reanimated|gesture-handler|worklets)/.test(source);
      return transformWithOxc(
        hasWorklets ? await compileWorklets(source, id) : source,
        id,
        {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        },
      );
    },
  },
};

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
  };
  return {
    root: resolvePath('.'),
    cacheDir: resolvePath(`../../node_modules/.vite/preview-${port}`),
    clearScreen: false,
    plugins: [appSourcePlugin],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: resolvePath('../../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
    server: { port, strictPort: true },
    preview: { port, strictPort: true },
  };
});
