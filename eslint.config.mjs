import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Top to bottom: a layer imports only from those after it. */
const layers = [
  'src/app',
  'src/features',
  'src/entities',
  'src/shared',
  'domain',
];
const tooling = ['dev', 'test', 'bench', 'scripts'];

const zones = [
  ...layers.map((target, depth) => ({
    target,
    from: [...layers.slice(0, depth), 'src/device', 'functions', ...tooling],
  })),
  {
    target: 'src/device',
    from: [...layers.slice(0, 3), 'functions', ...tooling],
  },
  {target: 'functions', from: ['src', ...tooling]},
  {target: 'index.js', from: tooling},
  ...readdirSync(new URL('src/features', import.meta.url)).map(name => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [`./${name}`],
  })),
];

const phoneOnly = {
  group: [
    '@bam.tech/*',
    '@dr.pogodin/*',
    '@notifee/*',
    'react-native-background-actions',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-maps',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Only src/device may use a library that has no browser build.',
};
const firebase = {
  regex: '^(firebase|@firebase)([/-].*)?$',
  message: "Reach Firebase through an entity's api/.",
};
const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});

export default ts.config(
  {ignores: ['android', 'ios', 'build', '.cache', 'vendor']},
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: {globals: {...globals.node, ...globals.browser}},
    plugins: {'import-x': importX, 'react-hooks': reactHooks},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    linterOptions: {reportUnusedDisableDirectives: 'error'},
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', {zones}],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports', disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['{domain,src,functions,dev,bench,scripts}/**/*.{ts,tsx}'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: ['{domain,src,functions}/**/*.{ts,tsx}'],
    rules: {'no-console': 'error', 'import-x/no-default-export': 'error'},
  },
  forbid(['src/{app,entities,shared}/**'], phoneOnly),
  forbid(['src/features/**', 'domain/**'], phoneOnly, firebase),
  {
    // Tests carry no types, and the tools' config files are CommonJS.
    files: ['test/**', '**/*.{js,cjs}'],
    languageOptions: {globals: globals.jest},
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
