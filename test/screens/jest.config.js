module.exports = {
  displayName: 'screens',
  rootDir: '../..',
  roots: ['<rootDir>/test/screens'],
};
