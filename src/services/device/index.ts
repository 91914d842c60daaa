import { Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';

import type { Services } from '../types';
import { createDialogs } from './dialogs';
import { createDisplayLock } from './display-lock';
import { createFeedback } from './feedback';
import { createFileStore } from './file-store';
import { createNetwork } from './network';
import { createSecretStore } from './secret-store';
import { createSensorSource } from './sensors';
import { createSharing } from './sharing';
import { openSqliteConnection } from './sqlite';
import { createSystemInfo } from './system';

/** The services of a real phone. docs/devices.md describes how the two platforms differ. */
export async function createDeviceServices(): Promise<Services> {
    return {
        sqlite: await openSqliteConnection(),
        keyValueStore: createMMKV(),
        secretStore: createSecretStore(),
        documents: createFileStore(Paths.document),
        cache: createFileStore(Paths.cache),
        sensorSource: createSensorSource(),
        feedback: createFeedback(),
        displayLock: createDisplayLock(),
        dialogs: createDialogs(),
        sharing: createSharing(Paths.cache),
        network: createNetwork(),
        system: createSystemInfo(),
    };
}
