const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const LOCAL_DATE_METHOD =
  '/^((get|set)(FullYear|Month|Date|Hours|Minutes|Seconds)|getDay|getTimezoneOffset|toLocale(Date|Time)String)$/';

const hermesRestrictions = [
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|ListFormat|DisplayNames|Segmenter)$/]",
    message: 'Hermes does not implement this Intl constructor.',
  },
  {
    selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
    message: 'Hermes does not implement this method.',
  },
  {
    selector: `CallExpression > MemberExpression[property.name=${LOCAL_DATE_METHOD}]`,
    message: 'Date keeps a stale offset after a zone change. Use @Domain/wallTime.',
  },
  {
    selector:
      "CallExpression[callee.name='moment'], MemberExpression[object.property.name='tz'][property.name='guess']",
    message: 'The local zone of moment is stale after a zone change. Pass the zone explicitly.',
  },
];

const injectionRestrictions = [
  {
    selector:
      "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
    message: 'Read the clock from DeviceEnvironment.getNow() or take `now` as a parameter.',
  },
  {
    selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
    message: 'app/ has no preview branches. Inject a stand-in from dev/.',
  },
];

const literalRestrictions = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Define colours in app/Constants.',
  },
  { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Define user-visible text in app/Locales.' },
];

const toolingImports = {
  regex: '(^|/)(dev|test|e2e|bench|scripts)/',
  message: 'The app must build without its development tooling.',
};
const iconBarrelImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The barrel adds 1.7 MB. Import from lucide-react-native/icons/<name>.',
};
const adapterImports = { regex: 'Adapters/', message: 'Only index.ts imports app/Adapters.' };
const reactImports = {
  regex: '^(react$|react-|expo|@react|@(Components|Contexts|Hooks|Routes|Screens)/)',
  allowTypeImports: true,
  message: 'This layer runs without React and without native libraries.',
};
const upperLayerImports = {
  regex: '^@(Services|Stores)/',
  message: 'app/Domain is pure and does not depend on services or stores.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [toolingImports, iconBarrelImport, ...patterns] },
      ],
    },
  };
}

function restrictSyntax(files, ...restrictions) {
  return { files, rules: { 'no-restricted-syntax': ['error', ...restrictions.flat()] } };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'build/', 'test-results/'] },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-empty': 'error',
      curly: ['error', 'multi-line'],
      // tsc and the test runners already resolve modules; these rules parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(db|png|wasm|wav)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['index.ts', 'app/Adapters/**']),
  { ...restrictImports(['App.tsx', 'app/**'], adapterImports), ignores: ['app/Adapters/**'] },
  restrictImports(['app/{Services,Stores}/**'], adapterImports, reactImports),
  restrictImports(['app/Domain/**'], adapterImports, reactImports, upperLayerImports),
  restrictSyntax(['App.tsx', 'app/**'], hermesRestrictions, injectionRestrictions),
  restrictSyntax(['index.ts', 'app/Adapters/**'], hermesRestrictions),
  restrictSyntax(
    ['App.tsx', 'app/{Components,Routes,Screens}/**'],
    hermesRestrictions,
    injectionRestrictions,
    literalRestrictions,
  ),
]);
