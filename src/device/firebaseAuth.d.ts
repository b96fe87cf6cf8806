import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The package's types describe its browser build, which lacks this function.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
