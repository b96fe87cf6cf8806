const {settings} = require('./scripts/settings');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  overrides: [
    {
      exclude: /node_modules/,
      plugins: [
        [
          'module-resolver',
          {cwd: __dirname, alias: {'@': './src', '@domain': './domain'}},
        ],
        [
          'transform-inline-environment-variables',
          {include: Object.keys(settings)},
        ],
      ],
    },
  ],
  env: {
    production: {plugins: ['transform-remove-console']},
    // Metro handles import() itself, and Jest does not.
    test: {plugins: ['@babel/plugin-transform-dynamic-import']},
  },
};
