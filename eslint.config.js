import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const FOLDERS = {
  rules: [],
  town: [],
  server: ['rules', 'town'],
  sandbox: ['rules', 'town'],
  app: ['rules'],
};
const OUTER_FOLDERS = [...Object.keys(FOLDERS), 'bin', 'bench', 'e2e', 'scripts'];

const SCREEN_AREAS = ['auth', 'ride', 'trips', 'wallet', 'settings'];
const APP_LAYERS = {
  components: [],
  constants: [],
  context: ['services', 'stores', 'platform'],
  platform: [],
  services: ['stores', 'platform'],
  stores: ['platform'],
};
const APP_FOLDERS = [...Object.keys(APP_LAYERS), 'screens', 'testing'];

const TESTS = ['**/*.test.js', '**/testing/**'];

const outside = (all, own, allowed) => all.filter((name) => ![own, ...allowed].includes(name));

function forbidImports(files, folders) {
  const pattern = {
    regex: `^(\\.\\./)+(${folders.join('|')})/`,
    message: 'This import runs against the directions in docs/architecture.md.',
  };
  return {
    files: [files],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

const outsideApp = outside(OUTER_FOLDERS, 'app', FOLDERS.app);

export default defineConfig([
  globalIgnores(['dist', 'app/dist', 'app/.expo', 'app/public/maplibre', 'app/android', 'app/ios']),
  js.configs.recommended,
  { ignores: ['app/**', 'rules/**'], languageOptions: { globals: globals.node } },
  { files: ['app/*.config.js'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['app/**/*.js'],
    extends: [expo],
    settings: { react: { version: '19' } },
    // Metro's export already proves that imports resolve, and libraries document their default export.
    rules: {
      // With inline requires, a missing name would fail only when it is first used.
      'import/named': 'error',
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TESTS.map((glob) => `app/${glob}`),
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      eqeqeq: ['error', 'smart'],
    },
  },
  ...Object.entries(FOLDERS).map(([folder, allowed]) =>
    forbidImports(`${folder}/**`, outside(OUTER_FOLDERS, folder, allowed)),
  ),
  ...Object.entries(APP_LAYERS).map(([layer, allowed]) =>
    forbidImports(`app/${layer}/**`, [
      ...outsideApp,
      ...outside(APP_FOLDERS, layer, [...allowed, 'constants']),
    ]),
  ),
  ...SCREEN_AREAS.map((area) =>
    forbidImports(`app/screens/${area}/**`, [
      ...outsideApp,
      ...outside(SCREEN_AREAS, area, []),
      'navigation',
      'testing',
    ]),
  ),
]);
