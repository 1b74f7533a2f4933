/** Layers of src/, highest first. A layer imports only from later layers. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'platform',
];

const RELEASE_PATTERNS = [
  {
    group: ['**/dev/**', '**/test/**'],
    message: 'Release code does not import from dev/ or test/.',
  },
  {
    group: ['dayjs/plugin/timezone'],
    message: 'The plugin returns invalid dates on Hermes. Use domain/time.',
  },
];
const NATIVE_ADAPTER_PATTERN = {
  group: ['**/platform/native/**'],
  message: 'Only entry points import native adapters.',
};
const FIREBASE_PATTERN = {
  group: ['firebase/*', 'firebase-admin/*', 'firebase-functions/*'],
  message: 'Only services and functions call Firebase.',
};

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {name: 'zod', message: 'Import zod/v3, which is 500 kB smaller.'},
          {
            name: 'lucide-react-native',
            message: 'Import lucide-react-native/icons/<name>.',
          },
        ],
        patterns: [...RELEASE_PATTERNS, ...patterns],
      },
    ],
  };
}

function createLayerPattern(higherLayers) {
  return {
    group: [
      '**/functions/src/**',
      ...higherLayers.map(name => `**/${name}/**`),
    ],
    message: 'A layer imports only from lower layers.',
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'test-results/'],
  rules: {
    'no-empty': 'error',
    'no-void': ['error', {allowAsStatement: true}],
    'react/react-in-jsx-scope': 'off',
    'no-restricted-syntax': [
      'error',
      {
        selector: "Property[key.name='textTransform']",
        message: 'textTransform ignores the Turkish dotted and dotless I.',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
    },
    {
      files: ['index.js', 'App.tsx', 'functions/src/**'],
      rules: restrictImports(),
    },
    {
      files: ['src/**'],
      rules: restrictImports(createLayerPattern(LAYERS), FIREBASE_PATTERN),
    },
    ...LAYERS.map((layer, index) => ({
      files: [`src/${layer}/**`],
      rules: restrictImports(
        createLayerPattern(LAYERS.slice(0, index)),
        ...(layer === 'platform' ? [] : [NATIVE_ADAPTER_PATTERN]),
        ...(index < LAYERS.indexOf('services') ? [FIREBASE_PATTERN] : []),
      ),
    })),
    {
      files: ['domain/**'],
      rules: restrictImports(FIREBASE_PATTERN, {
        group: ['react', 'react-native', '**/src/**'],
        message: 'domain/ depends on neither the app nor the server.',
      }),
    },
  ],
};
