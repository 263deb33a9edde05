import { defineConfig } from 'vite';

// React Native libraries ship their browser code as .web files, and JSX in .js files.
const extensions = [
  '.web.js',
  '.web.tsx',
  '.web.ts',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: 'dev',
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  define: { global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    rolldownOptions: { moduleTypes },
  },
});
