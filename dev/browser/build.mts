// Builds both pages into the given folder. A process of its own gives the memory back.
import {join} from 'node:path';
import {build} from 'vite';

const here = (name: string): string => join(import.meta.dirname, name);

// A development build, so that React still warns of mistakes.
process.env.NODE_ENV = 'development';

await build({
  configFile: here('vite.config.mts'),
  mode: 'development',
  logLevel: 'error',
  build: {
    outDir: process.argv[2],
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {input: [here('index.html'), here('phone.html')]},
  },
});
