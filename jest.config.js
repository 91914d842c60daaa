/** Packages that ship ES modules, JSX or TypeScript, but no Flow. */
const ESBUILD_PACKAGES = [
    'd3-[a-z-]+',
    'internmap',
    'nanoid',
    'lucide-react-native',
    '@shopify/flash-list',
    'expo-router',
    'react-native-(gesture-handler|reanimated|screens|worklets)',
].join('|');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Tests that load React Native run once per platform. All others run once, on plain Node. */
const PLATFORM_TEST_PATHS = [
    'src/(components|hooks|screens|services/device)/',
    'src/recording/recorder\\.',
    'test/(acceptance|flows)/',
];

function createPlatformProject(platform) {
    const { watchPlugins: _watchPlugins, testMatch: _testMatch, ...preset } = require(
        `jest-expo/${platform}/jest-preset`,
    );
    const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
    const [babelJest, { caller }] = preset.transform[SCRIPT_PATTERN];
    return {
        ...preset,
        testRegex: `/(${PLATFORM_TEST_PATHS.join('|')})(.*\\.)?test\\.tsx?$`,
        // `index.test.ts` loads the other flows.
        testPathIgnorePatterns: ['/test/flows/(?!index\\.)'],
        roots: ['src', 'dev', 'test', 'scripts'].map((directory) => `<rootDir>/${directory}`),
        moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
        modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
        transform: {
            [`/node_modules/(${ESBUILD_PACKAGES})/.*\\.m?[jt]sx?$`]: [
                '<rootDir>/test/setup/esbuild-transformer.js',
                { platform },
            ],
            ...preset.transform,
            // The syntax that phones run; the default lowers it much further, which is slow.
            [SCRIPT_PATTERN]: [babelJest, { caller: { ...caller, engine: 'hermes' } }],
        },
        transformIgnorePatterns: [
            ignorePattern.replace('(?!(', `(?!(${ESBUILD_PACKAGES}|`),
            ...otherIgnorePatterns,
        ],
        setupFiles: [
            ...preset.setupFiles,
            '<rootDir>/test/setup/crypto.ts',
            '<rootDir>/test/setup/native-modules.ts',
        ],
        setupFilesAfterEnv: ['<rootDir>/test/setup/console.ts'],
        // Globals are slow to look up in jest's sandbox, and numeric loops do so constantly.
        sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'Float64Array', 'Error'],
    };
}

function createNodeProject() {
    const iosProject = createPlatformProject('ios');
    const { roots, modulePathIgnorePatterns, transform, transformIgnorePatterns } = iosProject;
    const { moduleNameMapper, setupFilesAfterEnv, sandboxInjectedGlobals } = iosProject;
    return {
        displayName: 'Node',
        testRegex: '\\.test\\.tsx?$',
        testPathIgnorePatterns: [iosProject.testRegex],
        setupFiles: ['<rootDir>/test/setup/crypto.ts'],
        ...{ roots, modulePathIgnorePatterns, transform, transformIgnorePatterns },
        ...{ moduleNameMapper, setupFilesAfterEnv, sandboxInjectedGlobals },
    };
}

module.exports = {
    projects: [createNodeProject(), ...['ios', 'android'].map(createPlatformProject)],
    // The default leaves one core idle, which halves the speed of a two-core machine.
    maxWorkers: 2,
    testTimeout: 60_000,
};
