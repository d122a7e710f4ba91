const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The directories of src/, lowest layer first. A layer imports only from itself and lower layers. */
const LAYERS = [
  ['catalogue'],
  ['domain'],
  ['database', 'i18n', 'theme'],
  ['formatting'],
  ['services', 'reports'],
  ['store'],
  ['context'],
  ['navigation/routes.ts'],
  ['hooks'],
  ['components'],
  ['screens'],
];

const GENERIC_COMPONENT_DIRECTORIES = ['ui', 'layout', 'forms', 'overlays'];

/** The other modules of src/ that a generic component may import. */
const GENERIC_MODULES = [
  'theme',
  'i18n',
  'context',
  'hooks/ui',
  'store/feedbackStore.ts',
  'store/selectionStore.ts',
  'domain/arrays.ts',
  'domain/dates.ts',
  'formatting/dates.ts',
  'formatting/fieldErrors.ts',
  'formatting/text.ts',
];

const toPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(index + 1).flat()),
  })),
  { target: toPaths(LAYERS.flat()), from: './src/navigation', except: ['./routes.ts'] },
  {
    target: toPaths(GENERIC_COMPONENT_DIRECTORIES.map((name) => `components/${name}`)),
    from: './src',
    except: [
      ...GENERIC_COMPONENT_DIRECTORIES.map((name) => `components/${name}`),
      ...GENERIC_MODULES,
    ],
    message: 'A generic component must not depend on troop records.',
  },
  {
    target: ['./src', './App.tsx', './index.ts'],
    from: ['./dev', './test', './e2e', './bench', './server'],
  },
];

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'ios/',
    'android/',
    'test-results/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidReturningFunctions: true },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // React Navigation's route types are registered through a global namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The compiler performs these checks, and faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>. The root bundles every icon.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'location',
        'localStorage',
        'Buffer',
        'TextDecoder',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/components/ui/AppPressable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react-native', 'react-native-gesture-handler', '@gorhom/bottom-sheet'],
              importNamePattern: '^(Pressable|Touchable\\w+|\\w*Button)$',
              message: 'Use AppPressable, which guards against double taps.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,catalogue}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(@?react|@?expo|drizzle|zustand|i18next)' }] },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'fc.assert'] }] },
  },
]);
