import type { Services } from '@/services/types';

import { injectDiskFault, injectOfflineFault, injectSensorFaults } from '../fault-injection';
import { createFaultStore } from '../faults';
import type { FaultStore } from '../faults';
import { FakeDialogs } from './dialogs';
import { FakeDisplayLock } from './display-lock';
import { FakeFeedback } from './feedback';
import { FakeFileStore } from './file-store';
import { FakeKeyValueStore } from './key-value-store';
import { FakeNetwork } from './network';
import { FakeSensorSource } from './sensor-source';
import { FakeSharing } from './sharing';
import { openFakeSqlite } from './sqlite';
import type { FakeSqliteConnection } from './sqlite';
import { FakeSystem } from './system';

export interface FakeServices extends Services {
    faults: FaultStore;
    sqlite: FakeSqliteConnection;
    keyValueStore: FakeKeyValueStore;
    secretStore: FakeKeyValueStore;
    documents: FakeFileStore;
    cache: FakeFileStore;
    sensorSource: FakeSensorSource;
    feedback: FakeFeedback;
    displayLock: FakeDisplayLock;
    dialogs: FakeDialogs;
    sharing: FakeSharing;
    network: FakeNetwork;
    system: FakeSystem;
}

type FakeServiceOptions = Partial<
    Pick<
        FakeServices,
        'faults' | 'dialogs' | 'sqlite' | 'keyValueStore' | 'secretStore' | 'documents'
    >
>;

/**
 * Assembles the fakes around one fault store. Whatever `options` omits starts empty. To restart the
 * app on its stored data, pass the earlier services as `options`.
 */
export async function createFakeServices(options: FakeServiceOptions = {}): Promise<FakeServices> {
    const faults = options.faults ?? createFaultStore();
    const cache = injectDiskFault(new FakeFileStore(), faults);

    return {
        faults,
        sqlite: options.sqlite ?? (await openFakeSqlite()),
        keyValueStore: options.keyValueStore ?? new FakeKeyValueStore(),
        secretStore: options.secretStore ?? new FakeKeyValueStore(),
        documents: injectDiskFault(options.documents ?? new FakeFileStore(), faults),
        cache,
        sensorSource: injectSensorFaults(new FakeSensorSource(faults), faults),
        feedback: new FakeFeedback(),
        displayLock: new FakeDisplayLock(),
        dialogs: options.dialogs ?? new FakeDialogs(),
        sharing: new FakeSharing(cache),
        network: injectOfflineFault(new FakeNetwork(), faults),
        system: new FakeSystem(),
    };
}
