const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const sourceRoot = 'apps/mobile/src';
const featureNames = fs.readdirSync(path.join(__dirname, sourceRoot, 'features'));

// Metro does not tree-shake, so each of these would put a whole library in the bundle.
const barrelImports = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/onest',
  'zod',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one module that you need, such as date-fns/format or zod/v3.',
}));

function restrictImports(paths) {
  return {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: [...barrelImports, ...paths] }],
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/*-env.d.ts', 'packages/api-types']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['apps/mobile/test/tsconfig.json', 'e2e/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // A Playwright fixture destructures its first parameter, and calls a `use` that is no React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: [`${sourceRoot}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      ...restrictImports([]),
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: path.join(__dirname, sourceRoot),
          zones: [
            {
              target: '.',
              from: ['../dev', '../test'],
              message: 'The release must work without dev/ and test/.',
            },
            {
              target: './shared',
              from: ['./features', './shell', './app'],
              message: 'shared/ imports no feature.',
            },
            {
              target: './features',
              from: ['./shell', './app'],
              message: 'A feature does not know the shell.',
            },
            ...featureNames.map((name) => ({
              target: `./features/${name}`,
              from: './features',
              except: [`./${name}`, ...featureNames.map((otherName) => `./${otherName}/index.ts`)],
              message: 'Use another feature through its index.ts.',
            })),
            {
              target: './features/*/{screens,components}/**',
              from: ['./features/*/services/**', './shared/api/http-client.*'],
              message: 'A screen reaches the server through a hook or a query in lib/.',
            },
          ],
        },
      ],
    },
  },
  {
    // Query options are typed by TanStack Query's inference from their annotated service.
    files: [`${sourceRoot}/**/queries.ts`],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: [`${sourceRoot}/{features,shell}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      ...restrictImports([
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use Text and Sheet from shared/components/ui.',
        },
      ]),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{6,8}$/]',
          message: 'Colours come from shared/theme/tokens.json.',
        },
        {
          selector: 'Property[key.name=/^(fontSize|borderRadius)$/][value.type="Literal"]',
          message: 'Sizes come from shared/theme/tokens.json.',
        },
      ],
    },
  },
]);
