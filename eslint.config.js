// Lint rules, with one block per area. The import blocks enforce the
// dependency directions that docs/architecture.md describes.

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SERVER = 'packages/server/src';
const MOBILE = 'packages/mobile/src';
const TEST_FILES = ['**/__tests__/**'];
const HERMES_FILES = [
  `${MOBILE}/**`,
  'packages/mobile/{App.tsx,index.js}',
  'packages/shared/src/**',
];
const HERMES_MISSING_OPTIONS = {
  selector: 'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
  message: 'Hermes on iOS lacks this number format option.',
};

function forbidDirectories(...names) {
  return {
    regex: `^(\\.{1,2}/)+(src/)?(${names.join('|')})/`,
    message: `This layer must not import from ${names.join(', ')}.`,
  };
}

function forbidPackages(...names) {
  return {
    regex: `^(${names.join('|')})(/|$)`,
    message: 'This layer must not import this package.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const unshippedCode = forbidDirectories(
  'dev',
  'test',
  'bench',
  'deploy',
  'scripts'
);
const serverPatterns = [
  unshippedCode,
  forbidDirectories('mobile'),
  forbidPackages('@wayover/mobile', 'react', 'react-native'),
];
const deviceLayerPatterns = [
  unshippedCode,
  forbidDirectories('server'),
  forbidPackages('@wayover/server', 'node:.*'),
  { regex: '^@date-fns/tz', message: 'It needs Intl APIs that Hermes lacks.' },
  {
    regex: '^(date-fns|lucide-react-native)$',
    allowTypeImports: true,
    message: 'Metro does not tree-shake: import the single module.',
  },
];
const mobilePatterns = [
  ...deviceLayerPatterns,
  forbidDirectories('device'),
  forbidPackages(
    '@bam.tech',
    '@dr.pogodin',
    '@notifee',
    '@react-native-async-storage',
    '@react-native-community',
    'react-native-(android-widget|device-info|image-picker|keychain|maps|share)'
  ),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/coverage/',
    '.local/',
    'packages/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['**/*.cjs', 'packages/mobile/*.config.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    extends: [reactHooks.configs.flat.recommended],
  },

  restrictImports(
    ['packages/shared/**'],
    [
      unshippedCode,
      forbidDirectories('server', 'mobile'),
      {
        regex: '^(?!\\.|zod$|date-fns/|decimal\\.js$)',
        message: 'shared may import only zod, date-fns/* and decimal.js.',
      },
    ]
  ),

  restrictImports([`${SERVER}/**`], serverPatterns),
  ...['routes', 'jobs', 'commands'].map((layer, _index, layers) =>
    restrictImports(
      [`${SERVER}/${layer}/**`],
      [
        ...serverPatterns,
        forbidDirectories(
          'db',
          'adapters',
          ...layers.filter(other => other !== layer)
        ),
        forbidPackages('knex', 'pg'),
      ]
    )
  ),
  restrictImports(
    [`${SERVER}/services/**`],
    [
      ...serverPatterns,
      forbidDirectories('routes', 'jobs', 'commands', 'adapters'),
      forbidPackages('express'),
    ]
  ),
  restrictImports(
    [`${SERVER}/db/**`],
    [
      ...serverPatterns,
      forbidDirectories('routes', 'jobs', 'commands', 'adapters', 'services'),
      forbidPackages('express'),
    ]
  ),
  {
    files: [`${SERVER}/*/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'process',
          property: 'env',
          message: 'Read context.settings.',
        },
      ],
    },
  },

  restrictImports([`${MOBILE}/**`, 'packages/mobile/App.tsx'], mobilePatterns),
  restrictImports(
    [`${MOBILE}/device/**`, 'packages/mobile/index.js'],
    deviceLayerPatterns
  ),
  restrictImports(
    [`${MOBILE}/screens/**`],
    [...mobilePatterns, forbidDirectories('services'), forbidPackages('axios')]
  ),
  restrictImports(
    [`${MOBILE}/components/**`],
    [
      ...mobilePatterns,
      forbidDirectories('screens', 'services'),
      forbidPackages('axios'),
    ]
  ),
  restrictImports(
    [`${MOBILE}/{hooks,context,services,helpers}/**`],
    [...mobilePatterns, forbidDirectories('screens')]
  ),
  {
    files: HERMES_FILES,
    rules: { 'no-restricted-syntax': ['error', HERMES_MISSING_OPTIONS] },
  },
  {
    files: [`${MOBILE}/**`],
    ignores: [...TEST_FILES, `${MOBILE}/theme/**`],
    rules: {
      'no-restricted-syntax': [
        'error',
        HERMES_MISSING_OPTIONS,
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in theme/.',
        },
        {
          selector: 'JSXText[value=/[a-z]{2}/i]',
          message: 'Put user-visible text in the i18n catalogue.',
        },
      ],
    },
  },

  // Node and Chromium provide these APIs, so no test detects their use.
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        {
          checkGlobalObject: true,
          globals: [
            'Buffer',
            'crypto',
            'document',
            'localStorage',
            'structuredClone',
            'TextDecoder',
            'window',
          ].map(name => ({ name, message: 'Hermes lacks it.' })),
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { property: 'isDisjointFrom' },
          { property: 'isSubsetOf' },
          { property: 'isSupersetOf' },
          { property: 'symmetricDifference' },
          { property: 'difference' },
          { property: 'union', allowObjects: ['z'] },
          { property: 'intersection', allowObjects: ['z'] },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Promise', property: 'withResolvers' },
          {
            object: 'Intl',
            allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          },
        ].map(api => ({ ...api, message: 'Hermes lacks it.' })),
        ...[
          'getFullYear',
          'getMonth',
          'getDate',
          'getDay',
          'getHours',
          'getTimezoneOffset',
        ].map(property => ({
          property,
          message:
            'On Hermes, Date keeps the time zone of the launch. Use getDateInZone.',
        })),
      ],
    },
  }
);
