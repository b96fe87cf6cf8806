const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

const inNode = (displayName, folders) => ({
  displayName,
  roots: folders.map(folder => `<rootDir>/test/${folder}`),
  testMatch: ['**/*.test.ts'],
  transform: {'\\.[jt]s$': '@swc/jest'},
  transformIgnorePatterns: ['/node_modules/(?!(uuid|jose)/)'],
  moduleNameMapper: aliases,
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    inNode('unit', ['domain', 'client', 'tooling']),
    ...require('./test/screens/jest.config').projects,
    inNode('rules', ['rules']),
    inNode('functions', ['functions', 'simulation']),
  ],
};
