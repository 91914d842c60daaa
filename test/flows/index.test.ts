// Each file that jest runs pays for loading the whole app, so the flows run as this one file.
// Select among them by name: `npm test -- test/flows -t 'the falls log'`.
import { readdirSync } from 'node:fs';

import { Platform } from 'react-native';

/**
 * No screen branches on the platform, so each flow runs under one preset: these, which use the back
 * button most, under Android, and the rest under iOS. `ALL_FLOWS=1` runs every flow under both.
 */
const ANDROID_FLOWS = ['recording', 'saving', 'questionnaire', 'transfers', 'exports'];

for (const fileName of readdirSync(__dirname)) {
    const flowName = fileName.replace('.test.ts', '');
    const platform = ANDROID_FLOWS.includes(flowName) ? 'android' : 'ios';
    if (flowName !== 'index' && (process.env.ALL_FLOWS || platform === Platform.OS)) {
        jest.requireActual(`./${fileName}`);
    }
}
