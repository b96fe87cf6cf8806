/** A `demo-` project exists only in the emulators, and can reach nothing real. */
export const PROJECT_ID = 'demo-chowk';
export const HOST = '127.0.0.1';

export const FIREBASE_OPTIONS = {projectId: PROJECT_ID, apiKey: 'demo-key'};

/** The one setting that moves every port. The bundlers write its value in. */
export const PORT_BASE = Number(process.env.CHOWK_PORT_BASE || 4600);

/** One stack takes this many ports, so several fit between base and base + 99. */
export const PORTS_PER_STACK = 20;

export const PORTS = {
  page: PORT_BASE,
  auth: PORT_BASE + 1,
  firestore: PORT_BASE + 2,
  /** Where phones call the server. */
  functions: PORT_BASE + 3,
  /** The SMS inbox, the gateway's books and the panel's switches. */
  desk: PORT_BASE + 4,
  functionsEmulator: PORT_BASE + 5,
  hub: PORT_BASE + 6,
  logging: PORT_BASE + 7,
  firestoreWebsocket: PORT_BASE + 8,
  eventarc: PORT_BASE + 9,
  tasks: PORT_BASE + 10,
};

export type PortName = keyof typeof PORTS;

export const urlOf = (name: PortName): string =>
  `http://${HOST}:${PORTS[name]}`;

/** What points Firebase's server and test libraries at the emulators. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
