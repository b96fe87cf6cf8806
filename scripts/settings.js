const {existsSync} = require('node:fs');
const {join} = require('node:path');

const file = join(__dirname, '../.env');
if (existsSync(file)) {
  process.loadEnvFile(file);
}

const {env} = process;

/** From the environment, or else from .env. No other setting reaches a bundle. */
exports.settings = {
  FIREBASE_PROJECT_ID: env.FIREBASE_PROJECT_ID,
  FIREBASE_API_KEY: env.FIREBASE_API_KEY,
  FIREBASE_APP_ID: env.FIREBASE_APP_ID,
  CHOWK_PORT_BASE: env.CHOWK_PORT_BASE,
};
