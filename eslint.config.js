const fs = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

/** The layers of `src/`, top first. A layer imports only from the layers after it. */
const LAYERS = ['app.tsx', 'navigation', 'screens', 'features', 'shared'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const featureZones = fs.readdirSync(path.join(__dirname, 'src/features')).map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'Features never import each other. Compose them in a screen.',
}));

const adapterZones = [
  {
    target: [...LAYERS.map((layer) => `./src/${layer}`), './dev'],
    from: './src/native',
    message: 'Only index.ts imports src/native. Use the interfaces in src/shared/platform.',
  },
  {
    target: './src/native',
    from: LAYERS.slice(0, -1).map((layer) => `./src/${layer}`),
    message: 'Native adapters depend on src/shared only.',
  },
  {
    target: ['./src', './index.ts', './app.config.ts'],
    from: ['./dev', './tests'],
    message: 'The release must build without dev/ and tests/.',
  },
];

const noBarrelFiles = {
  selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
  message: 'No re-exports: import from the module that defines the name.',
};

const noColorLiterals = {
  selector: ['Literal[value', 'TemplateElement[value.raw']
    .map((node) => `${node}=/^#[0-9a-f]{3,8}$|\\[#[0-9a-f]{3,8}\\]|(rgb|hsl)a?\\(/i]`)
    .join(', '),
  message: 'Colors are defined in src/shared/theme only.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/dist-web',
    'android',
    'coverage',
    'ios',
    'server',
    'src/shared/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } },
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
    },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', 'app.config.ts', 'src/**', 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...adapterZones] },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass an adapter instead.' }],
      'no-restricted-syntax': ['error', noBarrelFiles, noColorLiterals],
    },
  },
  {
    files: ['src/shared/theme/**'],
    rules: { 'no-restricted-syntax': ['error', noBarrelFiles] },
  },
]);
