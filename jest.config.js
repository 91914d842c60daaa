const ESM_PACKAGES = ['d3-.*', 'internmap', 'nanoid', 'lucide-react-native', '@shopify/flash-list'];

function createProject(platform) {
    const preset = require(`jest-expo/${platform}/jest-preset`);
    const { watchPlugins: _watchPlugins, ...project } = preset;
    const [ignorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
    return {
        ...project,
        testMatch: ['<rootDir>/{src,dev,test,scripts}/**/*.test.{ts,tsx}'],
        modulePathIgnorePatterns: ['<rootDir>/dev/package.json'],
        moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
        transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        transformIgnorePatterns: [
            ignorePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
            ...otherIgnorePatterns,
        ],
    };
}

module.exports = { projects: ['ios', 'android'].map(createProject) };
