import type {FirebaseOptions} from 'firebase/app';
import type {Auth, Persistence} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {ComponentType} from 'react';
import type {Point} from '@domain/places/geo';
import type {CameraPort} from './camera';
import type {LocationPort} from './location';
import type {MapProps} from './map';
import type {Notifier} from './notifier';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FirebaseServices {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface Backend {
  options: FirebaseOptions;
  /** Runs once before any request, for an entry that serves Firebase elsewhere. */
  connect?: (services: FirebaseServices) => void;
  /** Where such an entry serves the callables. */
  functionsUrl?: string;
}

export interface NetworkPort {
  /** Reports at once, then at each change. */
  watch(listener: (connected: boolean) => void): () => void;
}

/** Work that Chowk hands to the phone's own apps and hardware. */
export interface HandsetPort {
  dial(phone: string): Promise<void>;
  navigateTo(point: Point): Promise<void>;
  shareText(title: string, text: string): Promise<void>;
  shareFile(name: string, mimeType: string, text: string): Promise<void>;
  /** Deletes the copies that sharing left on the phone. */
  forgetSharedFiles(): Promise<void>;
  /** Vibrates again and again until the returned function is called. */
  buzz(): () => void;
}

/** All that the app needs from the place where it runs. An entry hands it to <App>. */
export interface Ports {
  backend: Backend;
  storage: KeyValueStore;
  /** Where Auth keeps the sign-in token: on a phone, the keychain. */
  authPersistence: Persistence;
  network: NetworkPort;
  location: LocationPort;
  camera: CameraPort;
  handset: HandsetPort;
  Map: ComponentType<MapProps>;
  notifier?: Notifier;
}

let handedIn: Ports | undefined;

export function installPorts(given: Ports): void {
  handedIn = given;
}

export function ports(): Ports {
  if (!handedIn) {
    throw new Error('The ports are in use before <App> received them.');
  }
  return handedIn;
}
