const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** Directories of `src/`, top layer first. A layer imports only from itself and from lower layers. */
const LAYERS = [
    ['routes'],
    ['screens'],
    ['components', 'hooks'],
    ['stores'],
    ['recording', 'export'],
    ['crud'],
    ['db', 'charts', 'locale', 'theme'],
    ['services'],
    ['analysis'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
    target: directories.map((directory) => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map((directory) => `./src/${directory}`),
    message: 'Imports point from higher layers to lower layers; see docs/architecture.md.',
}));

const productionZone = {
    target: ['./src', './index.ts'],
    from: ['./dev', './test', './scripts'],
    message: 'Production code must not import from dev/, test/ or scripts/.',
};

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
    { ignores: ['dist/', 'drizzle/', 'ios/', 'android/', '**/.expo/'] },
    expoConfig,
    prettierConfig,
    {
        settings: {
            'import/internal-regex': '^@/',
            'import/resolver': { typescript: { project: './tsconfig.json' } },
        },
        rules: {
            // The type checker covers these, and they parse every imported package.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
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
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['src/**', 'index.ts'],
        ignores: TEST_FILES,
        rules: {
            'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
            'no-restricted-globals': ['error', '__DEV__'],
        },
    },
    {
        files: ['src/analysis/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-imports': [
                'error',
                { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] },
            ],
        },
    },
    {
        files: ['**/*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
]);
