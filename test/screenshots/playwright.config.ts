import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {ROOT} from '../../dev/emulators/paths';
import {MINUTE} from '../../domain/time';
import acceptance from '../acceptance/playwright.config';

export default defineConfig({
  ...acceptance,
  outputDir: path.join(ROOT, 'build/screenshots'),
  timeout: 10 * MINUTE,
  projects: undefined,
});
