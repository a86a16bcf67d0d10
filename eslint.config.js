import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const SOURCE = ['contract/src/**/*.ts', 'server/src/**/*.ts', 'app/src/**/*.{ts,tsx}'];

/** Imports point one way. Each row names a folder, and what it may not import. */
const FORBIDDEN_IMPORTS = {
  contract: ['server', 'app', 'dev', 'test', 'bench'],
  server: ['app', 'dev', 'test', 'bench'],
  'server/src/db': [
    'server/src/cards',
    'server/src/features',
    'server/src/privileged',
    'server/src/http',
  ],
  'server/src/cards': ['server/src/features', 'server/src/privileged', 'server/src/http'],
  'server/src/features': ['server/src/privileged', 'server/src/services.ts'],
  app: ['server', 'dev', 'test', 'bench'],
  'app/src/screens': ['app/src/app'],
  'app/src/components': ['app/src/app', 'app/src/screens'],
  'app/src/data': ['app/src/app', 'app/src/screens', 'app/src/components', 'app/src/ui'],
  'app/src/ui': [
    'app/src/app',
    'app/src/screens',
    'app/src/components',
    'app/src/data',
    'contract',
  ],
  'app/src/device': [
    'app/src/app',
    'app/src/screens',
    'app/src/components',
    'app/src/data',
    'app/src/ui',
  ],
};

const screens = readdirSync(new URL('app/src/screens', import.meta.url));

const zones = [
  ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
  ...screens.map((screen) => ({
    target: `app/src/screens/${screen}`,
    from: 'app/src/screens',
    except: [screen],
    message: 'Screens never import each other. Move what they share to components/.',
  })),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', '.data', 'test-results']),
  expo,
  typescript.configs.strict,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', 'app/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
      // tsc and the test runners check these, far faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // Playwright reads a fixture's needs from its pattern, even an empty one.
    files: ['test/e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  { files: ['test/app/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: [...SOURCE, 'dev/**/*.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
);
