import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin.mjs';

const extensions = [
  '.web.js',
  '.web.mjs',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const rolldownOptions = {
  // Skia requires this module only for numeric asset ids, which Vite never produces.
  external: ['react-native/Libraries/Image/AssetRegistry'],
  // react-native-element-dropdown re-exports three TypeScript types as values.
  shimMissingExports: true,
};

function resolvePath(relativePath) {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Fails an API request at the network level while the simulated device is offline (see deviceConditions.ts). */
function dropOfflineRequest(request) {
  if (request.headers.cookie?.includes('pelmet-offline=true')) {
    request.socket.destroy();
    return false;
  }
}

export default defineConfig(() => {
  const workletsPlugin = createWorkletsPlugin(
    resolvePath('../build/cache/worklets'),
  );
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(process.env.NODE_ENV !== 'production'),
  };

  return {
    root: resolvePath('preview'),
    cacheDir: resolvePath('../build/cache/vite'),
    clearScreen: false,
    plugins: [workletsPlugin, react()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        ...rolldownOptions,
        resolve: { extensions },
        transform: { define },
        plugins: [workletsPlugin],
      },
    },
    server: {
      host: '127.0.0.1',
      strictPort: true,
      proxy: {
        '/api/': {
          target: `http://127.0.0.1:${process.env.API_PORT}`,
          rewrite: path => path.replace('/api/', '/'),
          bypass: dropOfflineRequest,
          ws: true,
        },
      },
    },
    // Without this header Vite gzips the bundle again for every page load.
    preview: { headers: { 'Content-Encoding': 'identity' } },
    build: {
      outDir: resolvePath('../build/preview'),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: Infinity,
      minify: false,
      reportCompressedSize: false,
      target: 'esnext',
      rolldownOptions: {
        ...rolldownOptions,
        input: [
          resolvePath('preview/index.html'),
          resolvePath('preview/app.html'),
        ],
      },
    },
  };
});
