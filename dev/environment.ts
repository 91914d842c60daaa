import { Platform } from 'react-native';

import type { Services } from '@/services/types';

import { FakeDialogs } from './fakes/dialogs';
import { createFaultStore } from './faults';
import type { FaultStore } from './faults';

export interface DevEnvironment {
    /** Every successful call resolves with the same services, so the dev panel can share them. */
    createServices(): Promise<Services>;
    faults: FaultStore;
    /** The dialogs that the dev panel draws in a browser. Null on a phone, which has its own. */
    dialogs: FakeDialogs | null;
    /** Lets the developer choose a CSV file; null when they cancel. */
    pickCsvText(): Promise<string | null>;
    /** Deletes the database, files and settings, then reloads. A phone keeps its keychain. */
    resetData(): Promise<void>;
}

const faults = createFaultStore();
const dialogs = Platform.OS === 'web' ? new FakeDialogs() : null;

// The imports are dynamic because each module loads packages that the other runtime lacks.
async function openRuntime(): Promise<
    { services: Services } & Pick<DevEnvironment, 'pickCsvText' | 'resetData'>
> {
    return dialogs
        ? (await import('./environment-browser')).openBrowserRuntime(faults, dialogs)
        : (await import('./environment-phone')).openPhoneRuntime(faults);
}

let runtime: ReturnType<typeof openRuntime> | undefined;

function getRuntime() {
    runtime ??= openRuntime().catch((error: unknown) => {
        runtime = undefined;
        throw error;
    });
    return runtime;
}

export const environment: DevEnvironment = {
    createServices: async () => (await getRuntime()).services,
    faults,
    dialogs,
    pickCsvText: async () => (await getRuntime()).pickCsvText(),
    resetData: async () => (await getRuntime()).resetData(),
};
