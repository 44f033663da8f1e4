import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** Matches `@glowstep/<name>` and relative paths that leave for the top-level directory `<name>`. */
function forbidDirectories(names, message) {
  return { regex: `^(@glowstep/|(\\.\\./)+)(${names.join('|')})(/|$)`, message };
}

/** `no-restricted-imports` ignores `import()`, so the same patterns are also applied as selectors. */
function restrictImports(files, patterns) {
  const dynamicImports = patterns.map(({ regex, message }) => ({
    selector: `ImportExpression[source.value=/${regex.replaceAll('/', '\\u002F')}/]`,
    message,
  }));
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { patterns }],
      'no-restricted-syntax': ['error', ...dynamicImports],
    },
  };
}

const clientBoundary = forbidDirectories(['server', 'dev', 'e2e', 'scripts'], 'client imports only core.');

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,.data,test-results,playwright-report}/',
    'client/public/runtime/',
    '{client,dev/app}/{android,ios}/',
  ]),
  typescriptEslint.configs.strict,
  {
    files: ['client/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // The type checker covers these, and they parse every dependency.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((name) => [`import/${name}`, 'off']),
    ),
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['client/**/*.js', 'dev/app/*.js', 'client/tests/phones/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(
    ['core/src/**'],
    [
      forbidDirectories(['client', 'server', 'dev', 'e2e', 'scripts'], 'core imports no other workspace.'),
      {
        regex: '^(node:|react|expo|@expo|@react|axios|express|sequelize)',
        message: 'core has no React and no I/O.',
      },
    ],
  ),
  restrictImports(
    ['server/src/**'],
    [forbidDirectories(['client', 'dev', 'e2e', 'scripts'], 'server imports only core.')],
  ),
  restrictImports(['client/index.ts', 'client/{platform,modules}/**/*.{ts,tsx}'], [clientBoundary]),
  restrictImports(
    ['client/src/**/*.{ts,tsx}'],
    [
      clientBoundary,
      forbidDirectories(['platform', 'modules'], 'client/src gets its adapters from an entry point.'),
    ],
  ),
);
