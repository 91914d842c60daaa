// Generates the native projects in a temporary copy and checks their permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from './temporary-directory';

const EXPECTED_ANDROID_PERMISSIONS = [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.HIGH_SAMPLING_RATE_SENSORS',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription', 'NSMotionUsageDescription'];

function runPrebuild(): string {
    const projectDirectory = createTemporaryDirectory();
    for (const name of ['app.config.ts', 'package.json', 'assets']) {
        cpSync(name, path.join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
        cwd: projectDirectory,
        stdio: 'inherit',
    });
    return projectDirectory;
}

/** Release manifests of the installed npm packages. Maven dependencies are not visible here. */
function readLibraryManifests(): string[] {
    const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
    return Object.keys(packages)
        .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
        .filter((manifestPath) => existsSync(manifestPath))
        .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** The permissions that remain after Gradle merges the manifests, sorted. */
function mergePermissions(manifests: string[]): string[] {
    const elements = manifests.join('').match(/<uses-permission[^>]*>/g) ?? [];
    const getName = (element: string) => element.replace(/.*android:name="([^"]+)".*/s, '$1');
    const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
    return [...new Set(elements.map(getName))]
        .filter((name) => !removedNames.includes(name))
        .sort();
}

function checkAndroid(manifest: string): void {
    const permissions = mergePermissions([manifest, ...readLibraryManifests()]);
    assert.deepEqual(permissions, EXPECTED_ANDROID_PERMISSIONS);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:usesCleartextTraffic="true"/);
    console.log(`Android permissions: ${permissions.join(', ')}`);
}

function checkIos(infoPlist: string): void {
    const usageKeys = [...(infoPlist.match(/NS\w+UsageDescription/g) ?? [])].sort();
    assert.deepEqual(usageKeys, EXPECTED_IOS_USAGE_KEYS);
    assert.doesNotMatch(infoPlist, /UIBackgroundModes|UIFileSharingEnabled/);
    console.log(`iOS usage descriptions: ${usageKeys.join(', ')}`);
}

const projectDirectory = runPrebuild();
const readProjectFile = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');
checkAndroid(readProjectFile('android/app/src/main/AndroidManifest.xml'));
checkIos(readProjectFile('ios/Plumbline/Info.plist'));
