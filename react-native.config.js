module.exports = {
  dependencies: {
    // Only the debug entry uses notifee. Android's autolinking makes one package
    // list for every build type, so android/app/src/debug links it by hand.
    '@notifee/react-native': {
      platforms: {android: null, ios: {configurations: ['Debug']}},
    },
  },
};
