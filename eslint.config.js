const reactNativeConfig = require('@react-native/eslint-config/flat');

/** From top to bottom. A layer imports only the layers after it. */
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'features',
  'engine',
  'entities',
  'shared',
];

const TEST_FILES = ['test/**', '**/__tests__/**'];

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test)/',
  message: 'src/ must not import from dev/ or test/.',
};

const reactImports = {
  regex: '^react($|-native|-redux|-i18next)|/ui($|/)',
  message: 'The engine and model/ directories run with no React tree.',
};

const siblingSliceImports = {
  regex: '^(\\.\\./)+[A-Z]\\w*/(model|ui|hooks)|^(\\.\\./){2}[A-Z]\\w*$',
  caseSensitive: true,
  message: 'Features must not import each other. Compose them in a screen.',
};

function getImportPatterns(layer) {
  const upperLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const upwardImports = {
    regex: `^(\\.\\./)+(${upperLayers.join('|')})($|/)`,
    message: `Imports only go down: ${LAYERS.join(' > ')}.`,
  };
  return [
    toolingImports,
    upwardImports,
    ...(layer === 'features' ? [siblingSliceImports] : []),
  ];
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['android/', 'build/', 'coverage/', 'test-results/']},
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  ...LAYERS.map(layer =>
    restrictImports([`src/${layer}/**`], getImportPatterns(layer)),
  ),
  ...['features', 'entities'].map(layer =>
    restrictImports(
      [`src/${layer}/*/model/**`],
      [...getImportPatterns(layer), reactImports],
    ),
  ),
  restrictImports(
    ['src/engine/**'],
    [...getImportPatterns('engine'), reactImports],
  ),
  {
    files: ['src/engine/**', 'src/{features,entities}/*/model/**'],
    ignores: TEST_FILES,
    rules: {
      // React Native freezes JavaScript timers while no activity is resumed.
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval'],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/shared/ui/theme/**', ...TEST_FILES],
    rules: {
      'react-native/no-inline-styles': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a colour token from the theme.',
        },
      ],
    },
  },
];
