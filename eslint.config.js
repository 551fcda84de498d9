const {defineConfig, globalIgnores} = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const UI_LAYERS = ['components', 'hooks', 'context'];
const SCREEN_LAYERS = ['screens', 'navigation'];

const developmentImports = {
  regex: '^(\\./|(\\.\\./)+)(dev|test|tools|bench)/',
  message: 'The app must not import dev/, test/, tools/ or bench/.',
};

const reactImports = {
  regex: '^(react|expo|@react|@expo|@tanstack|axios|node:)',
  message: 'app/domain/ is pure: it imports neither React nor I/O.',
};

/** Forbids value imports of `layers`; a type import adds no run-time dependency. */
const forbidLayers = layers => ({
  regex: `^(\\.\\./)+(${layers.join('|')})/`,
  allowTypeImports: true,
  message:
    'Imports point one way: screens > components, hooks, context > database, services > domain.',
});

const restrictImports = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {patterns: [developmentImports, ...patterns]},
    ],
  },
});

const matchLayers = layers => layers.map(name => `app/${name}/**/*.{ts,tsx}`);

module.exports = defineConfig([
  globalIgnores([
    '**/dist*/',
    '**/.expo/',
    'android/',
    'ios/',
    'server/',
    'screenshots/',
    'test-results/',
    'app/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation's types are registered through such an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {files: ['**/*.js'], languageOptions: {globals: globals.node}},
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  {
    // Playwright requires a fixture to destructure its first parameter, even when it is empty.
    files: ['test/e2e/**'],
    rules: {
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
    },
  },

  restrictImports(['index.ts', 'app/**/*.{ts,tsx}']),
  restrictImports(matchLayers(UI_LAYERS), forbidLayers(['screens'])),
  restrictImports(
    matchLayers(['database', 'services']),
    forbidLayers([...SCREEN_LAYERS, ...UI_LAYERS]),
  ),
  restrictImports(
    matchLayers(['domain']),
    forbidLayers([...SCREEN_LAYERS, ...UI_LAYERS, 'database', 'services']),
    reactImports,
  ),
]);
