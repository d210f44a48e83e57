const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const typescript = require('typescript-eslint');

const MISSING_BUILT_INS = require('./tests/bundle/missingBuiltIns.json');

const SHIPPED_FILES = ['index.ts', '{app,src}/**/*.{ts,tsx}', 'modules/*/{index.ts,src/**}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**/*.{ts,tsx}'];

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'src/components',
  'src/hooks',
  'src/theme',
  'src/stores',
  'src/api',
  'src/services',
  'src/lib',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const platformZones = [
  {
    target: ['index.ts', 'app', 'src', 'modules'],
    from: ['dev', 'tests', 'bench', 'scripts', 'toolchain'],
    message: 'Shipped code must not import development code.',
  },
  {
    target: [
      ...LAYERS.filter((layer) => layer !== 'src/services'),
      'src/registerApp.tsx',
      'src/services/*.ts',
    ],
    from: ['src/services/android', 'modules'],
    message: 'Only index.ts imports the Android services.',
  },
];

const reactImports = {
  regex: '^(react|expo|@react-native)',
  message: 'Stores, API clients and lib/ run without React and Expo.',
};

/** Matches a use of a built-in, given as `Name`, `Name.member` or `Name.prototype.method`. */
function getBuiltInSelector(path) {
  const [name, member, method] = path.split('.');
  if (method !== undefined) return `CallExpression[callee.property.name='${method}']`;
  if (member === undefined) return `Identifier[name='${name}']:not(TSTypeReference > *)`;
  return `MemberExpression[object.name='${name}'][property.name='${member}']`;
}

const hermesRestrictions = [
  ...MISSING_BUILT_INS.map((path) => ({
    selector: getBuiltInSelector(path),
    message: `Hermes has no ${path}.`,
  })),
  {
    selector: String.raw`Literal:matches([regex.flags=/v/], [regex.pattern=/\(\?[ims-]+:/])`,
    message: 'Regular expressions on Hermes have no v flag and no inline modifiers.',
  },
];

const SCROLL_VIEW_NAMES = '/^(BottomSheet)?(FlashList|FlatList|ScrollView)$/';

const propRestrictions = [
  {
    selector: `JSXOpeningElement[name.name=${SCROLL_VIEW_NAMES}]:not(:has(> JSXAttribute[name.name='keyboardShouldPersistTaps']))`,
    message:
      'Set keyboardShouldPersistTaps. By default a tap on any descendant, even in a dialog, only closes the keyboard.',
  },
  ...[
    'JSXOpeningElement[name.name=/^(ActivityIndicator|FlashList|FlatList|ScrollView|SheetList|Slider|Svg|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
    "JSXOpeningElement[name.name=/^(Image|NativeText|TextInput)$/] > JSXAttribute[name.name='aria-live']",
  ].map((selector) => ({
    selector,
    message: 'React Native drops this prop on this component. Use its accessibility prop.',
  })),
];

const vibrationImports = {
  name: 'expo-haptics',
  importNames: ['impactAsync', 'notificationAsync', 'selectionAsync'],
  message: 'It runs the motor for 50 ms. Use playHaptic.',
};

const unguardedControlImports = {
  name: 'react-native',
  importNames: ['Button', 'Pressable', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use components/ui/Pressable, on which a double tap acts once.',
};

module.exports = defineConfig(
  globalIgnores([
    'android',
    '.cache',
    'test-results',
    '**/{.expo,dist,target}',
    'src/styles/uniwind-types.d.ts',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strictTypeChecked, typescript.configs.stylisticTypeChecked],
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          // dev/ is a second package root, from which every package counts as internal.
          pathGroups: [
            {
              pattern: '{@,@dev,@modules,@tests,@toolchain}/**',
              group: 'internal',
              position: 'after',
            },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: [...layerZones, ...platformZones] }],
      'no-console': 'error',
      'import-x/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-globals': [
        'error',
        ...['__DEV__', 'Buffer', 'crypto', 'document', 'process', 'window'],
      ],
      'no-restricted-imports': ['error', vibrationImports, unguardedControlImports],
      'no-restricted-syntax': ['error', ...hermesRestrictions, ...propRestrictions],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', message: 'Pass platform differences in as a service.' },
        { object: 'AbortSignal', message: 'React Native has no static AbortSignal methods.' },
        { property: 'throwIfAborted', message: 'React Native has no throwIfAborted.' },
      ],
    },
  },
  {
    files: ['src/{stores,api,lib}/**/*.ts'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [reactImports] }] },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Jest's asymmetric matchers, such as expect.any, are typed as any.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }] },
  },
);
