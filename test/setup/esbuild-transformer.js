const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');

const { transformSync, version } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };
const OWN_SOURCE = readFileSync(require.resolve('./esbuild-transformer'), 'utf8');

/** Compiles dependencies that need no Babel plugin under jest, about ten times faster than Babel. */
module.exports = {
    getCacheKey: (source, path, { transformerConfig: { platform } }) =>
        createHash('sha1')
            .update([OWN_SOURCE, version, platform, path, source].join())
            .digest('hex'),

    process: (source, path, { transformerConfig: { platform } }) =>
        transformSync(source, {
            loader: LOADERS[extname(path)] ?? 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
            tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
        }),
};
