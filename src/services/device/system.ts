import Constants from 'expo-constants';
import { modelName } from 'expo-device';
import { openSettings } from 'expo-linking';

import type { SystemInfo } from '../types';

export function createSystemInfo(): SystemInfo {
    return {
        deviceModel: modelName ?? 'unknown',
        appVersion: Constants.expoConfig?.version ?? 'unknown',
        openSettings,
    };
}
