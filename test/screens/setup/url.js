// The preset leaves Node's `URL` in place, which would hide the faults of a phone's.
globalThis.URL = require('react-native/Libraries/Blob/URL').URL;
