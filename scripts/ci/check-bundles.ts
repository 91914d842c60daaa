// Exports the production bundles and checks that they hold no development code.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './temporary-directory';

const PLATFORMS = ['ios', 'android'];

/** Source maps give each path from the project root, with a leading slash. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|scripts|node_modules\/sql\.js)\/|^\/src\/.*\.test\./;
const REQUIRED_SOURCE = '/src/services/device/index.ts';

function exportBundles(): string {
    const outputDirectory = createTemporaryDirectory();
    const options = [
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        ...['--source-maps', '--output-dir', outputDirectory],
        // The Hermes compiler has no binary for Linux on Arm.
        ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ];
    execFileSync('npx', ['expo', 'export', ...options], { stdio: ['ignore', 'ignore', 'inherit'] });
    return outputDirectory;
}

function checkBundle(platform: string, bundlePath: string): void {
    const { sources }: { sources: string[] } = JSON.parse(
        readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    // If the paths changed their format, the pattern would match nothing and pass.
    assert.ok(sources.includes(REQUIRED_SOURCE), `${platform} source map lacks ${REQUIRED_SOURCE}`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    assert.deepEqual(forbiddenSources, []);

    const sizeMb = statSync(bundlePath).size / 1e6;
    console.log(`${platform}: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);
}

const outputDirectory = exportBundles();
const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
}
