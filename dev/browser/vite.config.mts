import {resolve} from 'node:path';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const inProject = (path: string): string =>
  resolve(import.meta.dirname, '../..', path);

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: inProject('.cache/node_modules/vite'),
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      // The bottom sheet's gestures need Babel too, to become worklets.
      exclude: /\/node_modules\/(?!react-native|@react-native|@gorhom)/,
      babel: {plugins: ['react-native-worklets/plugin']},
    }),
  ],
  define: {
    'process.env.CHOWK_PORT_BASE': JSON.stringify(
      process.env.CHOWK_PORT_BASE ?? '',
    ),
  },
  resolve: {alias: {'@': inProject('src'), '@domain': inProject('domain')}},
  css: {postcss: {plugins: [tailwindcss(inProject('tailwind.config.js'))]}},
  // Vite's scan of the pages finds every other dependency before the first load.
  optimizeDeps: {
    include: ['nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime'],
  },
  build: {outDir: inProject('build/browser'), emptyOutDir: true},
});
