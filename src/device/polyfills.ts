// What the libraries expect of a browser. A phone's entry imports this first.

// uuid needs `crypto`.
import 'react-native-get-random-values';
// React Native's own `URL` accepts any text, so Firebase would take the region
// for a domain, and no call would reach the server.
import 'react-native-url-polyfill/auto';
