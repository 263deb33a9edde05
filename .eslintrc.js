const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'react-native-haptic-feedback',
  'react-native-sqlite-storage',
  'react-native-uuid',
];

// A layer may import only the layers before it.
const LAYERS = [
  ['domain'],
  ['data'],
  ['theme'],
  ['components', 'contexts', 'hooks', 'platform'],
  ['features'],
];
const toSourcePath = directory => `./src/${directory}`;
const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(index + 1)
    .flat()
    .map(toSourcePath),
}));
const featureZones = readdirSync(path.join(__dirname, 'src/features')).map(
  feature => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Move code that two features share down a layer.',
  }),
);

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:@typescript-eslint/recommended'],
  plugins: ['import'],
  env: { es2021: true },
  ignorePatterns: ['android', 'ios', 'build', '/screenshots', 'test-results'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
    '@typescript-eslint/consistent-type-imports': 'error',
    '@typescript-eslint/no-unused-vars': [
      'error',
      { ignoreRestSiblings: true },
    ],
  },
  overrides: [
    {
      files: ['*.js'],
      rules: {
        '@typescript-eslint/consistent-type-imports': 'off',
        '@typescript-eslint/no-require-imports': 'off',
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['dev/**', 'e2e/**', 'bench/**'],
      env: { browser: true, node: true },
    },
    {
      files: TEST_FILES,
      env: { jest: true, node: true },
      rules: {
        '@typescript-eslint/no-require-imports': 'off',
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'fc.assert'] },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, '*.stories.tsx'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        'react-native/no-color-literals': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [
              ...layerZones,
              ...featureZones,
              { target: './src', from: ['./dev', './test'] },
              {
                target: './src/**/*.view.tsx',
                from: './src/data/**',
                message: 'A view takes props and imports no repository.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: [...TEST_FILES, 'src/platform/**'],
      rules: { 'no-restricted-imports': ['error', ...NATIVE_LIBRARIES] },
    },
    {
      files: ['src/domain/**', 'src/data/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', '@react-*'] },
        ],
      },
    },
  ],
};
